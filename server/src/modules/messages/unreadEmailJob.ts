import { and, eq, inArray, isNotNull, isNull, lte } from 'drizzle-orm';
import { MINUTE_MS } from '@domain/calendar';
import type { AppContext } from '../../context';
import type { Transaction } from '../../database/client';
import { messages } from '../../database/schema/messages';
import { isRetryableEmailError } from '../../integrations/mailer';
import type { Job } from '../../jobs';
import { findActiveCareLink } from '../careLinks/repository';
import { getUser } from '../profile/repository';
import type { User } from '../profile/schemas';
import { UNREAD_MESSAGE_EMAILS } from './emails';
import { getOtherMemberId, runWithThreadLock } from './repository';

export const UNREAD_EMAIL_DELAY_MS = 15 * MINUTE_MS;
export const EMAIL_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_EMAIL_COUNT_PER_RUN = 500;

/** The messages of one sender in one thread, which share an e-mail. */
interface MessageGroup {
  threadId: string;
  senderId: string;
}

async function setEmailDueAt(
  transaction: Transaction,
  threadId: string,
  sequenceNumbers: number[],
  emailDueAt: Date | null,
): Promise<void> {
  await transaction
    .update(messages)
    .set({ emailDueAt })
    .where(
      and(
        eq(messages.threadId, threadId),
        inArray(messages.sequenceNumber, sequenceNumbers),
        isNull(messages.readAt),
      ),
    );
}

/**
 * Commits the claim before the e-mail is sent, so that neither a second instance nor a restart repeats it.
 * Messages that are not due yet are claimed too, so a series of messages causes one e-mail.
 */
function claimEmail(
  { database, getNow }: AppContext,
  { threadId, senderId }: MessageGroup,
): Promise<{ recipient: User; sequenceNumbers: number[] } | null> {
  return runWithThreadLock(database, threadId, async (transaction, thread) => {
    const pendingMessages = await transaction
      .select({
        sequenceNumber: messages.sequenceNumber,
        isDue: lte(messages.emailDueAt, getNow()).mapWith(Boolean),
      })
      .from(messages)
      .where(
        and(eq(messages.threadId, threadId), eq(messages.senderId, senderId), isNotNull(messages.emailDueAt)),
      );
    if (!pendingMessages.some((message) => message.isDue)) return null;

    const sequenceNumbers = pendingMessages.map((message) => message.sequenceNumber);
    await setEmailDueAt(transaction, threadId, sequenceNumbers, null);
    if (!(await findActiveCareLink(transaction, thread))) return null;
    return { recipient: await getUser(transaction, getOtherMemberId(thread, senderId)), sequenceNumbers };
  });
}

async function sendUnreadEmail(context: AppContext, group: MessageGroup): Promise<void> {
  const claim = await claimEmail(context, group);
  if (!claim) return;
  const { recipient, sequenceNumbers } = claim;
  try {
    await context.mailer.sendEmail({ to: recipient.email, ...UNREAD_MESSAGE_EMAILS[recipient.language] });
  } catch (error) {
    context.logger.error({ error }, 'Sending the unread message e-mail failed');
    if (!isRetryableEmailError(error)) return;
    const retryAt = new Date(context.getNow().getTime() + EMAIL_RETRY_DELAY_MS);
    await runWithThreadLock(context.database, group.threadId, (transaction) =>
      setEmailDueAt(transaction, group.threadId, sequenceNumbers, retryAt),
    );
  }
}

export const unreadEmailJob: Job = {
  name: 'sendUnreadEmails',
  intervalMs: MINUTE_MS,
  async run(context) {
    const dueGroups = await context.database
      .selectDistinct({ threadId: messages.threadId, senderId: messages.senderId })
      .from(messages)
      .where(lte(messages.emailDueAt, context.getNow()))
      .limit(MAX_EMAIL_COUNT_PER_RUN);
    for (const group of dueGroups) await sendUnreadEmail(context, group);
  },
};

import { and, desc, eq, isNull, lt, lte, ne } from 'drizzle-orm';
import { MINUTE_MS } from '@domain/calendar';
import type { AppContext } from '../../context';
import { messages, threads } from '../../database/schema/messages';
import { ApiError } from '../../http/errors';
import type { RateLimit } from '../../http/rateLimiter';
import type { SessionUser } from '../auth/access';
import { requireActiveCareLink } from '../careLinks/repository';
import { sendPush } from '../notifications/delivery';
import { getOtherMemberId, getThreadRow, runWithThreadLock } from './repository';
import {
  newMessageEvent,
  readReceiptEvent,
  type Message,
  type MessagePage,
  type MessagePageQuery,
  type ReadMessagesRequest,
  type SendMessageRequest,
} from './schemas';
import { getThread } from './threads';
import { UNREAD_EMAIL_DELAY_MS } from './unreadEmailJob';

export const MESSAGE_RATE_LIMIT: RateLimit = { name: 'message_send', maxCount: 60, windowMs: MINUTE_MS };

export async function listMessages(
  context: AppContext,
  user: SessionUser,
  threadId: string,
  { cursor, limit }: MessagePageQuery,
): Promise<MessagePage> {
  const thread = await getThread(context, user, threadId);
  const items = await context.database
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.threadId, threadId),
        cursor === undefined ? undefined : lt(messages.sequenceNumber, cursor),
      ),
    )
    .orderBy(desc(messages.sequenceNumber))
    .limit(limit);
  const oldestSequenceNumber = items.at(-1)?.sequenceNumber ?? 1;
  return { thread, items, nextCursor: oldestSequenceNumber > 1 ? String(oldestSequenceNumber) : null };
}

/** Appends the message unless its ID is already stored. */
function storeMessage(
  { database, getNow }: AppContext,
  senderId: string,
  request: SendMessageRequest,
): Promise<{ message: Message; isRetry: boolean }> {
  return runWithThreadLock(database, request.threadId, async (transaction, thread) => {
    await requireActiveCareLink(transaction, thread);
    const [storedMessage] = await transaction
      .select()
      .from(messages)
      .where(and(eq(messages.threadId, thread.id), eq(messages.id, request.id)));
    if (storedMessage?.senderId === senderId) return { message: storedMessage, isRetry: true };
    if (storedMessage) {
      throw new ApiError('invalid_request', `id ${request.id} belongs to another sender's message`);
    }

    const sentAt = getNow();
    const sequenceNumber = thread.lastSequenceNumber + 1;
    const message = { ...request, senderId, sequenceNumber, sentAt, readAt: null };
    const emailDueAt = new Date(sentAt.getTime() + UNREAD_EMAIL_DELAY_MS);
    await transaction.insert(messages).values({ ...message, emailDueAt });
    await transaction
      .update(threads)
      .set({ lastSequenceNumber: sequenceNumber, lastMessageAt: sentAt })
      .where(eq(threads.id, thread.id));
    return { message, isRetry: false };
  });
}

export async function sendMessage(
  context: AppContext,
  senderId: string,
  request: SendMessageRequest,
): Promise<Message> {
  await context.rateLimiter.consume(MESSAGE_RATE_LIMIT, senderId);
  const thread = await getThreadRow(context.database, senderId, request.threadId);
  const { message, isRetry } = await storeMessage(context, senderId, request);
  if (isRetry) return message;

  const recipientId = getOtherMemberId(thread, senderId);
  for (const userId of [recipientId, senderId]) context.realtime.emit(userId, newMessageEvent, message);
  await sendPush(context, recipientId, { type: 'message', resourceId: thread.id });
  return message;
}

export async function markMessagesRead(
  { database, realtime, getNow }: AppContext,
  readerId: string,
  request: ReadMessagesRequest,
): Promise<void> {
  const thread = await getThreadRow(database, readerId, request.threadId);
  await requireActiveCareLink(database, thread);
  const senderId = getOtherMemberId(thread, readerId);
  const throughSequenceNumber = Math.min(request.throughSequenceNumber, thread.lastSequenceNumber);
  const readAt = getNow();
  const [result] = await runWithThreadLock(database, thread.id, (transaction) =>
    transaction
      .update(messages)
      .set({ readAt, emailDueAt: null })
      .where(
        and(
          eq(messages.threadId, thread.id),
          isNull(messages.readAt),
          ne(messages.senderId, readerId),
          lte(messages.sequenceNumber, throughSequenceNumber),
        ),
      ),
  );
  if (result.affectedRows === 0) return;

  const receipt = { threadId: thread.id, throughSequenceNumber, readerId, readAt };
  for (const userId of [senderId, readerId]) realtime.emit(userId, readReceiptEvent, receipt);
}

import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@domain/calendar';
import { messages } from '../../src/database/schema/messages';
import { UNREAD_MESSAGE_EMAILS } from '../../src/modules/messages/emails';
import { markMessagesRead } from '../../src/modules/messages/service';
import { EMAIL_RETRY_DELAY_MS, unreadEmailJob } from '../../src/modules/messages/unreadEmailJob';
import { createMessage, createThread, markCareLinkRemoved } from '../factories/messages';
import { createPatient, type TestUser } from '../factories/users';
import { clock, context, database, sentEmails, startTestServer } from '../support/testServer';

const EMAIL_DELAY_MS = 15 * MINUTE_MS;

async function createUnreadMessage(patient?: TestUser) {
  const thread = await createThread({ patient });
  await createMessage(thread.clinician, thread.threadId, 'Your A1c is 7.2');
  return thread;
}

async function runJobAfter(durationMs: number) {
  clock.advance(durationMs);
  await unreadEmailJob.run(context);
}

// The job covers the whole database, which holds the messages of earlier tests.
beforeEach(async () => {
  await database.update(messages).set({ emailDueAt: null });
});

describe('the unread message e-mail', () => {
  it.each(['en', 'es'] as const)(
    'goes to the recipient after 15 minutes with the fixed text in %s',
    async (language) => {
      const { patient } = await createUnreadMessage(await createPatient({ language }));

      await runJobAfter(EMAIL_DELAY_MS);

      expect(sentEmails).toEqual([{ to: patient.email, ...UNREAD_MESSAGE_EMAILS[language] }]);
    },
  );

  it('is not sent earlier', async () => {
    await createUnreadMessage();

    await runJobAfter(EMAIL_DELAY_MS - 1);

    expect(sentEmails).toEqual([]);
  });

  it('is not sent for a message that was read', async () => {
    const { patient, threadId } = await createUnreadMessage();
    await markMessagesRead(context, patient.id, { threadId, throughSequenceNumber: 1 });

    await runJobAfter(EMAIL_DELAY_MS);

    expect(sentEmails).toEqual([]);
  });

  it('is not sent after the link is removed', async () => {
    const { careLinkId } = await createUnreadMessage();
    await markCareLinkRemoved(careLinkId);

    await runJobAfter(EMAIL_DELAY_MS);

    expect(sentEmails).toEqual([]);
  });

  it('is not repeated by a later run', async () => {
    await createUnreadMessage();

    await runJobAfter(EMAIL_DELAY_MS);
    await runJobAfter(DAY_MS);

    expect(sentEmails).toHaveLength(1);
  });

  it('is sent once when several instances run the job concurrently', async () => {
    const instances = await Promise.all([startTestServer(), startTestServer(), startTestServer()]);
    await createUnreadMessage();
    clock.advance(EMAIL_DELAY_MS);

    await Promise.all(instances.map((instance) => unreadEmailJob.run(instance.context)));

    expect(sentEmails).toHaveLength(1);
  });

  it('covers the messages that followed the first one', async () => {
    const { clinician, threadId } = await createUnreadMessage();
    clock.advance(MINUTE_MS);
    await createMessage(clinician, threadId);

    await runJobAfter(EMAIL_DELAY_MS - MINUTE_MS);
    await runJobAfter(DAY_MS);

    expect(sentEmails).toHaveLength(1);
  });

  it('is sent again for a message that arrives after the previous e-mail', async () => {
    const { clinician, threadId } = await createUnreadMessage();
    await runJobAfter(EMAIL_DELAY_MS);
    await createMessage(clinician, threadId);

    await runJobAfter(EMAIL_DELAY_MS);

    expect(sentEmails).toHaveLength(2);
  });

  it('goes to both members when each has an unread message', async () => {
    const { patient, clinician, threadId } = await createUnreadMessage();
    await createMessage(patient, threadId);

    await runJobAfter(EMAIL_DELAY_MS);

    expect(sentEmails.map((email) => email.to).toSorted()).toEqual(
      [patient.email, clinician.email].toSorted(),
    );
  });

  it.each([
    {
      title: 'is retried after a temporary SMTP refusal',
      errorFields: { responseCode: 451 },
      expectedCount: 2,
    },
    {
      title: 'is not retried after a timeout, which can follow delivery',
      errorFields: { code: 'ETIMEDOUT' },
      expectedCount: 1,
    },
  ])('$title', async ({ errorFields, expectedCount }) => {
    await createUnreadMessage();
    const sendEmail = vi
      .spyOn(context.mailer, 'sendEmail')
      .mockRejectedValueOnce(Object.assign(new Error('SMTP failed'), errorFields));

    await runJobAfter(EMAIL_DELAY_MS);
    await runJobAfter(EMAIL_RETRY_DELAY_MS);

    expect(sendEmail).toHaveBeenCalledTimes(expectedCount);
  });
});

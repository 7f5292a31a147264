import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { messages } from '../../src/database/schema/messages';
import { createMessage, createThread, markCareLinkRemoved } from '../factories/messages';
import type { TestUser } from '../factories/users';
import { sendRequest } from '../support/requests';
import { connectSocket, emitEvent, waitForEvent } from '../support/sockets';
import { clock, database, START_TIME_MS } from '../support/testServer';

/** The clinician has sent two messages. */
async function createUnreadThread() {
  const thread = await createThread();
  await createMessage(thread.clinician, thread.threadId);
  await createMessage(thread.clinician, thread.threadId);
  return thread;
}

async function emitRead(reader: TestUser, threadId: string, throughSequenceNumber: number) {
  return emitEvent(await connectSocket(reader), 'message:read', { threadId, throughSequenceNumber });
}

async function getReadTimesMs(threadId: string) {
  const rows = await database
    .select()
    .from(messages)
    .where(eq(messages.threadId, threadId))
    .orderBy(messages.sequenceNumber);
  return rows.map((row) => row.readAt?.getTime() ?? null);
}

describe('message:read', () => {
  it('clears the unread count', async () => {
    const { patient, threadId } = await createUnreadThread();

    await emitRead(patient, threadId, 2);

    expect((await sendRequest(patient, 'get', '/messages/unread-count')).body).toEqual({ unreadCount: 0 });
  });

  it('leaves a message after throughSequenceNumber unread', async () => {
    const { patient, threadId } = await createUnreadThread();

    await emitRead(patient, threadId, 1);

    expect(await getReadTimesMs(threadId)).toEqual([START_TIME_MS, null]);
  });

  it('keeps the time of the first reading', async () => {
    const { patient, threadId } = await createUnreadThread();
    await emitRead(patient, threadId, 1);
    clock.advance(1);

    await emitRead(patient, threadId, 2);

    expect(await getReadTimesMs(threadId)).toEqual([START_TIME_MS, START_TIME_MS + 1]);
  });

  it("does not mark the reader's own messages", async () => {
    const { clinician, threadId } = await createUnreadThread();

    await emitRead(clinician, threadId, 2);

    expect(await getReadTimesMs(threadId)).toEqual([null, null]);
  });

  it.each(['clinician', 'patient'] as const)('emits a receipt to a socket of the %s', async (member) => {
    const thread = await createUnreadThread();
    const { patient, threadId } = thread;
    const receipt = waitForEvent(await connectSocket(thread[member]), 'message:read');

    await emitRead(patient, threadId, 2);

    expect(await receipt).toEqual({
      threadId,
      throughSequenceNumber: 2,
      readerId: patient.id,
      readAt: clock.getTimestamp(),
    });
  });

  it('limits the receipt to the last stored message', async () => {
    const { patient, clinician, threadId } = await createUnreadThread();
    const receipt = waitForEvent(await connectSocket(clinician), 'message:read');

    await emitRead(patient, threadId, 99);

    expect(await receipt).toMatchObject({ throughSequenceNumber: 2 });
  });

  it('is refused after the link is removed', async () => {
    const { patient, careLinkId, threadId } = await createUnreadThread();
    await markCareLinkRemoved(careLinkId);

    expect(await emitRead(patient, threadId, 2)).toMatchObject({ error: { code: 'care_link_required' } });
  });
});

import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { MAX_MESSAGE_LENGTH } from '@domain/messages';
import { messages } from '../../src/database/schema/messages';
import { MESSAGE_RATE_LIMIT } from '../../src/modules/messages/service';
import { buildMessageRequest, createMessage, createThread, markCareLinkRemoved } from '../factories/messages';
import { connectSocket, emitEvent, waitForEvent } from '../support/sockets';
import { clock, context, database, sentPushes } from '../support/testServer';

async function connectPatient() {
  const thread = await createThread();
  return {
    ...thread,
    socket: await connectSocket(thread.patient),
    request: buildMessageRequest(thread.threadId),
  };
}

describe('message:send', () => {
  it('acknowledges with the stored message', async () => {
    const { socket, patient, request } = await connectPatient();

    expect(await emitEvent(socket, 'message:send', request)).toEqual({
      data: {
        ...request,
        senderId: patient.id,
        sequenceNumber: 1,
        sentAt: clock.getTimestamp(),
        readAt: null,
      },
    });
  });

  it.each(['clinician', 'patient'] as const)('emits message:new to a socket of the %s', async (member) => {
    const thread = await connectPatient();
    const delivery = waitForEvent(await connectSocket(thread[member]), 'message:new');

    await emitEvent(thread.socket, 'message:send', thread.request);

    expect(await delivery).toMatchObject(thread.request);
  });

  it("does not emit to the patient's other clinician", async () => {
    const { socket, patient, request } = await connectPatient();
    const otherThread = await createThread({ patient });
    const firstDelivery = waitForEvent(await connectSocket(otherThread.clinician), 'message:new');

    await emitEvent(socket, 'message:send', request);
    await createMessage(patient, otherThread.threadId);

    expect(await firstDelivery).toMatchObject({ threadId: otherThread.threadId });
  });

  it('pushes only the thread ID to the recipient', async () => {
    const { socket, clinician, threadId, request } = await connectPatient();

    await emitEvent(socket, 'message:send', request);

    expect(sentPushes).toEqual([
      { userId: clinician.id, payload: { type: 'message', resourceId: threadId } },
    ]);
  });

  it('succeeds when the push fails', async () => {
    const { socket, request } = await connectPatient();
    vi.spyOn(context.pushSender, 'send').mockRejectedValue(new Error('Push failed'));

    expect(await emitEvent(socket, 'message:send', request)).toMatchObject({ data: request });
  });

  it.each([
    { title: 'the maximum length', text: 'ñ'.repeat(MAX_MESSAGE_LENGTH) },
    { title: 'markup, quotes, line breaks and emoji', text: `<b>It's "low"?</b>\n\\ 🙂` },
  ])('stores text with $title unchanged', async ({ text }) => {
    const { socket, threadId } = await connectPatient();

    await emitEvent(socket, 'message:send', buildMessageRequest(threadId, text));

    expect(await database.select().from(messages).where(eq(messages.threadId, threadId))).toMatchObject([
      { text },
    ]);
  });

  it.each([
    { title: 'blank text', overrides: { text: ' \n ' } },
    { title: 'text over the maximum length', overrides: { text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) } },
    { title: 'an ID that is not a UUID', overrides: { id: '1' } },
  ])('refuses $title', async ({ overrides }) => {
    const { socket, request } = await connectPatient();

    const acknowledgement = await emitEvent(socket, 'message:send', { ...request, ...overrides });

    expect(acknowledgement).toMatchObject({ error: { code: 'invalid_request' } });
  });

  it('is refused on a socket that connected before the link was removed', async () => {
    const { socket, careLinkId, request } = await connectPatient();
    await markCareLinkRemoved(careLinkId);

    expect(await emitEvent(socket, 'message:send', request)).toMatchObject({
      error: { code: 'care_link_required' },
    });
  });

  it('is refused past the rate limit', async () => {
    const { socket, patient, threadId, request } = await connectPatient();
    await Promise.all(
      Array.from({ length: MESSAGE_RATE_LIMIT.maxCount }, () => createMessage(patient, threadId)),
    );

    expect(await emitEvent(socket, 'message:send', request)).toMatchObject({
      error: { code: 'rate_limited' },
    });
  });

  it('numbers concurrent messages of both members without gaps', async () => {
    const { patient, clinician, threadId } = await createThread();
    const senders = [patient, clinician, patient, clinician, patient, clinician];

    const sentMessages = await Promise.all(senders.map((sender) => createMessage(sender, threadId)));

    expect(sentMessages.map((message) => message.sequenceNumber).toSorted()).toEqual([1, 2, 3, 4, 5, 6]);
  });
});

describe('message:send with a stored ID', () => {
  it('acknowledges a retry with the original message', async () => {
    const { socket, request } = await connectPatient();
    const firstAcknowledgement = await emitEvent(socket, 'message:send', request);
    clock.advance(1);

    expect(await emitEvent(socket, 'message:send', request)).toEqual(firstAcknowledgement);
  });

  it('notifies the recipient once', async () => {
    const { socket, request } = await connectPatient();

    await emitEvent(socket, 'message:send', request);
    await emitEvent(socket, 'message:send', request);

    expect(sentPushes).toHaveLength(1);
  });

  it('stores one message when a reconnected socket retries concurrently', async () => {
    const { socket, patient, request } = await connectPatient();
    const sockets = [socket, await connectSocket(patient)];

    const acknowledgements = await Promise.all(
      sockets.map((sender) => emitEvent(sender, 'message:send', request)),
    );

    expect(acknowledgements).toMatchObject([
      { data: { sequenceNumber: 1 } },
      { data: { sequenceNumber: 1 } },
    ]);
  });

  it("refuses the ID of the other member's message", async () => {
    const { socket, clinician, threadId, request } = await connectPatient();
    const { id } = await createMessage(clinician, threadId);

    expect(await emitEvent(socket, 'message:send', { ...request, id })).toMatchObject({
      error: { code: 'invalid_request' },
    });
  });
});

import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { sessions } from '../../src/database/schema/auth';
import { SESSION_IDLE_TIMEOUT_MS } from '../../src/modules/auth/sessions';
import { MAX_PENDING_EVENT_COUNT, SESSION_CHECK_INTERVAL_MS } from '../../src/realtime/socketHandlers';
import { buildMessageRequest, createThread } from '../factories/messages';
import { createPatient, createUser, createUserSession } from '../factories/users';
import { sendRequest } from '../support/requests';
import { connectSocket, emitEvent, waitForEvent } from '../support/sockets';
import { clock, context, database } from '../support/testServer';

describe('the handshake', () => {
  it.each([null, { accessToken: 'malformed' }])('refuses the caller %j', async (caller) => {
    await expect(connectSocket(caller)).rejects.toMatchObject({
      data: { error: { code: 'unauthenticated' } },
    });
  });

  it('refuses an expired access token', async () => {
    const patient = await createPatient();
    clock.advance(SESSION_IDLE_TIMEOUT_MS);

    await expect(connectSocket(patient)).rejects.toThrow('token_expired');
  });

  it('refuses a signed-out session', async () => {
    const patient = await createPatient();
    await sendRequest(patient, 'post', '/auth/sign-out');

    await expect(connectSocket(patient)).rejects.toThrow('session_revoked');
  });

  it('refuses a user before onboarding', async () => {
    await expect(connectSocket(await createUser())).rejects.toThrow('onboarding_required');
  });
});

describe('a connected socket', () => {
  it('is disconnected by sign-out', async () => {
    const patient = await createPatient();
    const disconnection = waitForEvent(await connectSocket(patient), 'disconnect');

    await sendRequest(patient, 'post', '/auth/sign-out');

    expect(await disconnection).toBe('io server disconnect');
  });

  it("stays connected when the user's other session signs out", async () => {
    const patient = await createPatient();
    await connectSocket(patient);

    await sendRequest(await createUserSession(patient), 'post', '/auth/sign-out');

    expect(await context.realtime.isConnected(patient.sessionId)).toBe(true);
  });

  it('is disconnected by the periodic check after its session expires', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const disconnection = waitForEvent(await connectSocket(await createPatient()), 'disconnect');

    clock.advance(SESSION_IDLE_TIMEOUT_MS);
    vi.advanceTimersByTime(SESSION_CHECK_INTERVAL_MS);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('has its events refused once its session row is deleted', async () => {
    const { patient, threadId } = await createThread();
    const socket = await connectSocket(patient);
    await database.delete(sessions).where(eq(sessions.id, patient.sessionId));

    const acknowledgement = await emitEvent(socket, 'message:send', buildMessageRequest(threadId));

    expect(acknowledgement).toMatchObject({ error: { code: 'session_revoked' } });
  });

  it('has its events served in emission order', async () => {
    const { patient, threadId } = await createThread();
    const socket = await connectSocket(patient);
    const sequenceNumbers = [1, 2, 3, 4, 5];

    const acknowledgements = await Promise.all(
      sequenceNumbers.map(() => emitEvent(socket, 'message:send', buildMessageRequest(threadId))),
    );

    expect(acknowledgements).toMatchObject(
      sequenceNumbers.map((sequenceNumber) => ({ data: { sequenceNumber } })),
    );
  });

  it('stays usable after an event without a payload or a callback', async () => {
    const { patient, threadId } = await createThread();
    const socket = await connectSocket(patient);

    socket.emit('message:send');

    expect(await emitEvent(socket, 'message:send', buildMessageRequest(threadId))).toHaveProperty('data');
  });

  it('has an event refused while its queue is full', async () => {
    const { patient, threadId } = await createThread();
    const socket = await connectSocket(patient);
    const request = buildMessageRequest(threadId);
    // The first event never completes, so the following ones stay queued.
    vi.spyOn(context.rateLimiter, 'consume').mockReturnValue(new Promise(() => undefined));
    for (let index = 0; index < MAX_PENDING_EVENT_COUNT; index += 1) socket.emit('message:send', request);
    await vi.waitFor(() => expect(context.rateLimiter.consume).toHaveBeenCalled(), { timeout: 10_000 });

    expect(await emitEvent(socket, 'message:send', request)).toMatchObject({
      error: { code: 'rate_limited' },
    });
  });
});

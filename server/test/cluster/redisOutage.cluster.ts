import { beforeEach, describe, expect, it, vi } from 'vitest';
import { SECOND_MS } from '@domain/calendar';
import { SESSION_CHECK_INTERVAL_MS } from '../../src/realtime/socketHandlers';
import { buildMessageRequest, createThread } from '../factories/messages';
import type { TestUser } from '../factories/users';
import { sendRequest } from '../support/requests';
import { connectSocket, emitEvent, waitForEvent } from '../support/sockets';
import { logLines } from '../support/testServer';
import { routeToInstance, setClockToSystemTime, startCluster, startRedis } from './processes';

/** Exceeds the Redis client's command timeout of 5 s. */
const PUBLISH_FAILURE_TIMEOUT_MS = 30 * SECOND_MS;

/** Both members of the thread use the first instance. */
async function createRedisOutage() {
  const cluster = await startCluster();
  const { patient, clinician, threadId } = await createThread();
  await cluster.redis.stopProcess('SIGKILL');
  return {
    ...cluster,
    threadId,
    patient: routeToInstance(patient, cluster.firstInstance),
    clinician: routeToInstance(clinician, cluster.firstInstance),
  };
}

async function emitMessage(sender: TestUser, threadId: string): Promise<void> {
  await emitEvent(await connectSocket(sender), 'message:send', buildMessageRequest(threadId));
}

beforeEach(setClockToSystemTime);

describe('while Redis is down, an instance', () => {
  it('serves requests after a publish has failed', async () => {
    const { patient, threadId } = await createRedisOutage();

    await emitMessage(patient, threadId);
    await vi.waitUntil(
      () => logLines.some((line) => line.includes('Unhandled rejection')),
      PUBLISH_FAILURE_TIMEOUT_MS,
    );

    expect((await sendRequest(patient, 'get', '/me')).status).toBe(200);
  });

  it('delivers a message to its own sockets', async () => {
    const { patient, clinician, threadId } = await createRedisOutage();
    const delivery = waitForEvent(await connectSocket(clinician), 'message:new');

    await emitMessage(patient, threadId);

    expect(await delivery).toMatchObject({ threadId });
  });

  // The timeout ends before the periodic session check, which would disconnect the socket too.
  it('disconnects its own sockets on sign-out', { timeout: SESSION_CHECK_INTERVAL_MS }, async () => {
    const { patient } = await createRedisOutage();
    const disconnection = waitForEvent(await connectSocket(patient), 'disconnect');

    await sendRequest(patient, 'post', '/auth/sign-out');

    expect(await disconnection).toBe('io server disconnect');
  });

  it('exits with code 0 on SIGTERM', async () => {
    const { firstInstance } = await createRedisOutage();

    expect(await firstInstance.stopProcess('SIGTERM')).toBe(0);
  });
});

describe('after Redis restarts, an instance', () => {
  it('closes its transports, so that clients reconnect and fetch what they missed', async () => {
    const { patient, redisPort } = await createRedisOutage();
    const disconnection = waitForEvent(await connectSocket(patient), 'disconnect');

    await startRedis(redisPort);

    expect(await disconnection).toBe('transport close');
  });

  it('delivers a message to the other instance', async () => {
    const { patient, clinician, threadId, secondInstance, redisPort } = await createRedisOutage();
    const recipient = routeToInstance(clinician, secondInstance);
    const sockets = await Promise.all([connectSocket(patient), connectSocket(recipient)]);
    await Promise.all([
      startRedis(redisPort),
      ...sockets.map((socket) => waitForEvent(socket, 'disconnect')),
    ]);
    const delivery = waitForEvent(await connectSocket(recipient), 'message:new');

    await emitMessage(patient, threadId);

    expect(await delivery).toMatchObject({ threadId });
  });
});

import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { deviceTokens } from '../../src/database/schema/deviceTokens';
import type { PushPayload } from '../../src/integrations/pushSender';
import { createSocketPushSender } from '../../src/modules/notifications/socketPushSender';
import { createPatient, createUserSession, type TestUser } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { connectSocket, waitForEvent } from '../support/sockets';
import { database, startTestServer } from '../support/testServer';

const { context, serverUrl } = await startTestServer({
  createPushSender: (realtime) => createSocketPushSender(database, realtime),
});

function registerToken(user: TestUser, token: string) {
  return sendRequest({ ...user, serverUrl }, 'post', '/device-tokens', { token, platform: 'ios' });
}

async function listTokens(user: TestUser) {
  const rows = await database.select().from(deviceTokens).where(eq(deviceTokens.userId, user.id));
  return rows.map((row) => row.token);
}

async function createRegisteredPatient() {
  const patient = await createPatient();
  const token = randomUUID();
  await registerToken(patient, token);
  return { patient, token };
}

describe('POST /device-tokens', () => {
  it('stores a token once when it is registered twice', async () => {
    const { patient, token } = await createRegisteredPatient();

    await registerToken(patient, token);

    expect(await listTokens(patient)).toEqual([token]);
  });

  it("replaces the session's previous token", async () => {
    const { patient } = await createRegisteredPatient();
    const newToken = randomUUID();

    await registerToken(patient, newToken);

    expect(await listTokens(patient)).toEqual([newToken]);
  });

  it("keeps the token of the user's other phone", async () => {
    const { patient } = await createRegisteredPatient();

    await registerToken(await createUserSession(patient), randomUUID());

    expect(await listTokens(patient)).toHaveLength(2);
  });

  it('moves the token to a second account on the same phone', async () => {
    const { patient, token } = await createRegisteredPatient();
    const secondPatient = await createPatient();

    await registerToken(secondPatient, token);

    expect([await listTokens(patient), await listTokens(secondPatient)]).toEqual([[], [token]]);
  });

  it('keeps the token only until sign-out', async () => {
    const { patient } = await createRegisteredPatient();

    await sendRequest(patient, 'post', '/auth/sign-out');

    expect(await listTokens(patient)).toEqual([]);
  });

  it.each([0, 256])('refuses a token of %i characters', async (length) => {
    const response = await registerToken(await createPatient(), 'a'.repeat(length));

    expect(getError(response)).toEqual({ status: 400, code: 'invalid_request' });
  });
});

describe('send', () => {
  const payload: PushPayload = { type: 'message', resourceId: randomUUID() };

  it("delivers to each of the user's sockets", async () => {
    const patient = await createPatient();
    const sessions = [patient, await createUserSession(patient)];
    const sockets = await Promise.all(sessions.map((session) => connectSocket({ ...session, serverUrl })));
    const deliveries = sockets.map((socket) => waitForEvent(socket, 'push:new'));

    await context.pushSender.send(patient.id, payload);

    expect(await Promise.all(deliveries)).toEqual([payload, payload]);
  });

  it("does not deliver another user's push", async () => {
    const [patient, otherPatient] = await Promise.all([createPatient(), createPatient()]);
    const firstDelivery = waitForEvent(await connectSocket({ ...patient, serverUrl }), 'push:new');

    await context.pushSender.send(otherPatient.id, { ...payload, resourceId: randomUUID() });
    await context.pushSender.send(patient.id, payload);

    expect(await firstDelivery).toEqual(payload);
  });
});

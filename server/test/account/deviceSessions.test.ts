import { describe, expect, it } from 'vitest';
import { DAY_MS } from '@domain/calendar';
import { SESSION_IDLE_TIMEOUT_MS } from '../../src/modules/auth/sessions';
import { createPatient, createUserSession } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { connectSocket, waitForEvent } from '../support/sockets';
import { clock, context } from '../support/testServer';

async function createTwoDevices() {
  const phone = await createPatient();
  clock.advance(DAY_MS);
  return { phone, tablet: await createUserSession(phone) };
}

describe('GET /me/sessions', () => {
  it('lists the current device before a more recently active one', async () => {
    const { phone, tablet } = await createTwoDevices();

    const response = await sendRequest(phone, 'get', '/me/sessions');

    expect(response.body).toMatchObject({
      items: [
        { id: phone.sessionId, isCurrent: true, lastActiveAt: clock.getTimestamp(-DAY_MS) },
        { id: tablet.sessionId, isCurrent: false, lastActiveAt: clock.getTimestamp() },
      ],
    });
  });

  it('omits an expired session', async () => {
    const { tablet } = await createTwoDevices();
    clock.advance(SESSION_IDLE_TIMEOUT_MS - DAY_MS);

    const response = await sendRequest(tablet, 'get', '/me/sessions');

    expect(response.body).toMatchObject({ items: [{ id: tablet.sessionId }] });
  });
});

describe('DELETE /me/sessions/{id}', () => {
  it("answers the device's next request with session_revoked", async () => {
    const { phone, tablet } = await createTwoDevices();

    await sendRequest(phone, 'delete', `/me/sessions/${tablet.sessionId}`);

    expect(getError(await sendRequest(tablet, 'get', '/me'))).toEqual({
      status: 401,
      code: 'session_revoked',
    });
  });

  it("disconnects only that device's sockets", async () => {
    const { phone, tablet } = await createTwoDevices();
    await connectSocket(phone);
    const disconnection = waitForEvent(await connectSocket(tablet), 'disconnect');

    await sendRequest(phone, 'delete', `/me/sessions/${tablet.sessionId}`);

    expect(await disconnection).toBe('io server disconnect');
    expect(await context.realtime.isConnected(phone.sessionId)).toBe(true);
  });
});

describe('DELETE /me/other-sessions', () => {
  it('leaves only the current session', async () => {
    const { phone } = await createTwoDevices();

    await sendRequest(phone, 'delete', '/me/other-sessions');

    const response = await sendRequest(phone, 'get', '/me/sessions');
    expect(response.body).toMatchObject({ items: [{ id: phone.sessionId }] });
  });

  it("keeps another user's session", async () => {
    const otherPatient = await createPatient();

    await sendRequest(await createPatient(), 'delete', '/me/other-sessions');

    expect((await sendRequest(otherPatient, 'get', '/me')).status).toBe(200);
  });
});

import { describe, expect, it } from 'vitest';
import { DELETION_CONFIRMATION } from '@domain/account';
import { extractCode } from '../auth/requests';
import { createPasskey, createAssertion, postAssertion } from '../factories/passkeys';
import { createPopulatedAccounts } from '../factories/populatedAccounts';
import { buildEntry, postSync } from '../factories/records';
import { createPatient, createUser, createUserSession } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { connectSocket, waitForEvent } from '../support/sockets';
import { sentEmails } from '../support/testServer';
import { findColumnsContaining, listUserColumns } from './informationSchema';
import { deleteAccount } from './requests';

const ACCOUNT_DELETED = { status: 401, code: 'account_deleted' };

describe.each([
  { role: 'patient', otherRolePattern: /clinician_(id|profiles)/ },
  { role: 'clinician', otherRolePattern: /patient_(id|profiles)/ },
] as const)('a populated $role', ({ role, otherRolePattern }) => {
  it('is in every column that can refer to the role', async () => {
    const accounts = await createPopulatedAccounts();
    const expectedColumns = (await listUserColumns()).filter((column) => !otherRolePattern.test(column));

    const populatedColumns = await findColumnsContaining(accounts[role]);

    expect(populatedColumns.toSorted()).toEqual([...expectedColumns, 'users.id'].toSorted());
  });

  it('is in no column after DELETE /me', async () => {
    const accounts = await createPopulatedAccounts();

    await deleteAccount(accounts[role]);

    expect(await findColumnsContaining(accounts[role])).toEqual([]);
  });
});

describe('DELETE /me', () => {
  it.each([undefined, '', 'delete', `${DELETION_CONFIRMATION} `])(
    'keeps the account when confirmation is %j',
    async (confirmation) => {
      const patient = await createPatient();

      const response = await sendRequest(patient, 'delete', '/me', { confirmation });

      expect(getError(response)).toEqual({ status: 400, code: 'invalid_request' });
      expect((await sendRequest(patient, 'get', '/me')).status).toBe(200);
    },
  );

  it('deletes an account before onboarding', async () => {
    const user = await createUser();

    await deleteAccount(user);

    expect(getError(await sendRequest(user, 'get', '/me'))).toEqual(ACCOUNT_DELETED);
  });

  it("disconnects the sockets of the user's other sessions", async () => {
    const patient = await createPatient();
    const socket = await connectSocket(await createUserSession(patient));
    const disconnection = waitForEvent(socket, 'disconnect');

    await deleteAccount(patient);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('answers concurrent syncs with success or account_deleted', async () => {
    const patient = await createPatient();
    const syncRequests = Array.from({ length: 10 }, () =>
      sendRequest(patient, 'post', '/sync', { cursor: null, entries: [buildEntry()] }),
    );

    await deleteAccount(patient);

    for (const response of await Promise.all(syncRequests)) {
      expect(getError(response)).toBeOneOf([{ status: 200, code: undefined }, ACCOUNT_DELETED]);
    }
  });
});

describe('after an account is deleted', () => {
  async function createDeletedPatient() {
    const patient = await createPatient();
    await postSync(patient, { entries: [buildEntry()] });
    await deleteAccount(patient);
    return patient;
  }

  it('its refresh token gets account_deleted', async () => {
    const { refreshToken } = await createDeletedPatient();

    const response = await sendRequest(null, 'post', '/auth/refresh', { refreshToken });

    expect(getError(response)).toEqual(ACCOUNT_DELETED);
  });

  it('its socket handshake gets account_deleted', async () => {
    const patient = await createDeletedPatient();

    await expect(connectSocket(patient)).rejects.toThrow('account_deleted');
  });

  it('its passkey cannot sign in', async () => {
    const patient = await createPatient();
    const { authenticator } = await createPasskey(patient);
    await deleteAccount(patient);

    const response = await postAssertion(await createAssertion(authenticator));

    expect(getError(response)).toEqual({ status: 401, code: 'invalid_passkey' });
  });

  it('signing in with the same address starts onboarding', async () => {
    const { email } = await createDeletedPatient();
    await sendRequest(null, 'post', '/auth/code', { email });
    const code = extractCode(sentEmails);

    const response = await sendRequest(null, 'post', '/auth/verify', { email, code });

    expect(response.body).toMatchObject({ user: { role: null, displayName: '', patientProfile: null } });
  });

  it('its access token cannot upload to a new account with the same address', async () => {
    const deletedPatient = await createDeletedPatient();
    const newPatient = await createPatient({ email: deletedPatient.email });

    const response = await sendRequest(deletedPatient, 'post', '/sync', {
      cursor: null,
      entries: [buildEntry()],
    });

    expect(getError(response)).toEqual(ACCOUNT_DELETED);
    expect((await postSync(newPatient)).entries).toEqual([]);
  });
});

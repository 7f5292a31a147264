import { describe, expect, it } from 'vitest';
import { CHALLENGE_LIFETIME_MS } from '../../src/modules/passkeys/challenges';
import { MAX_PASSKEY_COUNT } from '../../src/modules/passkeys/registration';
import {
  createAttestation,
  createPasskey,
  getRegistrationOptions,
  postAttestation,
} from '../factories/passkeys';
import { createPatient } from '../factories/users';
import { createSoftwareAuthenticator } from '../fakes/authenticator';
import { getError, sendRequest } from '../support/requests';
import { clock, logLines } from '../support/testServer';

const INVALID_ATTESTATION = { status: 400, code: 'invalid_attestation' };

describe('POST /auth/passkey/registration-options', () => {
  it('asks for a discoverable, user-verified credential for the host of PUBLIC_URL', async () => {
    const options = await getRegistrationOptions(await createPatient());

    expect(options).toMatchObject({
      rp: { id: 'api.evenday.test' },
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
  });

  it("excludes the user's existing credentials", async () => {
    const user = await createPatient();
    const { authenticator } = await createPasskey(user);

    const options = await getRegistrationOptions(user);

    expect(options.excludeCredentials).toEqual([{ type: 'public-key', id: authenticator.credentialId }]);
  });

  it('returns 409 at MAX_PASSKEY_COUNT passkeys', async () => {
    const user = await createPatient();
    for (let index = 0; index < MAX_PASSKEY_COUNT; index++) await createPasskey(user);

    const response = await sendRequest(user, 'post', '/auth/passkey/registration-options');

    expect(getError(response)).toEqual({ status: 409, code: 'passkey_limit_reached' });
  });
});

describe('POST /auth/passkey/register', () => {
  it('adds the passkey to the list, without its key', async () => {
    const user = await createPatient();

    const { id } = await createPasskey(user);

    const response = await sendRequest(user, 'get', '/me/passkeys');
    expect(response.body).toEqual({
      items: [{ id, deviceName: 'Pixel 9', createdAt: clock.getTimestamp(), lastUsedAt: null }],
    });
  });

  it.each([
    { title: 'a wrong origin', overrides: { origin: 'https://other.test' } },
    {
      title: 'a wrong relying party ID',
      overrides: { rpId: 'other.test', origin: 'https://api.evenday.test' },
    },
    { title: 'a challenge that was never issued', overrides: { challenge: 'unknown' } },
    { title: 'no user verification', overrides: { isUserVerified: false } },
  ])('refuses an attestation with $title', async ({ overrides }) => {
    const user = await createPatient();

    const response = await postAttestation(user, await createAttestation(user, overrides));

    expect(getError(response)).toEqual(INVALID_ATTESTATION);
  });

  it.each(['packed', 'android-key'])('refuses a %s certificate chain without parsing it', async (format) => {
    const user = await createPatient();
    const attestation = { format, statement: new Map([['x5c', [new Uint8Array(8)]]]) };

    const response = await postAttestation(user, await createAttestation(user, { attestation }));

    expect(getError(response)).toEqual(INVALID_ATTESTATION);
    expect(logLines.join('')).toContain('has a certificate chain');
  });

  it('refuses an expired challenge', async () => {
    const user = await createPatient();
    const attestation = await createAttestation(user);
    clock.advance(CHALLENGE_LIFETIME_MS);

    const response = await postAttestation(user, attestation);

    expect(getError(response)).toEqual(INVALID_ATTESTATION);
  });

  it("refuses another user's challenge", async () => {
    const attestation = await createAttestation(await createPatient());

    const response = await postAttestation(await createPatient(), attestation);

    expect(getError(response)).toEqual(INVALID_ATTESTATION);
  });

  it('refuses a credential ID that another account has registered', async () => {
    const { authenticator } = await createPasskey(await createPatient());
    const user = await createPatient();
    const attestation = await createAttestation(
      user,
      {},
      createSoftwareAuthenticator(authenticator.credentialId),
    );

    const response = await postAttestation(user, attestation);

    expect(getError(response)).toEqual(INVALID_ATTESTATION);
  });
});

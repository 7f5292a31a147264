import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '@domain/calendar';
import { tokenPairSchema } from '../../src/modules/auth/schemas';
import { CHALLENGE_LIFETIME_MS } from '../../src/modules/passkeys/challenges';
import { createSignInOptions, signInWithPasskey } from '../../src/modules/passkeys/signIn';
import { createAssertion, createPasskey, getRegistrationOptions, postAssertion } from '../factories/passkeys';
import { createPatient } from '../factories/users';
import { createSoftwareAuthenticator } from '../fakes/authenticator';
import { getError, sendRequest } from '../support/requests';
import { clock, context } from '../support/testServer';

const INVALID_PASSKEY = { status: 401, code: 'invalid_passkey' };

async function createPasskeyUser() {
  const user = await createPatient();
  const { id, authenticator } = await createPasskey(user);
  return { user, passkeyId: id, authenticator };
}

describe('POST /auth/passkey/sign-in', () => {
  it("returns tokens for the passkey's account, given no e-mail address", async () => {
    const { user, authenticator } = await createPasskeyUser();

    const response = await postAssertion(await createAssertion(authenticator));

    const profileResponse = await sendRequest(tokenPairSchema.parse(response.body), 'get', '/me');
    expect(profileResponse.body).toMatchObject({ id: user.id });
  });

  it('sets lastUsedAt', async () => {
    const { user, authenticator } = await createPasskeyUser();
    clock.advance(HOUR_MS);

    await postAssertion(await createAssertion(authenticator));

    const response = await sendRequest(user, 'get', '/me/passkeys');
    expect(response.body).toMatchObject({ items: [{ lastUsedAt: clock.getTimestamp() }] });
  });

  it('refuses a replayed assertion', async () => {
    const { authenticator } = await createPasskeyUser();
    const assertion = await createAssertion(authenticator);
    await postAssertion(assertion);

    const response = await postAssertion(assertion);

    expect(getError(response)).toEqual(INVALID_PASSKEY);
  });

  it('accepts one of two concurrent requests with the same assertion', async () => {
    const { authenticator } = await createPasskeyUser();
    const assertion = await createAssertion(authenticator);

    const responses = await Promise.all([postAssertion(assertion), postAssertion(assertion)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it.each([
    { title: 'a wrong origin', overrides: { origin: 'https://other.test' } },
    { title: 'an unconfigured Android origin', overrides: { origin: 'android:apk-key-hash:AAAA' } },
    {
      title: 'a wrong relying party ID',
      overrides: { rpId: 'other.test', origin: 'https://api.evenday.test' },
    },
    { title: 'a challenge that was never issued', overrides: { challenge: 'unknown' } },
    { title: 'a non-ASCII challenge', overrides: { challenge: 'ñ' } },
    { title: 'no user verification', overrides: { isUserVerified: false } },
  ])('refuses an assertion with $title', async ({ overrides }) => {
    const { authenticator } = await createPasskeyUser();

    const response = await postAssertion(await createAssertion(authenticator, overrides));

    expect(getError(response)).toEqual(INVALID_PASSKEY);
  });

  it.each([
    { ageMs: CHALLENGE_LIFETIME_MS - 1, expectedStatus: 200 },
    { ageMs: CHALLENGE_LIFETIME_MS, expectedStatus: 401 },
  ])('returns $expectedStatus for a challenge that is $ageMs ms old', async ({ ageMs, expectedStatus }) => {
    const { authenticator } = await createPasskeyUser();
    const assertion = await createAssertion(authenticator);
    clock.advance(ageMs);

    const response = await postAssertion(assertion);

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses a registration challenge', async () => {
    const { user, authenticator } = await createPasskeyUser();
    const { challenge } = await getRegistrationOptions(user);

    const response = await postAssertion(await createAssertion(authenticator, { challenge }));

    expect(getError(response)).toEqual(INVALID_PASSKEY);
  });

  it('refuses a signature from another key', async () => {
    const { authenticator } = await createPasskeyUser();
    const otherAuthenticator = createSoftwareAuthenticator(authenticator.credentialId);

    const response = await postAssertion(await createAssertion(otherAuthenticator));

    expect(getError(response)).toEqual(INVALID_PASSKEY);
  });

  it('refuses a signature count that did not increase', async () => {
    const { authenticator } = await createPasskeyUser();
    await postAssertion(await createAssertion(authenticator, { signatureCount: 5 }));

    const response = await postAssertion(await createAssertion(authenticator, { signatureCount: 5 }));

    expect(getError(response)).toEqual(INVALID_PASSKEY);
  });

  it('refuses a deleted passkey', async () => {
    const { user, passkeyId, authenticator } = await createPasskeyUser();
    await sendRequest(user, 'delete', `/me/passkeys/${passkeyId}`);

    const response = await postAssertion(await createAssertion(authenticator));

    expect(getError(response)).toEqual(INVALID_PASSKEY);
  });
});

describe('HOURLY_SIGN_IN_LIMIT_PER_IP', () => {
  const limitedContext = { ...context, config: { ...context.config, HOURLY_SIGN_IN_LIMIT_PER_IP: 1 } };
  const ipAddress = '192.0.2.1';

  it('limits challenges', async () => {
    await createSignInOptions(limitedContext, ipAddress);

    await expect(createSignInOptions(limitedContext, ipAddress)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  it('limits sign-in attempts', async () => {
    const { authenticator } = await createPasskeyUser();
    const request = { credential: await createAssertion(authenticator), deviceName: null };
    await signInWithPasskey(limitedContext, request, ipAddress);

    await expect(signInWithPasskey(limitedContext, request, ipAddress)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });
});

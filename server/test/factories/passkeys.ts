import {
  passkeySchema,
  registrationOptionsSchema,
  signInOptionsSchema,
  type Assertion,
  type Attestation,
  type RegistrationOptions,
} from '../../src/modules/passkeys/schemas';
import {
  createSoftwareAuthenticator,
  type Ceremony,
  type SoftwareAuthenticator,
} from '../fakes/authenticator';
import { sendRequest, type Caller, type TestResponse } from '../support/requests';

export async function getRegistrationOptions(user: Caller): Promise<RegistrationOptions> {
  const response = await sendRequest(user, 'post', '/auth/passkey/registration-options');
  return registrationOptionsSchema.parse(response.body);
}

/** Requests a registration challenge for `user` and answers it. */
export async function createAttestation(
  user: Caller,
  overrides: Partial<Ceremony> = {},
  authenticator = createSoftwareAuthenticator(),
): Promise<Attestation> {
  const { challenge, rp } = await getRegistrationOptions(user);
  return authenticator.createAttestation({ challenge, rpId: rp.id, ...overrides });
}

export function postAttestation(user: Caller, credential: Attestation): Promise<TestResponse> {
  return sendRequest(user, 'post', '/auth/passkey/register', { credential, deviceName: 'Pixel 9' });
}

export async function createPasskey(
  user: Caller,
): Promise<{ id: string; authenticator: SoftwareAuthenticator }> {
  const authenticator = createSoftwareAuthenticator();
  const response = await postAttestation(user, await createAttestation(user, {}, authenticator));
  return { id: passkeySchema.pick({ id: true }).parse(response.body).id, authenticator };
}

/** Requests a sign-in challenge and answers it. */
export async function createAssertion(
  authenticator: SoftwareAuthenticator,
  overrides: Partial<Ceremony> = {},
): Promise<Assertion> {
  const response = await sendRequest(null, 'post', '/auth/passkey/sign-in-options');
  return authenticator.createAssertion({ ...signInOptionsSchema.parse(response.body), ...overrides });
}

export function postAssertion(credential: Assertion): Promise<TestResponse> {
  return sendRequest(null, 'post', '/auth/passkey/sign-in', { credential });
}

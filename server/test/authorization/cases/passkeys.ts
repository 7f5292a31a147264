import { createAssertion, createAttestation, createPasskey } from '../../factories/passkeys';
import { ANY_USER, expectForSignedIn, PUBLIC, type AuthorizationCases } from '../authorizationCase';

export const cases: AuthorizationCases = {
  createPasskeyRegistrationOptions: { expected: ANY_USER },
  registerPasskey: {
    expected: ANY_USER,
    arrange: async ({ caller }) => ({ body: { credential: await createAttestation(caller) } }),
  },
  createPasskeySignInOptions: { expected: PUBLIC },
  signInWithPasskey: {
    expected: PUBLIC,
    async arrange({ patient }) {
      const { authenticator } = await createPasskey(patient);
      return { body: { credential: await createAssertion(authenticator) } };
    },
  },
  listPasskeys: { expected: ANY_USER },
  deletePasskey: {
    expected: expectForSignedIn('not_found'),
    arrange: async ({ patient }) => ({ params: { id: (await createPasskey(patient)).id } }),
  },
  getAppleAppSiteAssociation: { expected: PUBLIC },
  getAndroidAssetLinks: { expected: PUBLIC },
};

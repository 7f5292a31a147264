import { extractCode } from '../../auth/requests';
import { createEmailAddress } from '../../factories/users';
import { sendRequest } from '../../support/requests';
import { sentEmails } from '../../support/testServer';
import { ANY_USER, PUBLIC, type AuthorizationCases } from '../authorizationCase';

export const cases: AuthorizationCases = {
  requestSignInCode: { expected: PUBLIC, arrange: () => ({ body: { email: createEmailAddress() } }) },
  verifySignInCode: {
    expected: PUBLIC,
    async arrange({ caller: { email } }) {
      await sendRequest(null, 'post', '/auth/code', { email });
      return { body: { email, code: extractCode(sentEmails) } };
    },
  },
  refreshTokens: {
    expected: PUBLIC,
    arrange: ({ caller }) => ({ body: { refreshToken: caller.refreshToken } }),
  },
  signOut: { expected: ANY_USER },
};

import { ANY_USER, type AuthorizationCases } from '../authorizationCase';

export const cases: AuthorizationCases = {
  registerDeviceToken: {
    expected: ANY_USER,
    arrange: ({ caller }) => ({ body: { token: caller.sessionId, platform: 'ios' } }),
  },
};

import { DELETION_CONFIRMATION } from '@domain/account';
import { ANY_USER, expectForSignedIn, type AuthorizationCases } from '../authorizationCase';

export const cases: AuthorizationCases = {
  listDeviceSessions: { expected: ANY_USER },
  revokeDeviceSession: {
    expected: expectForSignedIn('not_found'),
    arrange: ({ patient }) => ({ params: { id: patient.sessionId } }),
  },
  revokeOtherDeviceSessions: { expected: ANY_USER },
  exportAccount: { expected: ANY_USER },
  deleteAccount: { expected: ANY_USER, arrange: () => ({ body: { confirmation: DELETION_CONFIRMATION } }) },
};

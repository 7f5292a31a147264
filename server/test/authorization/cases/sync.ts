import { ANY_PATIENT, type AuthorizationCases } from '../authorizationCase';

export const cases: AuthorizationCases = {
  syncRecords: { expected: ANY_PATIENT, arrange: () => ({ body: { cursor: null } }) },
};

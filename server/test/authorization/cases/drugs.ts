import { ANY_USER, type AuthorizationCases } from '../authorizationCase';

export const cases: AuthorizationCases = { searchDrugs: { expected: ANY_USER } };

import { PUBLIC, type AuthorizationCases } from '../authorizationCase';

export const cases: AuthorizationCases = { getHealth: { expected: PUBLIC } };

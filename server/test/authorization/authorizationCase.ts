import type { ErrorCode } from '../../src/http/errors';
import type { TestUser } from '../factories/users';

export const CALLER_KINDS = [
  'noToken',
  'otherPatient',
  'unlinkedClinician',
  'clinicianWithoutConsent',
  'removedClinician',
] as const;
export type CallerKind = (typeof CALLER_KINDS)[number];

export type ExpectedOutcomes = Record<CallerKind, 'allowed' | ErrorCode>;

/** During `arrange` the link is active with consent. The consent or the link ends afterwards, by caller kind. */
export interface Scenario {
  patient: TestUser;
  clinician: TestUser;
  careLink: { id: string };
  /** `clinician` for the two linked caller kinds, and an unrelated user for the others. */
  caller: TestUser;
}

export interface CaseInput {
  params?: Record<string, string>;
  query?: Record<string, string | number>;
  /** The JSON body of an operation, or the payload of a socket event. */
  body?: object;
  /** Sent as multipart/form-data in place of `body`. */
  file?: { fileName: string; content: Buffer };
}

export interface AuthorizationCase {
  expected: ExpectedOutcomes;
  /** Creates the resources of `patient` and `clinician` that the call targets, and returns valid input. */
  arrange?: (scenario: Scenario) => CaseInput | Promise<CaseInput>;
}

/** Keyed by operation ID or socket event name. Each file in cases/ exports one as `cases`. */
export type AuthorizationCases = Record<string, AuthorizationCase>;

/** Every signed-in caller gets `outcome`. */
export function expectForSignedIn(outcome: 'allowed' | ErrorCode): ExpectedOutcomes {
  return {
    noToken: 'unauthenticated',
    otherPatient: outcome,
    unlinkedClinician: outcome,
    clinicianWithoutConsent: outcome,
    removedClinician: outcome,
  };
}

export const ANY_USER = expectForSignedIn('allowed');
export const PUBLIC: ExpectedOutcomes = { ...ANY_USER, noToken: 'allowed' };
export const ANY_PATIENT: ExpectedOutcomes = { ...expectForSignedIn('forbidden'), otherPatient: 'allowed' };
export const ANY_CLINICIAN: ExpectedOutcomes = { ...ANY_USER, otherPatient: 'forbidden' };

import type { ReviewStatus } from '@/domain/patientReview';
import type { PatientListItem } from '@/lib/api/generated';

const UNFLAGGED_GROUPS = ['meetingTargets', 'tooFewReadings', 'notSharing'] as const;
const REVIEW_GROUPS = ['reviewFirst', ...UNFLAGGED_GROUPS] as const;
type ReviewGroup = (typeof REVIEW_GROUPS)[number];

export type PatientRow =
  | { kind: 'groupHeader'; key: ReviewGroup; patientCount: number }
  | { kind: 'patient'; key: string; patient: PatientListItem };

function getReviewGroup(reviewStatus: ReviewStatus): ReviewGroup {
  return UNFLAGGED_GROUPS.find((group) => group === reviewStatus) ?? 'reviewFirst';
}

function normalizeName(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Matches every word of `searchText` in any order, ignoring case, accents and apostrophes. */
export function searchPatients(patients: PatientListItem[], searchText: string): PatientListItem[] {
  const searchTerms = normalizeName(searchText).split(/\s+/);
  return patients.filter(({ displayName }) =>
    searchTerms.every((term) => normalizeName(displayName).includes(term)),
  );
}

/** Adds a header before each non-empty group. Patients keep the server's order. */
export function buildPatientRows(patients: PatientListItem[]): PatientRow[] {
  return REVIEW_GROUPS.flatMap((group): PatientRow[] => {
    const rows = patients
      .filter(({ reviewStatus }) => getReviewGroup(reviewStatus) === group)
      .map((patient): PatientRow => ({ kind: 'patient', key: patient.patientId, patient }));
    return rows.length === 0 ? [] : [{ kind: 'groupHeader', key: group, patientCount: rows.length }, ...rows];
  });
}

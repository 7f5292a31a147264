import { randomUUID } from 'node:crypto';
import type { BandCounts } from '@/domain/timeInRange';
import type { CareTeamMember, PatientListItem } from '@/lib/api/generated';

const CREATED_AT = '2027-01-06T10:00:00.000Z';

export function buildCareTeamMember(overrides: Partial<CareTeamMember> = {}): CareTeamMember {
  return {
    id: 'link-1',
    patientId: 'patient-1',
    clinicianId: 'clinician-1',
    inviteEmail: 'rivera@example.test',
    status: 'active',
    reportConsent: false,
    consentChangedAt: null,
    createdAt: CREATED_AT,
    clinician: { displayName: 'Dr. Ana Rivera', specialty: 'physician', organization: 'Lakeside Clinic' },
    lastOpenedAt: null,
    ...overrides,
  };
}

export function buildGlucoseSummary(
  bandCounts: Partial<BandCounts>,
): NonNullable<PatientListItem['glucose']> {
  return {
    bandCounts: { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0, ...bandCounts },
    inRangeChangePoints: -18,
    lastReadingAt: '2027-01-08T02:00:00.000Z',
    timezone: 'America/New_York',
  };
}

export function buildPatientListItem(overrides: Partial<PatientListItem> = {}): PatientListItem {
  return {
    patientId: randomUUID(),
    careLinkId: 'link-1',
    displayName: 'Jo Martin',
    reviewStatus: 'meetingTargets',
    glucose: buildGlucoseSummary({ inRange: 100 }),
    ...overrides,
  };
}

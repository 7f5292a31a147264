import { randomUUID } from 'node:crypto';
import { DEFAULT_TARGET_RANGE } from '@/domain/glucose';
import type { PatientProfile, User } from '@/lib/api/generated';

/** A user who has not completed onboarding. */
export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'sam@example.test',
    role: null,
    displayName: '',
    language: 'en',
    timezone: 'UTC',
    isModerator: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    patientProfile: null,
    clinicianProfile: null,
    ...overrides,
  };
}

export function buildPatient(profile: Partial<PatientProfile> = {}): User {
  return buildUser({
    role: 'patient',
    displayName: 'Sam Kim',
    patientProfile: {
      diabetesType: 'type1',
      unit: 'mgdl',
      ...DEFAULT_TARGET_RANGE,
      carePlan: null,
      emergencyContactName: null,
      emergencyContactPhone: null,
      ...profile,
    },
  });
}

export function buildClinician(): User {
  return buildUser({
    role: 'clinician',
    displayName: 'Dr. Ana Rivera',
    email: 'rivera@example.test',
    clinicianProfile: { specialty: 'physician', organization: 'Lakeside Clinic' },
  });
}

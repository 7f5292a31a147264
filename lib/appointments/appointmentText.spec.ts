import type { Appointment } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { buildAppointment } from '@/test/factories/appointments';
import { formatOutcome } from './appointmentText';
import type { Peer } from './usePeer';

const PEER: Peer = { id: 'clinician-1', role: 'clinician', name: 'Dr. Ana Rivera', hasSharedReport: false };

describe('formatOutcome', () => {
  it.each<[string | null, Partial<Appointment>]>([
    [null, { status: 'completed' }],
    ['You cancelled', { status: 'cancelled', cancelledBy: 'patient' }],
    ['Dr. Ana Rivera cancelled', { status: 'cancelled', cancelledBy: 'clinician' }],
    ['Nobody joined', { status: 'missed' }],
    ['Only you joined', { status: 'missed', patientJoinedAt: '2027-01-08T14:00:00Z' }],
    ['Only Dr. Ana Rivera joined', { status: 'missed', clinicianJoinedAt: '2027-01-08T14:00:00Z' }],
  ])('returns %j for %j', (expectedText, overrides) => {
    expect(formatOutcome(buildAppointment(overrides), PEER, i18n.t)).toBe(expectedText);
  });
});

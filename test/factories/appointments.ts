import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@/domain/calendar';
import type {
  Appointment,
  AppointmentClinician,
  CallPeer,
  CallState,
  ScheduleSlot,
} from '@/lib/api/generated';

export const APPOINTMENT_ID = 'appointment-1';

export const CLINICIAN: AppointmentClinician = {
  id: 'clinician-1',
  displayName: 'Dr. Ana Rivera',
  specialty: 'physician',
  organization: 'Lakeside Clinic',
};

/** A 30-minute slot. */
export function buildSlot(start: string, overrides: Partial<ScheduleSlot> = {}): ScheduleSlot {
  return {
    id: randomUUID(),
    clinicianId: CLINICIAN.id,
    start,
    end: new Date(Date.parse(start) + 30 * MINUTE_MS).toISOString(),
    booked: false,
    appointmentId: null,
    patientName: null,
    ...overrides,
  };
}

/** By default, it can be joined at the time at which screen tests start. */
export function buildAppointment(overrides: Partial<Appointment> = {}): Appointment {
  const { id: slotId, start, end } = buildSlot(overrides.start ?? '2027-01-08T14:05:00.000Z');
  return {
    id: APPOINTMENT_ID,
    callId: APPOINTMENT_ID,
    slotId,
    start,
    end,
    status: 'booked',
    reason: null,
    patientId: 'patient-1',
    patient: { id: 'patient-1', displayName: 'Sam Kim' },
    clinicianId: CLINICIAN.id,
    clinician: CLINICIAN,
    reportConsent: false,
    cancelledBy: null,
    patientJoinedAt: null,
    clinicianJoinedAt: null,
    closedAt: null,
    ...overrides,
  };
}

export function buildCallPeer(overrides: Partial<CallPeer> = {}): CallPeer {
  return { presence: 'connected', isMuted: false, isCameraOff: false, ...overrides };
}

let lastRevision = 0;

/** By default, both parties have joined. Each state has a higher revision than the one built before it. */
export function buildCallState(overrides: Partial<CallState> = {}): CallState {
  lastRevision += 1;
  return {
    callId: APPOINTMENT_ID,
    revision: lastRevision,
    negotiationId: 'negotiation-1',
    isOfferer: false,
    iceServers: [],
    peer: buildCallPeer(),
    startedAt: '2027-01-08T14:00:00.000Z',
    ...overrides,
  };
}

export function buildWaitingCallState(): CallState {
  return buildCallState({ negotiationId: null, peer: null, startedAt: null });
}

import { HOUR_MS, MINUTE_MS } from './calendar';
import type { UserRole } from './profile';

export const OPEN_APPOINTMENT_STATUSES = ['booked', 'in_progress'] as const;
export const CLOSED_APPOINTMENT_STATUSES = ['cancelled', 'completed', 'missed'] as const;
export const APPOINTMENT_STATUSES = [...OPEN_APPOINTMENT_STATUSES, ...CLOSED_APPOINTMENT_STATUSES] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];
export type ClosedAppointmentStatus = (typeof CLOSED_APPOINTMENT_STATUSES)[number];

export const MAX_APPOINTMENT_REASON_LENGTH = 500;

const EARLY_JOIN_LIMIT_MS = 10 * MINUTE_MS;
const LATE_JOIN_LIMIT_MS = 15 * MINUTE_MS;
const CANCELLATION_NOTICE_MS = 2 * HOUR_MS;

interface ScheduledAppointment {
  status: AppointmentStatus;
  start: Date;
}

export function isClosedStatus(status: AppointmentStatus): status is ClosedAppointmentStatus {
  return CLOSED_APPOINTMENT_STATUSES.some((closedStatus) => closedStatus === status);
}

/** The window for the first join. Both bounds are inclusive. */
export function getJoinWindow(start: Date): { opensAt: Date; closesAt: Date } {
  return {
    opensAt: new Date(start.getTime() - EARLY_JOIN_LIMIT_MS),
    closesAt: new Date(start.getTime() + LATE_JOIN_LIMIT_MS),
  };
}

/** An appointment in progress can be joined and rejoined until the server closes it. */
export function canJoinAppointment({ status, start }: ScheduledAppointment, now: Date): boolean {
  if (status !== 'booked') return status === 'in_progress';
  const { opensAt, closesAt } = getJoinWindow(start);
  return now >= opensAt && now <= closesAt;
}

/** The last instant at which the patient can cancel. */
export function getCancellationDeadline(start: Date): Date {
  return new Date(start.getTime() - CANCELLATION_NOTICE_MS);
}

export function canCancelAppointment(
  { status, start }: ScheduledAppointment,
  role: UserRole,
  now: Date,
): boolean {
  if (isClosedStatus(status)) return false;
  return role === 'clinician' || now <= getCancellationDeadline(start);
}

/** Whether the server closes the appointment at `now`, provided that its call is empty. */
export function isAppointmentExpired(
  { status, start, end }: ScheduledAppointment & { end: Date },
  now: Date,
): boolean {
  if (isClosedStatus(status) || now <= getJoinWindow(start).closesAt) return false;
  return status === 'booked' || now > end;
}

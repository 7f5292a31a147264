import { and, eq, type SQL } from 'drizzle-orm';
import { isAppointmentExpired, isClosedStatus } from '@domain/appointments';
import type { UserRole } from '@domain/profile';
import type { Transaction } from '../../database/client';
import { appointments, type AppointmentRow } from '../../database/schema/appointments';
import type { CareLinkRow } from '../careLinks/repository';
import {
  haveBothJoined,
  lockAppointment,
  lockCareLinks,
  openAppointmentCondition,
  updateAppointment,
} from './repository';

/** An appointment that already took place or expired keeps that outcome; any other is cancelled. */
function getReleaseOutcome(
  appointment: AppointmentRow,
  releasedBy: UserRole,
  now: Date,
): Pick<AppointmentRow, 'status' | 'cancelledBy'> {
  if (haveBothJoined(appointment)) return { status: 'completed', cancelledBy: null };
  if (isAppointmentExpired(appointment, now)) return { status: 'missed', cancelledBy: null };
  return { status: 'cancelled', cancelledBy: releasedBy };
}

async function releaseAppointments(
  transaction: Transaction,
  condition: SQL | undefined,
  releasedBy: UserRole,
  now: Date,
): Promise<AppointmentRow[]> {
  const rows = await transaction
    .select({ id: appointments.id })
    .from(appointments)
    .where(and(condition, openAppointmentCondition));
  const releasedAppointments: AppointmentRow[] = [];
  for (const { id } of rows) {
    // Locks by primary key, because locking through a secondary index can deadlock with a cancellation.
    const appointment = await lockAppointment(transaction, id);
    if (!appointment || isClosedStatus(appointment.status)) continue;
    const changes = { ...getReleaseOutcome(appointment, releasedBy, now), closedAt: now };
    releasedAppointments.push(await updateAppointment(transaction, appointment, changes));
  }
  return releasedAppointments;
}

/**
 * Closes a care link's open appointments and reopens their slots. The caller must hold the link's row lock,
 * which excludes a concurrent booking. Pass the result to `publishAppointmentChanges` after the commit.
 */
export async function releaseCareLinkAppointments(
  transaction: Transaction,
  { patientId, clinicianId }: CareLinkRow,
  removingUserId: string,
  now: Date,
): Promise<AppointmentRow[]> {
  if (!clinicianId) return [];
  const condition = and(eq(appointments.patientId, patientId), eq(appointments.clinicianId, clinicianId));
  return releaseAppointments(
    transaction,
    condition,
    removingUserId === patientId ? 'patient' : 'clinician',
    now,
  );
}

/**
 * Closes the open appointments of an account that is being deleted. Call it before locking the `users` row,
 * which is the lock order of a booking. Pass the result to `publishAppointmentChanges` after the commit.
 */
export async function releaseUserAppointments(
  transaction: Transaction,
  { id, role }: { id: string; role: UserRole | null },
  now: Date,
): Promise<AppointmentRow[]> {
  if (!role) return [];
  await lockCareLinks(transaction, role, id);
  return releaseAppointments(transaction, eq(appointments[`${role}Id`], id), role, now);
}

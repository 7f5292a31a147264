import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import { isClosedStatus, OPEN_APPOINTMENT_STATUSES } from '@domain/appointments';
import type { UserRole } from '@domain/profile';
import type { Transaction } from '../../database/client';
import { appointments, type AppointmentRow } from '../../database/schema/appointments';
import { careLinks } from '../../database/schema/careLinks';
import { ApiError } from '../../http/errors';
import { lockCareLink } from '../careLinks/repository';

export const openAppointmentCondition = inArray(appointments.status, OPEN_APPOINTMENT_STATUSES);

export function matchParty(userId: string): SQL | undefined {
  return or(eq(appointments.patientId, userId), eq(appointments.clinicianId, userId));
}

export function getPartyRole(appointment: AppointmentRow, userId: string): UserRole {
  return appointment.patientId === userId ? 'patient' : 'clinician';
}

export function haveBothJoined({ patientJoinedAt, clinicianJoinedAt }: AppointmentRow): boolean {
  return patientJoinedAt !== null && clinicianJoinedAt !== null;
}

export function createMissingAppointmentError(id: string): ApiError {
  return new ApiError('not_found', `Appointment ${id} does not exist`);
}

export function requireOpenAppointment({ id, status }: AppointmentRow): void {
  if (isClosedStatus(status)) {
    throw new ApiError('appointment_closed', `Appointment ${id} is ${status}`, { status });
  }
}

export async function findActiveAppointment(
  transaction: Transaction,
  slotId: string,
): Promise<AppointmentRow | undefined> {
  const [appointment] = await transaction
    .select()
    .from(appointments)
    .where(and(eq(appointments.slotId, slotId), eq(appointments.isActive, true)));
  return appointment;
}

/** Serializes a patient's bookings with each other, with link removal and with account deletion. */
export async function lockCareLinks(transaction: Transaction, role: UserRole, userId: string): Promise<void> {
  const links = await transaction
    .select({ id: careLinks.id })
    .from(careLinks)
    .where(and(eq(careLinks[`${role}Id`], userId), inArray(careLinks.status, ['invited', 'active'])))
    .orderBy(careLinks.id);
  for (const { id } of links) await lockCareLink(transaction, id);
}

export async function lockAppointment(
  transaction: Transaction,
  id: string,
): Promise<AppointmentRow | undefined> {
  const [appointment] = await transaction
    .select()
    .from(appointments)
    .where(eq(appointments.id, id))
    .for('update');
  return appointment;
}

/** Throws `not_found` unless `userId` is one of the appointment's two parties. */
export async function lockOwnAppointment(
  transaction: Transaction,
  id: string,
  userId: string,
): Promise<AppointmentRow> {
  const appointment = await lockAppointment(transaction, id);
  if (!appointment || ![appointment.patientId, appointment.clinicianId].includes(userId)) {
    throw createMissingAppointmentError(id);
  }
  return appointment;
}

export async function updateAppointment(
  transaction: Transaction,
  appointment: AppointmentRow,
  changes: Partial<Omit<AppointmentRow, 'isActive'>>,
): Promise<AppointmentRow> {
  await transaction.update(appointments).set(changes).where(eq(appointments.id, appointment.id));
  return { ...appointment, ...changes };
}

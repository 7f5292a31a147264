import { randomUUID } from 'node:crypto';
import { and, eq, gt, lt } from 'drizzle-orm';
import { canCancelAppointment, getCancellationDeadline } from '@domain/appointments';
import { HOUR_MS } from '@domain/calendar';
import type { SlotInterval } from '@domain/slots';
import type { AppContext } from '../../context';
import { READ_COMMITTED, type Transaction } from '../../database/client';
import { appointments, slots } from '../../database/schema/appointments';
import { ApiError } from '../../http/errors';
import type { RateLimit } from '../../http/rateLimiter';
import { requireActiveCareLink } from '../careLinks/repository';
import { publishAppointmentChange } from './notifications';
import { getAppointment } from './queries';
import {
  findActiveAppointment,
  getPartyRole,
  lockCareLinks,
  lockOwnAppointment,
  openAppointmentCondition,
  requireOpenAppointment,
  updateAppointment,
} from './repository';
import type { Appointment, BookingRequest } from './schemas';
import { lockSlot, requireFutureSlot } from './slots';

/** Bounds the e-mail that one patient can cause by booking and cancelling repeatedly. */
const BOOKING_RATE_LIMIT: RateLimit = { name: 'booking', maxCount: 100, windowMs: HOUR_MS };

async function requireNoOverlappingAppointment(
  transaction: Transaction,
  patientId: string,
  { start, end }: SlotInterval,
): Promise<void> {
  const [appointment] = await transaction
    .select({ id: appointments.id })
    .from(appointments)
    .where(
      and(
        eq(appointments.patientId, patientId),
        openAppointmentCondition,
        lt(appointments.start, end),
        gt(appointments.end, start),
      ),
    );
  if (appointment) {
    throw new ApiError('appointment_overlap', `The slot overlaps appointment ${appointment.id}`);
  }
}

/** Locks the patient's care links and then the slot. Inserting before locking the slot would deadlock. */
async function reserveSlot(
  transaction: Transaction,
  patientId: string,
  { slotId, reason }: BookingRequest,
  now: Date,
): Promise<{ id: string; isRetry: boolean }> {
  await lockCareLinks(transaction, 'patient', patientId);
  const slot = await lockSlot(transaction, slotId);
  const { clinicianId, start, end } = slot;
  await requireActiveCareLink(transaction, { patientId, clinicianId });

  const existingAppointment = await findActiveAppointment(transaction, slotId);
  if (existingAppointment?.patientId === patientId) return { id: existingAppointment.id, isRetry: true };
  if (existingAppointment) throw new ApiError('slot_taken', `Slot ${slotId} is already booked`);
  requireFutureSlot(slot, now);
  await requireNoOverlappingAppointment(transaction, patientId, slot);

  const id = randomUUID();
  await transaction
    .insert(appointments)
    .values({ id, slotId, patientId, clinicianId, start, end, reason, status: 'booked', createdAt: now });
  return { id, isRetry: false };
}

export async function bookAppointment(
  context: AppContext,
  patientId: string,
  request: BookingRequest,
): Promise<Appointment> {
  await context.rateLimiter.consume(BOOKING_RATE_LIMIT, patientId);
  const { id, isRetry } = await context.database.transaction(
    (transaction) => reserveSlot(transaction, patientId, request, context.getNow()),
    READ_COMMITTED,
  );
  const appointment = await getAppointment(context, patientId, id);
  if (!isRetry) await publishAppointmentChange(context, appointment);
  return appointment;
}

/** A patient's cancellation reopens the slot and a clinician's deletes it. A retry changes nothing. */
export async function cancelAppointment(
  context: AppContext,
  userId: string,
  id: string,
): Promise<Appointment> {
  const now = context.getNow();
  const cancelledAppointment = await context.database.transaction(async (transaction) => {
    const appointment = await lockOwnAppointment(transaction, id, userId);
    if (appointment.status === 'cancelled') return null;
    requireOpenAppointment(appointment);
    const role = getPartyRole(appointment, userId);
    if (!canCancelAppointment(appointment, role, now)) {
      const deadline = getCancellationDeadline(appointment.start).toISOString();
      throw new ApiError('cancellation_deadline_passed', `The cancellation deadline was ${deadline}`);
    }
    if (role === 'clinician' && appointment.slotId) {
      await transaction.delete(slots).where(eq(slots.id, appointment.slotId));
    }
    return updateAppointment(transaction, appointment, {
      status: 'cancelled',
      cancelledBy: role,
      closedAt: now,
    });
  }, READ_COMMITTED);

  if (cancelledAppointment) await publishAppointmentChange(context, cancelledAppointment);
  return getAppointment(context, userId, id);
}

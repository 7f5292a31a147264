import { randomUUID } from 'node:crypto';
import { max, min } from 'date-fns';
import { and, eq, getTableColumns, gt, gte, lt } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS } from '@domain/calendar';
import {
  areSlotsOverlapping,
  MAX_SLOT_QUERY_DAY_COUNT,
  SLOT_DURATION_LIMITS_MINUTES,
  type SlotInterval,
} from '@domain/slots';
import type { AppContext } from '../../context';
import { READ_COMMITTED, type Transaction } from '../../database/client';
import { appointments, slots } from '../../database/schema/appointments';
import { clinicianProfiles, users } from '../../database/schema/users';
import { ApiError } from '../../http/errors';
import { requireActiveCareLink } from '../careLinks/repository';
import { getUser } from '../profile/repository';
import { findActiveAppointment } from './repository';
import type { Availability, ScheduleSlot, Slot, SlotQuery } from './schemas';

const MAX_SLOT_QUERY_SPAN_MS = MAX_SLOT_QUERY_DAY_COUNT * DAY_MS;

function createMissingSlotError(id: string): ApiError {
  return new ApiError('not_found', `Slot ${id} does not exist`);
}

export async function lockSlot(transaction: Transaction, id: string): Promise<typeof slots.$inferSelect> {
  const [slot] = await transaction.select().from(slots).where(eq(slots.id, id)).for('update');
  if (!slot) throw createMissingSlotError(id);
  return slot;
}

export function requireFutureSlot({ start }: SlotInterval, now: Date): void {
  if (start < now) throw new ApiError('slot_in_past', `start (${start.toISOString()}) is in the past`);
}

function requireValidDuration({ start, end }: SlotInterval): void {
  const limits = SLOT_DURATION_LIMITS_MINUTES;
  const durationMinutes = (end.getTime() - start.getTime()) / MINUTE_MS;
  if (durationMinutes < limits.min || durationMinutes > limits.max) {
    throw new ApiError(
      'invalid_request',
      `end must be ${limits.min} to ${limits.max} minutes after start, not ${durationMinutes}`,
    );
  }
}

function requireNoOverlap(newSlots: SlotInterval[], existingSlots: SlotInterval[]): void {
  const allSlots = [...newSlots, ...existingSlots];
  const overlappingStarts = newSlots
    .filter((slot) =>
      allSlots.some((otherSlot) => otherSlot !== slot && areSlotsOverlapping(slot, otherSlot)),
    )
    .map(({ start }) => start);
  if (overlappingStarts.length > 0) {
    throw new ApiError('slot_overlap', `${overlappingStarts.length} of the slots overlap another slot`, {
      overlappingStarts,
    });
  }
}

/** Creates every slot or none. */
export async function createSlots(
  { database, getNow }: AppContext,
  clinicianId: string,
  intervals: SlotInterval[],
): Promise<Slot[]> {
  for (const interval of intervals) {
    requireValidDuration(interval);
    requireFutureSlot(interval, getNow());
  }
  const newSlots = intervals.map((interval) => ({ id: randomUUID(), clinicianId, ...interval }));
  const firstStart = min(intervals.map(({ start }) => start));
  const lastEnd = max(intervals.map(({ end }) => end));

  await database.transaction(async (transaction) => {
    // The profile's row lock serializes one clinician's overlap checks.
    await transaction
      .select()
      .from(clinicianProfiles)
      .where(eq(clinicianProfiles.userId, clinicianId))
      .for('update');
    const existingSlots = await transaction
      .select()
      .from(slots)
      .where(and(eq(slots.clinicianId, clinicianId), lt(slots.start, lastEnd), gt(slots.end, firstStart)));
    requireNoOverlap(newSlots, existingSlots);
    await transaction.insert(slots).values(newSlots);
  }, READ_COMMITTED);
  return newSlots.map((slot) => ({ ...slot, booked: false }));
}

export async function listSlots(
  { database, getNow }: AppContext,
  clinicianId: string,
  query: SlotQuery,
): Promise<ScheduleSlot[]> {
  const from = query.from ?? getNow();
  const to = query.to ?? new Date(from.getTime() + MAX_SLOT_QUERY_SPAN_MS);
  if (to <= from || to.getTime() - from.getTime() > MAX_SLOT_QUERY_SPAN_MS) {
    throw new ApiError(
      'invalid_request',
      `to must be after from by at most ${MAX_SLOT_QUERY_DAY_COUNT} days`,
    );
  }

  const rows = await database
    .select({ ...getTableColumns(slots), appointmentId: appointments.id, patientName: users.displayName })
    .from(slots)
    .leftJoin(appointments, and(eq(appointments.slotId, slots.id), eq(appointments.isActive, true)))
    .leftJoin(users, eq(users.id, appointments.patientId))
    .where(and(eq(slots.clinicianId, clinicianId), gte(slots.start, from), lt(slots.start, to)))
    .orderBy(slots.start);
  return rows.map((row) => ({ ...row, booked: row.appointmentId !== null }));
}

/** Includes booked slots, without their patients, so that the app can tell a full day from a day without slots. */
export async function getAvailability(
  context: AppContext,
  patientId: string,
  clinicianId: string,
  query: SlotQuery,
): Promise<Availability> {
  await requireActiveCareLink(context.database, { patientId, clinicianId });
  const { displayName, clinicianProfile } = await getUser(context.database, clinicianId);
  if (!clinicianProfile) throw new Error(`Linked user ${clinicianId} has no clinician profile`);

  const now = context.getNow();
  const items = (await listSlots(context, clinicianId, query))
    .filter(({ start }) => start >= now)
    .map(({ id, start, end, booked }) => ({ id, clinicianId, start, end, booked }));
  return { clinician: { id: clinicianId, displayName, ...clinicianProfile }, items };
}

export function deleteSlot({ database }: AppContext, clinicianId: string, id: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const slot = await lockSlot(transaction, id);
    if (slot.clinicianId !== clinicianId) throw createMissingSlotError(id);
    if (await findActiveAppointment(transaction, id)) {
      throw new ApiError('slot_taken', `Slot ${id} is booked; cancel its appointment to withdraw it`);
    }
    await transaction.delete(slots).where(eq(slots.id, id));
  }, READ_COMMITTED);
}

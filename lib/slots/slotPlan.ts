import { DAY_MS } from '@/domain/calendar';
import {
  areSlotsOverlapping,
  generateSlots,
  MAX_SLOT_QUERY_DAY_COUNT,
  MAX_SLOTS_PER_REQUEST,
  type SlotInterval,
  type SlotSchedule,
} from '@/domain/slots';
import type { Slot } from '@/lib/api/generated';

type SlotPlanError = 'spanTooShort' | 'noFreeTime' | 'tooManySlots' | 'tooFarAhead';

interface SlotPlan {
  slots: SlotInterval[];
  /** The number of slots left out because they are in the past or overlap an existing one. */
  skippedCount: number;
  error: SlotPlanError | null;
}

/** A slot after this time would appear in neither the schedule nor the booking screen. */
export function getLatestSlotStart(nowMs: number): Date {
  return new Date(nowMs + MAX_SLOT_QUERY_DAY_COUNT * DAY_MS);
}

function findPlanError(slots: SlotInterval[], skippedCount: number, nowMs: number): SlotPlanError | null {
  if (slots.length === 0) return skippedCount > 0 ? 'noFreeTime' : 'spanTooShort';
  if (slots.length > MAX_SLOTS_PER_REQUEST) return 'tooManySlots';
  return slots.some(({ start }) => start > getLatestSlotStart(nowMs)) ? 'tooFarAhead' : null;
}

export function planSlots(
  schedule: SlotSchedule,
  existingSlots: Slot[],
  timeZone: string,
  nowMs: number,
): SlotPlan {
  const existingIntervals = existingSlots.map(({ start, end }) => ({
    start: new Date(start),
    end: new Date(end),
  }));
  const generatedSlots = generateSlots(schedule, timeZone);
  const slots = generatedSlots.filter(
    (slot) =>
      slot.start.getTime() > nowMs &&
      !existingIntervals.some((interval) => areSlotsOverlapping(slot, interval)),
  );
  const skippedCount = generatedSlots.length - slots.length;
  return { slots, skippedCount, error: findPlanError(slots, skippedCount, nowMs) };
}

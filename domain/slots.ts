import { addLocalDays, MINUTE_MS, resolveLocalTime, type LocalDate } from './calendar';

export const SLOT_DURATION_LIMITS_MINUTES = { min: 5, max: 240 };
export const MAX_SLOTS_PER_REQUEST = 500;
export const MAX_SLOT_QUERY_DAY_COUNT = 92;

const DAYS_PER_WEEK = 7;

/** `start` is inclusive and `end` is exclusive. */
export interface SlotInterval {
  start: Date;
  end: Date;
}

export interface SlotSchedule {
  date: LocalDate;
  startMinuteOfDay: number;
  endMinuteOfDay: number;
  durationMinutes: number;
  /** 1 is `date` only; each further week repeats the same weekday and wall-clock times. */
  weekCount: number;
}

export function areSlotsOverlapping(first: SlotInterval, second: SlotInterval): boolean {
  return first.start.getTime() < second.end.getTime() && second.start.getTime() < first.end.getTime();
}

function generateDaySlots(schedule: SlotSchedule, date: LocalDate, timeZone: string): SlotInterval[] {
  const startMs = resolveLocalTime(date, schedule.startMinuteOfDay, timeZone);
  const endMs = resolveLocalTime(date, schedule.endMinuteOfDay, timeZone);
  const durationMs = schedule.durationMinutes * MINUTE_MS;
  return Array.from({ length: Math.floor((endMs - startMs) / durationMs) }, (_, index) => ({
    start: new Date(startMs + index * durationMs),
    end: new Date(startMs + (index + 1) * durationMs),
  }));
}

/** Divides the time span into consecutive slots. A remainder shorter than `durationMinutes` is unused. */
export function generateSlots(schedule: SlotSchedule, timeZone: string): SlotInterval[] {
  return Array.from({ length: schedule.weekCount }, (_, weekIndex) =>
    generateDaySlots(schedule, addLocalDays(schedule.date, weekIndex * DAYS_PER_WEEK), timeZone),
  ).flat();
}

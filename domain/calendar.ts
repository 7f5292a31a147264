import { tzOffset } from '@date-fns/tz';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** A calendar date without a time zone, as YYYY-MM-DD. */
export type LocalDate = string;

/** Epoch milliseconds; `startMs` is inclusive and `endMs` is exclusive. */
export interface TimeWindow {
  startMs: number;
  endMs: number;
}

// tzOffset calls Intl, which is too slow to run once per reading, so offsets are memoized per UTC day.
const dailyOffsetsByTimeZone = new Map<string, Map<number, number>>();

function lookUpOffsetMs(timeMs: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
}

function getDayStartOffsetMs(utcDayIndex: number, timeZone: string): number {
  let dailyOffsets = dailyOffsetsByTimeZone.get(timeZone);
  if (!dailyOffsets) {
    dailyOffsets = new Map();
    dailyOffsetsByTimeZone.set(timeZone, dailyOffsets);
  }
  let offsetMs = dailyOffsets.get(utcDayIndex);
  if (offsetMs === undefined) {
    offsetMs = lookUpOffsetMs(utcDayIndex * DAY_MS, timeZone);
    dailyOffsets.set(utcDayIndex, offsetMs);
  }
  return offsetMs;
}

export function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const utcDayIndex = Math.floor(timeMs / DAY_MS);
  const offsetMs = getDayStartOffsetMs(utcDayIndex, timeZone);
  const hasTransition = offsetMs !== getDayStartOffsetMs(utcDayIndex + 1, timeZone);
  return hasTransition ? lookUpOffsetMs(timeMs, timeZone) : offsetMs;
}

function formatUtcDate(timeMs: number): LocalDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  return formatUtcDate(timeMs + getUtcOffsetMs(timeMs, timeZone));
}

/** Wall-clock minutes since midnight, 0 to 1439. */
export function getMinuteOfDay(timeMs: number, timeZone: string): number {
  return Math.floor(((timeMs + getUtcOffsetMs(timeMs, timeZone)) % DAY_MS) / MINUTE_MS);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** The `dayCount` dates that end with `endDate`, oldest first. */
export function listLocalDates(endDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(endDate, index + 1 - dayCount));
}

/**
 * Returns the instant at which the wall clock in `timeZone` shows `wallClockMs`, a date and time encoded as UTC.
 * `occurrence` selects between the two instants of a repeated hour. A skipped time moves forward by the gap.
 */
export function resolveWallClockTime(
  wallClockMs: number,
  timeZone: string,
  occurrence: 'first' | 'last' = 'first',
): number {
  const beforeTransitionMs = wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const afterTransitionMs = wallClockMs - getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const matches = [beforeTransitionMs, afterTransitionMs].filter(
    (timeMs) => timeMs + getUtcOffsetMs(timeMs, timeZone) === wallClockMs,
  );
  return matches.at(occurrence === 'first' ? 0 : -1) ?? beforeTransitionMs;
}

/** Returns the instant at which the wall clock in `timeZone` shows `minuteOfDay` on `date`. */
export function resolveLocalTime(
  date: LocalDate,
  minuteOfDay: number,
  timeZone: string,
  occurrence: 'first' | 'last' = 'first',
): number {
  return resolveWallClockTime(Date.parse(date) + Math.round(minuteOfDay * MINUTE_MS), timeZone, occurrence);
}

/** The window that covers the calendar days from `startDate` through `endDate`. */
export function getDateWindow(startDate: LocalDate, endDate: LocalDate, timeZone: string): TimeWindow {
  return {
    startMs: resolveLocalTime(startDate, 0, timeZone),
    endMs: resolveLocalTime(addLocalDays(endDate, 1), 0, timeZone),
  };
}

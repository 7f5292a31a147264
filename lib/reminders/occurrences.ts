import {
  addLocalDays,
  getLocalDate,
  getWeekday,
  MINUTES_PER_HOUR,
  resolveLocalTime,
} from '@/domain/calendar';
import type { Reminder } from '@/lib/api/generated';

/** In display order. 0 is Sunday. */
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Today and three more weeks. */
const SEARCH_DAY_COUNT = 23;

/** Converts "HH:mm" to minutes since midnight. */
export function parseReminderTime(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

export function serializeReminderTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function isDaily(weekdays: number[]): boolean {
  return ALL_WEEKDAYS.every((weekday) => weekdays.includes(weekday));
}

/** Returns the instants after `nowMs` for at least three weeks, one per matching calendar day, earliest first. */
export function listOccurrences(
  { time, weekdays }: Pick<Reminder, 'time' | 'weekdays'>,
  nowMs: number,
  timeZone: string,
): number[] {
  const today = getLocalDate(nowMs, timeZone);
  return Array.from({ length: SEARCH_DAY_COUNT }, (_, dayIndex) => addLocalDays(today, dayIndex))
    .filter((date) => weekdays.includes(getWeekday(date)))
    .map((date) => resolveLocalTime(date, parseReminderTime(time), timeZone))
    .filter((timestampMs) => timestampMs > nowMs);
}

/** Returns undefined for a reminder that is turned off. */
export function findNextOccurrence(reminder: Reminder, nowMs: number, timeZone: string): number | undefined {
  return reminder.enabled ? listOccurrences(reminder, nowMs, timeZone)[0] : undefined;
}

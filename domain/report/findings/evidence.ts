import type { LocalDate } from '../../calendar';

/** Reads as "on `dates.length` of `observedDayCount` days". */
export interface Evidence {
  /** The days that match the rule, oldest first. */
  dates: LocalDate[];
  /** The days that have readings at the time that the rule examines. */
  observedDayCount: number;
}

export interface RecurrenceThreshold {
  minDayCount: number;
  minDayPercent: number;
}

const MIN_OBSERVED_DAY_COUNT = 3;

/** Lows are the acute risk, so fewer of them make a finding. */
export const LOW_RECURRENCE: RecurrenceThreshold = { minDayCount: 2, minDayPercent: 10 };
export const HIGH_RECURRENCE: RecurrenceThreshold = { minDayCount: 3, minDayPercent: 50 };

export function isRecurring({ dates, observedDayCount }: Evidence, threshold: RecurrenceThreshold): boolean {
  return (
    observedDayCount >= MIN_OBSERVED_DAY_COUNT &&
    dates.length >= threshold.minDayCount &&
    dates.length * 100 >= observedDayCount * threshold.minDayPercent
  );
}

/** Returns a copy with the most frequent finding first. Ties keep their order. */
export function sortByFrequency<Item extends Evidence>(findings: Item[]): Item[] {
  return [...findings].sort((left, right) => right.dates.length - left.dates.length);
}

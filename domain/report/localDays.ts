import { getUtcOffsetMs, listLocalDates, MINUTE_MS, MINUTES_PER_DAY, type LocalDate } from '../calendar';
import type { ReportEntry, ReportInput, ReportMoodLog, ReportReading } from './input';

/** A record with wall-clock minutes since midnight in place of its instant. */
type WithLocalTime<Item> = Omit<Item, 'occurredAtMs'> & { minuteOfDay: number };

export type LocalReading = WithLocalTime<ReportReading>;
export type LocalEntry = WithLocalTime<ReportEntry>;

export interface LocalDay {
  date: LocalDate;
  readings: LocalReading[];
  entries: LocalEntry[];
  moodLogs: ReportMoodLog[];
}

/** Returns every day of the period, oldest first. The records of a day keep their input order. */
export function groupByLocalDay({ period, readings, entries, moodLogs }: ReportInput): LocalDay[] {
  const days = listLocalDates(period.endDate, period.dayCount).map((date): LocalDay => ({
    date,
    readings: [],
    entries: [],
    moodLogs: [],
  }));
  const wallClockStartMs = Date.parse(period.startDate);
  // Arithmetic replaces getLocalDate here, because formatting a date for each reading is slow.
  const getMinuteOfPeriod = (timeMs: number): number =>
    Math.floor((timeMs + getUtcOffsetMs(timeMs, period.timeZone) - wallClockStartMs) / MINUTE_MS);
  const getDay = (minuteOfPeriod: number): LocalDay | undefined =>
    days[Math.floor(minuteOfPeriod / MINUTES_PER_DAY)];

  for (const { occurredAtMs, valueMgdl, glucoseContext } of readings) {
    const minute = getMinuteOfPeriod(occurredAtMs);
    getDay(minute)?.readings.push({ minuteOfDay: minute % MINUTES_PER_DAY, valueMgdl, glucoseContext });
  }
  for (const entry of entries) {
    const minute = getMinuteOfPeriod(entry.occurredAtMs);
    getDay(minute)?.entries.push({ ...entry, minuteOfDay: minute % MINUTES_PER_DAY });
  }
  for (const moodLog of moodLogs) getDay(getMinuteOfPeriod(moodLog.occurredAtMs))?.moodLogs.push(moodLog);
  return days;
}

/** `startMinute` is inclusive and `endMinute` is exclusive. */
export function filterByTimeOfDay<Item extends { minuteOfDay: number }>(
  items: readonly Item[],
  startMinute: number,
  endMinute: number,
): Item[] {
  return items.filter((item) => item.minuteOfDay >= startMinute && item.minuteOfDay < endMinute);
}

import { listLocalDates, type LocalDate } from '../../calendar';
import { UNITS_BY_ENTRY_TYPE, type EntryType, type GlucoseContext } from '../../entries';
import { DEFAULT_TARGET_RANGE } from '../../glucose';
import { buildReport, type Report } from '../buildReport';
import type { ReportEntry, ReportInput, ReportReading } from '../input';
import { createReportPeriod } from '../period';

export const END_DATE = '2027-01-08';

/** `time` is a UTC date and time without the `Z`, such as `2027-01-08T12:00`. */
export function buildReading(
  time: string,
  valueMgdl: number,
  glucoseContext: GlucoseContext | null = null,
): ReportReading {
  return { occurredAtMs: Date.parse(`${time}Z`), valueMgdl, glucoseContext };
}

export function buildReadings(valuesMgdl: number[]): ReportReading[] {
  return valuesMgdl.map((valueMgdl) => buildReading(`${END_DATE}T12:00`, valueMgdl));
}

export function buildEntry(
  time: string,
  type: EntryType,
  value: number,
  overrides: Partial<ReportEntry> = {},
): ReportEntry {
  const [unit] = UNITS_BY_ENTRY_TYPE[type];
  const occurredAtMs = Date.parse(`${time}Z`);
  return { occurredAtMs, type, value, unit, insulinActionClass: null, medicationName: null, ...overrides };
}

/** One reading every five minutes from `startHour` up to `endHour`. */
export function buildSensorReadings(
  date: LocalDate,
  valueMgdl: number,
  startHour = 0,
  endHour = 24,
): ReportReading[] {
  return Array.from({ length: (endHour - startHour) * 12 }, (_, index) => ({
    occurredAtMs: Date.parse(date) + (startHour * 60 + index * 5) * 60_000,
    valueMgdl,
    glucoseContext: null,
  }));
}

export function repeatValue(value: number, count: number): number[] {
  return Array.from({ length: count }, () => value);
}

/** Calls `buildDay` for each of the last `dayCount` days. */
export function repeatDaily<Item>(
  dayCount: number,
  buildDay: (date: LocalDate, index: number) => Item | Item[],
): Item[] {
  return listLocalDates(END_DATE, dayCount).flatMap(buildDay);
}

/** Builds the 7-day report that ends on END_DATE in UTC, unless `overrides` say otherwise. */
export function buildTestReport(overrides: Partial<ReportInput>): Report {
  return buildReport({
    period: createReportPeriod(END_DATE, 7, 'UTC'),
    targetRange: DEFAULT_TARGET_RANGE,
    readings: [],
    entries: [],
    moodLogs: [],
    previousHistogram: [],
    ...overrides,
  });
}

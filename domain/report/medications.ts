import type { LocalDate } from '../calendar';
import type { EntryUnit } from '../entries';
import type { LocalDay } from './localDays';

/** One medication at one dose. A changed dose is a second summary. */
export interface MedicationSummary {
  medicationName: string | null;
  value: number;
  unit: EntryUnit;
  doseCount: number;
  dayCount: number;
  lastDate: LocalDate;
}

/** Compares code units, because localeCompare orders differently on the phone and the server. */
function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Groups names without regard to case, under their latest spelling. The most frequent is listed first. */
export function summarizeMedications(days: LocalDay[]): MedicationSummary[] {
  const summariesByKey = new Map<string, MedicationSummary>();
  for (const { date, entries } of days) {
    const doses = entries
      .filter((entry) => entry.type === 'medication')
      .sort(
        (left, right) =>
          left.minuteOfDay - right.minuteOfDay ||
          compareText(left.medicationName ?? '', right.medicationName ?? ''),
      );
    for (const { medicationName, value, unit } of doses) {
      const key = JSON.stringify([medicationName?.toLowerCase(), value, unit]);
      const previous = summariesByKey.get(key) ?? { doseCount: 0, dayCount: 0, lastDate: null };
      summariesByKey.set(key, {
        medicationName,
        value,
        unit,
        doseCount: previous.doseCount + 1,
        dayCount: previous.lastDate === date ? previous.dayCount : previous.dayCount + 1,
        lastDate: date,
      });
    }
  }
  return [...summariesByKey]
    .sort(
      ([leftKey, left], [rightKey, right]) =>
        right.doseCount - left.doseCount || compareText(leftKey, rightKey),
    )
    .map(([, summary]) => summary);
}

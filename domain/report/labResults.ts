import { getLocalDate, type LocalDate } from '../calendar';
import { ENTRY_UNITS, type EntryUnit } from '../entries';
import type { ReportEntry } from './input';
import { getPeriodWindow, type ReportPeriod } from './period';

export interface LabResult {
  date: LocalDate;
  value: number;
  unit: EntryUnit;
}

/** Returns the latest result up to the period's end. Labs are months apart, so it may precede the period. */
export function findLatestLabA1c(entries: readonly ReportEntry[], period: ReportPeriod): LabResult | null {
  const { endMs } = getPeriodWindow(period);
  const [latest] = entries
    .filter((entry) => entry.type === 'a1c' && entry.occurredAtMs < endMs)
    .sort(
      (left, right) =>
        right.occurredAtMs - left.occurredAtMs ||
        right.value - left.value ||
        ENTRY_UNITS.indexOf(left.unit) - ENTRY_UNITS.indexOf(right.unit),
    );
  if (!latest) return null;
  return { date: getLocalDate(latest.occurredAtMs, period.timeZone), value: latest.value, unit: latest.unit };
}

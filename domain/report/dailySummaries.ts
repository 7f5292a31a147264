import type { LocalDate } from '../calendar';
import type { EntryType, InsulinActionClass } from '../entries';
import { calculateSum, roundToDecimals } from '../numbers';
import type { LocalDay, LocalEntry } from './localDays';
import { calculateAverageMgdl } from './statistics';

const TOTAL_DECIMAL_COUNT = 2;

/** A field is null when nothing of its kind was logged. */
export interface DailyTotals {
  carbsGrams: number | null;
  /** All insulin, which the next three fields divide by action class. */
  insulinUnits: number | null;
  mealtimeInsulinUnits: number | null;
  longActingInsulinUnits: number | null;
  otherInsulinUnits: number | null;
  activityMinutes: number | null;
}

export interface DaySummary extends DailyTotals {
  date: LocalDate;
  readingCount: number;
  averageMgdl: number | null;
}

/** Rounding to the stored precision removes the floating-point error, which depends on the order of `entries`. */
function sumEntries(entries: LocalEntry[]): number | null {
  if (entries.length === 0) return null;
  return roundToDecimals(calculateSum(entries.map((entry) => entry.value)), TOTAL_DECIMAL_COUNT);
}

export function summarizeDay({ date, readings, entries }: LocalDay): DaySummary {
  const filterByType = (type: EntryType): LocalEntry[] => entries.filter((entry) => entry.type === type);
  const doses = filterByType('insulin');
  const sumDoses = (actionClasses: InsulinActionClass[]): number | null =>
    sumEntries(doses.filter((dose) => actionClasses.includes(dose.insulinActionClass ?? 'unknown')));
  return {
    date,
    readingCount: readings.length,
    averageMgdl: readings.length > 0 ? calculateAverageMgdl(readings) : null,
    carbsGrams: sumEntries(filterByType('carbs')),
    insulinUnits: sumEntries(doses),
    mealtimeInsulinUnits: sumDoses(['rapid', 'short']),
    longActingInsulinUnits: sumDoses(['long', 'intermediate']),
    otherInsulinUnits: sumDoses(['premixed', 'unknown']),
    activityMinutes: sumEntries(filterByType('activity')),
  };
}

/** Each average divides by the days that have that total, so a day without entries does not count as zero. */
export function calculateDailyAverages(days: DailyTotals[]): DailyTotals {
  function calculateAverage(field: keyof DailyTotals): number | null {
    const totals = days.map((day) => day[field]).filter((total) => total !== null);
    return totals.length > 0
      ? roundToDecimals(calculateSum(totals) / totals.length, TOTAL_DECIMAL_COUNT)
      : null;
  }
  return {
    carbsGrams: calculateAverage('carbsGrams'),
    insulinUnits: calculateAverage('insulinUnits'),
    mealtimeInsulinUnits: calculateAverage('mealtimeInsulinUnits'),
    longActingInsulinUnits: calculateAverage('longActingInsulinUnits'),
    otherInsulinUnits: calculateAverage('otherInsulinUnits'),
    activityMinutes: calculateAverage('activityMinutes'),
  };
}

import type { TFunction } from 'i18next';
import { UNITS_BY_ENTRY_TYPE, type EntryUnit } from '@/domain/entries';
import { classifyGlucose } from '@/domain/glucose';
import { roundToDecimals } from '@/domain/numbers';
import type { Report } from '@/domain/report/buildReport';
import type { DailyTotals } from '@/domain/report/dailySummaries';
import type { DailyBar } from '@/lib/charts/barLayout';
import type { TotalType } from '@/lib/entries/entryGroups';
import { formatEntryAmount } from '@/lib/entries/entryText';
import type { PatientFormatter } from '@/lib/format/patientFormatter';
import type { ColorName } from '@/lib/theme/tokens';

export interface DailySeries {
  period: Report['period'];
  unit: EntryUnit;
  bars: DailyBar[];
  targetValues: number[];
}

interface TotalSeries extends DailySeries {
  /** Rounded for display. Null when nothing of the type was logged. */
  average: number | null;
  loggedDayCount: number;
}

const INSULIN_STACKS = [
  { field: 'longActingInsulinUnits', color: 'insulinLongActing' },
  { field: 'mealtimeInsulinUnits', color: 'insulin' },
  { field: 'otherInsulinUnits', color: 'insulinOther' },
] as const;

interface TotalDefinition {
  field: keyof DailyTotals;
  decimalCount: number;
  stacks: readonly { field: keyof DailyTotals; color: ColorName }[];
}

const TOTAL_DEFINITIONS: Record<TotalType, TotalDefinition> = {
  carbs: { field: 'carbsGrams', decimalCount: 0, stacks: [{ field: 'carbsGrams', color: 'carbs' }] },
  insulin: { field: 'insulinUnits', decimalCount: 1, stacks: INSULIN_STACKS },
  activity: {
    field: 'activityMinutes',
    decimalCount: 0,
    stacks: [{ field: 'activityMinutes', color: 'activity' }],
  },
};

export function buildGlucoseSeries({ period, days, targetRange }: Report): DailySeries {
  return {
    period,
    unit: 'mgdl',
    targetValues: [targetRange.rangeLow, targetRange.rangeHigh],
    bars: days.map(({ date, averageMgdl }) => ({
      date,
      stacks:
        averageMgdl === null
          ? []
          : [{ value: averageMgdl, color: classifyGlucose(Math.round(averageMgdl), targetRange) }],
    })),
  };
}

export function buildTotalSeries({ period, days, dailyAverages }: Report, type: TotalType): TotalSeries {
  const { field, decimalCount, stacks } = TOTAL_DEFINITIONS[type];
  const average = dailyAverages[field];
  return {
    period,
    unit: UNITS_BY_ENTRY_TYPE[type][0],
    targetValues: [],
    bars: days.map((day) => ({
      date: day.date,
      stacks: stacks.flatMap((stack) => {
        const value = day[stack.field];
        return value === null ? [] : { value, color: stack.color };
      }),
    })),
    average: average === null ? null : roundToDecimals(average, decimalCount),
    loggedDayCount: days.filter((day) => day[field] !== null).length,
  };
}

/** The daily average of each kind of insulin that was logged. */
export function listInsulinAverages(
  { dailyAverages }: Report,
  formatter: PatientFormatter,
  t: TFunction,
): { color: ColorName; label: string; value: string }[] {
  return INSULIN_STACKS.flatMap(({ field, color }) => {
    const average = dailyAverages[field];
    if (average === null) return [];
    const value = roundToDecimals(average, TOTAL_DEFINITIONS.insulin.decimalCount);
    return {
      color,
      label: t(`report.totals.${field}`),
      value: formatEntryAmount({ value, unit: 'units' }, formatter, t),
    };
  });
}

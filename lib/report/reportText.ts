import type { TFunction } from 'i18next';
import {
  convertFromMgdl,
  convertToMgdl,
  GLUCOSE_BANDS,
  VERY_HIGH_THRESHOLD_MGDL,
  VERY_LOW_THRESHOLD_MGDL,
  type GlucoseBand,
  type GlucoseUnit,
} from '@/domain/glucose';
import type { Report } from '@/domain/report/buildReport';
import type { MedicationSummary } from '@/domain/report/medications';
import { MIN_REPORT_READING_COUNT } from '@/domain/report/statistics';
import { calculateDisplayPercentages, type BandCounts } from '@/domain/timeInRange';
import { formatEntryAmount } from '@/lib/entries/entryText';
import { getCountOptions } from '@/lib/format/countOptions';
import type { PatientFormatter } from '@/lib/format/patientFormatter';

interface BandRow {
  band: GlucoseBand;
  label: string;
  bounds: string;
  percent: string;
}

const DISPLAY_STEPS: Record<GlucoseUnit, number> = { mgdl: 1, mmoll: 0.1 };

/** Null marks a band that the target range leaves empty. */
function formatBandBounds(
  { targetRange: { rangeLow, rangeHigh }, glucoseUnit, formatGlucose }: PatientFormatter,
  t: TFunction,
): Record<GlucoseBand, string | null> {
  const addDisplaySteps = (valueMgdl: number, stepCount: number): number =>
    convertToMgdl(
      convertFromMgdl(valueMgdl, glucoseUnit) + stepCount * DISPLAY_STEPS[glucoseUnit],
      glucoseUnit,
    );
  const formatRange = (minMgdl: number, maxMgdl: number): string =>
    `${formatGlucose(minMgdl)}–${formatGlucose(maxMgdl)}`;
  return {
    veryLow: t('report.under', { value: formatGlucose(VERY_LOW_THRESHOLD_MGDL) }),
    low:
      rangeLow > VERY_LOW_THRESHOLD_MGDL
        ? formatRange(VERY_LOW_THRESHOLD_MGDL, addDisplaySteps(rangeLow, -1))
        : null,
    inRange: formatRange(rangeLow, rangeHigh),
    high:
      rangeHigh < VERY_HIGH_THRESHOLD_MGDL
        ? formatRange(addDisplaySteps(rangeHigh, 1), VERY_HIGH_THRESHOLD_MGDL)
        : null,
    veryHigh: t('report.over', { value: formatGlucose(VERY_HIGH_THRESHOLD_MGDL) }),
  };
}

/** Highest band first. */
export function listBandRows(bandCounts: BandCounts, formatter: PatientFormatter, t: TFunction): BandRow[] {
  const percentages = calculateDisplayPercentages(bandCounts);
  const boundsByBand = formatBandBounds(formatter, t);
  return GLUCOSE_BANDS.flatMap((band) => {
    const bounds = boundsByBand[band];
    if (bounds === null) return [];
    return {
      band,
      label: t(`entries.bands.${band}`),
      bounds,
      percent: formatter.formatPercent(percentages[band]),
    };
  }).reverse();
}

/** "6 points up". */
export function formatChange(inRangePoints: number, t: TFunction): string {
  if (inRangePoints === 0) return t('report.change.none');
  return t(inRangePoints > 0 ? 'report.change.up' : 'report.change.down', { count: Math.abs(inRangePoints) });
}

export function formatReadingCount(count: number, formatter: PatientFormatter, t: TFunction): string {
  return t('report.readingCount', getCountOptions(count, formatter));
}

export function formatMissingReadings({ readingCount }: Report, t: TFunction): string {
  return t('report.missingReadings', {
    count: MIN_REPORT_READING_COUNT - readingCount,
    minimum: MIN_REPORT_READING_COUNT,
  });
}

export function describeMedication(
  medication: MedicationSummary,
  formatter: PatientFormatter,
  t: TFunction,
): { title: string; subtitle: string } {
  const name = medication.medicationName ?? t('entries.types.medication');
  return {
    title: `${name} ${formatEntryAmount(medication, formatter, t)}`,
    subtitle: t('report.medications.usage', {
      count: medication.doseCount,
      days: t('report.dayCount', { count: medication.dayCount }),
      date: formatter.formatDate(medication.lastDate, 'short'),
    }),
  };
}

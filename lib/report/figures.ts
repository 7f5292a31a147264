import type { TFunction } from 'i18next';
import type { Report } from '@/domain/report/buildReport';
import { getUnitLabel } from '@/lib/entries/entryText';
import { GLUCOSE_UNIT_LABELS, type PatientFormatter } from '@/lib/format/patientFormatter';

interface Figure {
  name: 'average' | 'estimatedA1c' | 'labA1c' | 'variability' | 'readingCount' | 'readingDayCount';
  value: string;
  unit: string;
  detail?: string;
}

/** Lists the figures that have data. The lab A1c directly follows the estimate. */
export function listFigures(
  { glucose, latestLabA1c, readingCount, readingDayCount, period }: Report,
  formatter: PatientFormatter,
  t: TFunction,
): Figure[] {
  const figures: (Figure | null)[] = [
    glucose && {
      name: 'average',
      value: formatter.formatGlucose(glucose.averageMgdl),
      unit: GLUCOSE_UNIT_LABELS[formatter.glucoseUnit],
    },
    glucose && { name: 'estimatedA1c', value: formatter.formatFixed(glucose.estimatedA1c, 1), unit: '%' },
    latestLabA1c && {
      name: 'labA1c',
      value: formatter.formatNumber(latestLabA1c.value),
      unit: getUnitLabel(latestLabA1c.unit, latestLabA1c.value, formatter, t),
      detail: formatter.formatDate(latestLabA1c.date, 'withYear'),
    },
    glucose && {
      name: 'variability',
      value: formatter.formatFixed(glucose.coefficientOfVariationPercent, 0),
      unit: '%',
    },
    glucose && { name: 'readingCount', value: formatter.formatCount(readingCount), unit: '' },
    glucose && {
      name: 'readingDayCount',
      value: String(readingDayCount),
      unit: t('report.ofTotal', { total: period.dayCount }),
    },
  ];
  return figures.filter((figure) => figure !== null);
}

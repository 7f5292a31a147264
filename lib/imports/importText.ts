import type { TFunction } from 'i18next';
import type { LocalDate } from '@/domain/calendar';
import { ENTRY_TYPES, type EntryType } from '@/domain/entries';
import { HIGH_ALERT_THRESHOLD_MGDL, VERY_LOW_THRESHOLD_MGDL } from '@/domain/glucose';
import { IMPORT_FORMAT_NAMES, MAX_IMPORT_BYTES, type DateOrder } from '@/domain/imports';
import { calculateSum } from '@/domain/numbers';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import type { EntryCounts, ImportResult } from '@/lib/api/generated';
import { getCountOptions } from '@/lib/format/countOptions';
import type { Formatter } from '@/lib/format/formatter';
import type { PatientFormatter } from '@/lib/format/patientFormatter';

interface AmbiguousDate {
  /** As the file spells it. */
  text: string;
  datesByOrder: Record<DateOrder, LocalDate>;
}

export const MAX_IMPORT_MEGABYTES = MAX_IMPORT_BYTES / 1024 ** 2;

export function sumEntryCounts(entryCounts: EntryCounts, excludedTypes: EntryType[] = []): number {
  return calculateSum(
    ENTRY_TYPES.filter((type) => !excludedTypes.includes(type)).map((type) => entryCounts[type]),
  );
}

export function formatDateSpan(
  firstOccurredAt: string,
  lastOccurredAt: string,
  { getDate, formatDate }: Formatter,
): string {
  const dates = new Set([getDate(firstOccurredAt), getDate(lastOccurredAt)]);
  return [...dates].map((date) => formatDate(date, 'withYear')).join(' – ');
}

/** Returns the example of a `date_order_required` error, and null for any other error. */
export function getAmbiguousDate(error: unknown): AmbiguousDate | null {
  if (!hasErrorCode(error, 'date_order_required')) return null;
  const { exampleDate, dayFirstDate, monthFirstDate } = error.details ?? {};
  return {
    text: String(exampleDate),
    datesByOrder: { day_first: String(dayFirstDate), month_first: String(monthFirstDate) },
  };
}

export function getImportErrorMessage(error: unknown, t: TFunction): string {
  if (hasErrorCode(error, 'unknown_format')) {
    return t('imports.errors.unknownFormat', { formats: Object.values(IMPORT_FORMAT_NAMES).join(', ') });
  }
  if (hasErrorCode(error, 'malformed_csv')) {
    return t('imports.errors.malformed', { line: Number(error.details?.line) });
  }
  if (hasErrorCode(error, 'invalid_encoding')) return t('imports.errors.encoding');
  if (hasErrorCode(error, 'payload_too_large')) {
    return t('imports.errors.tooLarge', { megabytes: MAX_IMPORT_MEGABYTES });
  }
  return getErrorMessage(error, t);
}

/** Returns the one alert for all very low and very high readings of an import, or null when it has none. */
export function describeImportAlert(
  alertCounts: ImportResult['alertCounts'],
  formatter: PatientFormatter,
  t: TFunction,
): { level: 'low' | 'high'; title: string; message: string } | null {
  const levels = (['low', 'high'] as const).filter((level) => alertCounts[level] > 0);
  const [firstLevel] = levels;
  if (!firstLevel) return null;
  const thresholdsMgdl = { low: VERY_LOW_THRESHOLD_MGDL, high: HIGH_ALERT_THRESHOLD_MGDL };
  const sentences = levels.map((level) =>
    t(`imports.alert.${level}`, {
      ...getCountOptions(alertCounts[level], formatter),
      threshold: formatter.formatGlucoseWithUnit(thresholdsMgdl[level]),
    }),
  );
  return {
    level: firstLevel,
    title: t(`imports.alert.titles.${levels.length > 1 ? 'both' : firstLevel}`),
    message: [...sentences, t('imports.alert.advice')].join('\n'),
  };
}

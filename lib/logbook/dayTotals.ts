import type { TFunction } from 'i18next';
import { UNITS_BY_ENTRY_TYPE } from '@/domain/entries';
import { calculateSum } from '@/domain/numbers';
import { calculateDisplayPercentages, countBands } from '@/domain/timeInRange';
import type { Entry } from '@/lib/api/generated';
import { listValues, TOTAL_TYPES } from '@/lib/entries/entryGroups';
import { formatEntryAmount } from '@/lib/entries/entryText';
import type { PatientFormatter } from '@/lib/format/patientFormatter';

/** "83% in range · 112 g · 11 units · 30 min". A type without entries is left out. */
export function formatDayTotals(entries: Entry[], formatter: PatientFormatter, t: TFunction): string {
  const totals: string[] = [];
  const valuesMgdl = listValues(entries, 'glucose');
  if (valuesMgdl.length > 0) {
    const { inRange } = calculateDisplayPercentages(countBands(valuesMgdl, formatter.targetRange));
    totals.push(t('logbook.percentInRange', { percent: formatter.formatPercent(inRange) }));
  }
  for (const type of TOTAL_TYPES) {
    const values = listValues(entries, type);
    const [unit] = UNITS_BY_ENTRY_TYPE[type];
    if (values.length > 0) {
      totals.push(formatEntryAmount({ value: calculateSum(values), unit }, formatter, t));
    }
  }
  return totals.join(' · ');
}

import type { TFunction } from 'i18next';
import { isActivityKind, type EntryUnit } from '@/domain/entries';
import type { GlucoseUnit } from '@/domain/glucose';
import type { Entry } from '@/lib/api/generated';
import { GLUCOSE_UNIT_LABELS, type PatientFormatter } from '@/lib/format/patientFormatter';

type DescribedEntry = Pick<
  Entry,
  'type' | 'value' | 'unit' | 'insulinName' | 'medicationName' | 'activityKind'
>;

/** Formats a stored value without its unit, converting glucose to the patient's unit. */
export function formatEntryValue(value: number, unit: EntryUnit, formatter: PatientFormatter): string {
  return unit === 'mgdl' ? formatter.formatGlucose(value) : formatter.formatNumber(value);
}

export function getUnitLabel(
  unit: EntryUnit,
  count: number,
  { glucoseUnit }: { glucoseUnit: GlucoseUnit },
  t: TFunction,
): string {
  return unit === 'mgdl' ? GLUCOSE_UNIT_LABELS[glucoseUnit] : t(`entries.units.${unit}`, { count });
}

/** "6 units", "7.0 mmol/L". */
export function formatEntryAmount(
  { value, unit }: Pick<Entry, 'value' | 'unit'>,
  formatter: PatientFormatter,
  t: TFunction,
): string {
  const separator = unit === 'percent' ? '' : ' ';
  return formatEntryValue(value, unit, formatter) + separator + getUnitLabel(unit, value, formatter, t);
}

function getActivityName(activityKind: string | null, t: TFunction): string {
  if (isActivityKind(activityKind)) return t(`entries.activityKinds.${activityKind}`).toLowerCase();
  return activityKind ?? t('entries.types.activity').toLowerCase();
}

/** "6 units Humalog", "30 min walk". */
export function formatEntryTitle(entry: DescribedEntry, formatter: PatientFormatter, t: TFunction): string {
  const amount = formatEntryAmount(entry, formatter, t);
  if (entry.type === 'glucose') return amount;
  if (entry.type === 'a1c') return `${t('entries.types.a1c')} ${amount}`;
  const name =
    entry.type === 'activity'
      ? getActivityName(entry.activityKind, t)
      : (entry.insulinName ?? entry.medicationName);
  return t('entries.amountWithName', {
    amount,
    name: name ?? t(`entries.types.${entry.type}`).toLowerCase(),
  });
}

/** "1:12 PM · After meal · By voice". */
export function formatEntryDetails(entry: Entry, formatter: PatientFormatter, t: TFunction): string {
  return [
    formatter.formatTime(entry.occurredAt),
    entry.glucoseContext && t(`entries.contexts.${entry.glucoseContext}`),
    entry.source === 'voice' && t('entries.sources.voice'),
    entry.note,
  ]
    .filter(Boolean)
    .join(' · ');
}

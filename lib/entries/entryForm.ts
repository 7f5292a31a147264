import type { TFunction } from 'i18next';
import {
  FORM_FUTURE_TOLERANCE_MS,
  normalizeEntryValue,
  UNITS_BY_ENTRY_TYPE,
  VALUE_LIMITS_BY_UNIT,
  type EntryType,
  type EntryUnit,
} from '@/domain/entries';
import { convertToMgdl, type GlucoseUnit } from '@/domain/glucose';
import { identifyInsulin } from '@/domain/insulins';
import { hasAmbiguousSeparator, parseDecimal, roundToDecimals } from '@/domain/numbers';
import type { Entry } from '@/lib/api/generated';
import type { PatientFormatter } from '@/lib/format/patientFormatter';
import { formatEntryAmount, formatEntryValue } from './entryText';

/** The part of an entry that the user edits. */
export interface EntryFields extends Omit<Entry, 'id' | 'source' | 'createdAt' | 'updatedAt' | 'occurredAt'> {
  /** Null means the time of saving. */
  occurredAt: string | null;
}

export interface EntryFormValues extends Pick<
  EntryFields,
  'type' | 'unit' | 'glucoseContext' | 'activityKind' | 'rxcui' | 'occurredAt'
> {
  valueText: string;
  /** The value that `valueText` was formatted from. Null once the user types, so an untouched value is not converted again. */
  storedValue: number | null;
  /** The insulin or medication name. */
  name: string;
  note: string;
}

export type EntryFormErrors = Partial<Record<'value' | 'name' | 'occurredAt', string>>;

export function createEmptyFormValues(type: EntryType): EntryFormValues {
  const [unit] = UNITS_BY_ENTRY_TYPE[type];
  return {
    type,
    unit,
    valueText: '',
    storedValue: null,
    name: '',
    rxcui: null,
    glucoseContext: null,
    activityKind: null,
    occurredAt: null,
    note: '',
  };
}

export function createFormValues(entry: EntryFields, formatter: PatientFormatter): EntryFormValues {
  const { type, unit, value, rxcui, glucoseContext, activityKind, occurredAt } = entry;
  return {
    type,
    unit,
    rxcui,
    glucoseContext,
    activityKind,
    occurredAt,
    valueText: formatEntryValue(value, unit, formatter),
    storedValue: value,
    name: entry.insulinName ?? entry.medicationName ?? '',
    note: entry.note ?? '',
  };
}

/** Returns the value in its stored unit, or null when the text is not a number within the limits. */
export function readFormValue(
  { valueText, storedValue, unit }: EntryFormValues,
  glucoseUnit: GlucoseUnit,
): number | null {
  if (storedValue !== null) return normalizeEntryValue(storedValue, unit);
  const value = parseDecimal(valueText);
  if (value === null || hasAmbiguousSeparator(valueText) || value !== roundToDecimals(value, 2)) return null;
  return normalizeEntryValue(unit === 'mgdl' ? convertToMgdl(value, glucoseUnit) : value, unit);
}

/** For a reading that is invalid in the profile's unit but valid in the other, such as "5.5" in mg/dL. */
export function suggestOtherGlucoseUnit(
  values: EntryFormValues,
  profileUnit: GlucoseUnit,
): { unit: GlucoseUnit; valueMgdl: number } | null {
  if (values.type !== 'glucose' || readFormValue(values, profileUnit) !== null) return null;
  const unit = profileUnit === 'mgdl' ? 'mmoll' : 'mgdl';
  const valueMgdl = readFormValue(values, unit);
  return valueMgdl === null ? null : { unit, valueMgdl };
}

function describeInvalidValue(
  valueText: string,
  unit: EntryUnit,
  formatter: PatientFormatter,
  t: TFunction,
): string {
  const value = parseDecimal(valueText);
  if (value === null) return t('entries.errors.notANumber');
  if (hasAmbiguousSeparator(valueText))
    return t('entries.errors.ambiguousSeparator', { text: valueText.trim() });
  const { min, max } = VALUE_LIMITS_BY_UNIT[unit];
  if (value !== roundToDecimals(value, 2) && (unit === 'mgdl' || value >= min))
    return t('entries.errors.tooManyDecimals');
  return t('entries.errors.outOfRange', {
    min: formatEntryValue(min, unit, formatter),
    max: formatEntryAmount({ value: max, unit }, formatter, t),
  });
}

function buildEntryFields(values: EntryFormValues, value: number): EntryFields {
  const { type, unit, glucoseContext, activityKind } = values;
  const name = values.name.trim() || null;
  return {
    type,
    unit,
    value,
    glucoseContext,
    activityKind,
    occurredAt: values.occurredAt,
    note: values.note.trim() || null,
    medicationName: type === 'medication' ? name : null,
    insulinName: type === 'insulin' ? name : null,
    ...(type === 'insulin' ? identifyInsulin(name, values.rxcui) : { rxcui: null, insulinActionClass: null }),
  };
}

export function findTimeError(occurredAt: string | null, nowMs: number, t: TFunction): string | null {
  const isInFuture = occurredAt !== null && Date.parse(occurredAt) > nowMs + FORM_FUTURE_TOLERANCE_MS;
  return isInFuture ? t('entries.errors.futureTime') : null;
}

/** `fields` is null when there is an error. */
export function validateEntryForm(
  values: EntryFormValues,
  nowMs: number,
  formatter: PatientFormatter,
  t: TFunction,
): { fields: EntryFields | null; errors: EntryFormErrors } {
  const value = readFormValue(values, formatter.glucoseUnit);
  const errors: EntryFormErrors = {};
  if (value === null) errors.value = describeInvalidValue(values.valueText, values.unit, formatter, t);
  if (values.type === 'medication' && !values.name.trim()) errors.name = t('entries.errors.nameRequired');
  const timeError = findTimeError(values.occurredAt, nowMs, t);
  if (timeError !== null) errors.occurredAt = timeError;

  const isValid = value !== null && Object.keys(errors).length === 0;
  return { fields: isValid ? buildEntryFields(values, value) : null, errors };
}

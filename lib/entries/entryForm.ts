import type { TFunction } from 'i18next';
import { FORM_FUTURE_TOLERANCE_MS, UNITS_BY_ENTRY_TYPE, type EntryType } from '@/domain/entries';
import type { GlucoseUnit } from '@/domain/glucose';
import { identifyInsulin } from '@/domain/insulins';
import type { Entry } from '@/lib/api/generated';
import type { PatientFormatter } from '@/lib/format/patientFormatter';
import { formatEntryValue } from './entryText';
import { describeInvalidValue, readFormValue, type ValueField } from './valueField';

/** The part of an entry that the user edits. */
export interface EntryFields extends Omit<Entry, 'id' | 'source' | 'createdAt' | 'updatedAt' | 'occurredAt'> {
  /** Null means the time of saving. */
  occurredAt: string | null;
}

export interface EntryFormValues
  extends ValueField, Pick<EntryFields, 'type' | 'glucoseContext' | 'activityKind' | 'rxcui' | 'occurredAt'> {
  /** The insulin or medication name. */
  name: string;
  note: string;
}

export type EntryFormErrors = Partial<Record<'value' | 'name' | 'occurredAt', string>>;

export function createEmptyFormValues(type: EntryType, glucoseUnit: GlucoseUnit): EntryFormValues {
  const [unit] = UNITS_BY_ENTRY_TYPE[type];
  return {
    type,
    unit,
    valueText: '',
    glucoseUnit,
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
    glucoseUnit: formatter.glucoseUnit,
    storedValue: value,
    name: entry.insulinName ?? entry.medicationName ?? '',
    note: entry.note ?? '',
  };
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
  const value = readFormValue(values);
  const errors: EntryFormErrors = {};
  if (value === null) errors.value = describeInvalidValue(values, formatter, t);
  if (values.type === 'medication' && !values.name.trim()) errors.name = t('entries.errors.nameRequired');
  const timeError = findTimeError(values.occurredAt, nowMs, t);
  if (timeError !== null) errors.occurredAt = timeError;

  const isValid = value !== null && Object.keys(errors).length === 0;
  return { fields: isValid ? buildEntryFields(values, value) : null, errors };
}

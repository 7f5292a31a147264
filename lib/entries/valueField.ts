import type { TFunction } from 'i18next';
import { normalizeEntryValue, VALUE_LIMITS_BY_UNIT, type EntryUnit } from '@/domain/entries';
import { convertToMgdl, type GlucoseUnit } from '@/domain/glucose';
import { hasAmbiguousSeparator, parseDecimal, roundToDecimals } from '@/domain/numbers';
import {
  formatGlucoseInUnit,
  GLUCOSE_UNIT_LABELS,
  type PatientFormatter,
} from '@/lib/format/patientFormatter';
import { formatEntryAmount } from './entryText';

/** The number that the user typed or said. */
export interface ValueField {
  unit: EntryUnit;
  valueText: string;
  /** The unit of `valueText` for a reading. */
  glucoseUnit: GlucoseUnit;
  /** The value that `valueText` was formatted from. Null once the user types, so an untouched value is not converted again. */
  storedValue: number | null;
}

export function hasExcessDecimals(value: number): boolean {
  return value !== roundToDecimals(value, 2);
}

/** Returns the value in its stored unit, or null when the text is not a number within the limits. */
export function readFormValue({ valueText, storedValue, unit, glucoseUnit }: ValueField): number | null {
  if (storedValue !== null) return normalizeEntryValue(storedValue, unit);
  const value = parseDecimal(valueText);
  if (value === null || hasAmbiguousSeparator(valueText) || hasExcessDecimals(value)) return null;
  return normalizeEntryValue(unit === 'mgdl' ? convertToMgdl(value, glucoseUnit) : value, unit);
}

/** For a reading that is invalid in its unit but valid in the other, such as "5.5" in mg/dL. */
export function suggestOtherGlucoseUnit(field: ValueField): { unit: GlucoseUnit; valueMgdl: number } | null {
  if (field.unit !== 'mgdl' || readFormValue(field) !== null) return null;
  const unit = field.glucoseUnit === 'mgdl' ? 'mmoll' : 'mgdl';
  const valueMgdl = readFormValue({ ...field, glucoseUnit: unit });
  return valueMgdl === null ? null : { unit, valueMgdl };
}

function formatLimits(
  { unit, glucoseUnit }: ValueField,
  formatter: PatientFormatter,
  t: TFunction,
): { min: string; max: string } {
  const { min, max } = VALUE_LIMITS_BY_UNIT[unit];
  if (unit !== 'mgdl') {
    return { min: formatter.formatNumber(min), max: formatEntryAmount({ value: max, unit }, formatter, t) };
  }
  return {
    min: formatGlucoseInUnit(min, glucoseUnit, formatter),
    max: `${formatGlucoseInUnit(max, glucoseUnit, formatter)} ${GLUCOSE_UNIT_LABELS[glucoseUnit]}`,
  };
}

export function describeInvalidValue(field: ValueField, formatter: PatientFormatter, t: TFunction): string {
  const { valueText, unit } = field;
  const value = parseDecimal(valueText);
  if (value === null) return t('entries.errors.notANumber');
  if (hasAmbiguousSeparator(valueText)) {
    return t('entries.errors.ambiguousSeparator', { text: valueText.trim() });
  }
  if (hasExcessDecimals(value) && (unit === 'mgdl' || value >= VALUE_LIMITS_BY_UNIT[unit].min)) {
    return t('entries.errors.tooManyDecimals');
  }
  return t('entries.errors.outOfRange', formatLimits(field, formatter, t));
}

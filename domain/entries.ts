import { HOUR_MS, MINUTE_MS } from './calendar';
import { isWithinRange, roundToDecimals, type NumberRange } from './numbers';

export const ENTRY_TYPES = ['glucose', 'carbs', 'insulin', 'activity', 'medication', 'a1c'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const ENTRY_UNITS = [
  'mgdl',
  'g',
  'units',
  'min',
  'mg',
  'mcg',
  'tablets',
  'percent',
  'mmolmol',
] as const;
export type EntryUnit = (typeof ENTRY_UNITS)[number];

export const ENTRY_SOURCES = ['manual', 'voice', 'import'] as const;
export type EntrySource = (typeof ENTRY_SOURCES)[number];

export const GLUCOSE_CONTEXTS = ['fasting', 'before_meal', 'after_meal', 'bedtime'] as const;
export type GlucoseContext = (typeof GLUCOSE_CONTEXTS)[number];

export const INSULIN_ACTION_CLASSES = [
  'rapid',
  'short',
  'intermediate',
  'long',
  'premixed',
  'unknown',
] as const;
export type InsulinActionClass = (typeof INSULIN_ACTION_CLASSES)[number];

/** The kinds that the app offers and translates. The API accepts any other text as well. */
export const ACTIVITY_KINDS = ['walk', 'run', 'cycle', 'swim', 'strength', 'yoga', 'sport'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export const MAX_NOTE_LENGTH = 1000;
export const MAX_ENTRY_NAME_LENGTH = 100;
export const EARLIEST_RECORD_TIME_MS = Date.UTC(1980, 0, 1);
export const FORM_FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;
/** Wider than the form's tolerance, to allow for client clock skew. */
export const SERVER_FUTURE_TOLERANCE_MS = 24 * HOUR_MS;

/** The units that each type is stored in. The first one is the default. */
export const UNITS_BY_ENTRY_TYPE: Record<EntryType, readonly [EntryUnit, ...EntryUnit[]]> = {
  glucose: ['mgdl'],
  carbs: ['g'],
  insulin: ['units'],
  activity: ['min'],
  medication: ['mg', 'mcg', 'tablets'],
  a1c: ['percent', 'mmolmol'],
};

export const VALUE_LIMITS_BY_UNIT: Record<EntryUnit, NumberRange & { decimalCount: number }> = {
  mgdl: { min: 20, max: 600, decimalCount: 0 },
  g: { min: 0, max: 300, decimalCount: 2 },
  units: { min: 0.5, max: 100, decimalCount: 2 },
  min: { min: 1, max: 600, decimalCount: 2 },
  mg: { min: 0.01, max: 5000, decimalCount: 2 },
  mcg: { min: 1, max: 5000, decimalCount: 2 },
  tablets: { min: 0.25, max: 20, decimalCount: 2 },
  percent: { min: 3, max: 20, decimalCount: 2 },
  mmolmol: { min: 9, max: 195, decimalCount: 0 },
};

/** Rounds `value` to the stored precision of `unit`. Returns null when the result is outside the limits. */
export function normalizeEntryValue(value: number, unit: EntryUnit): number | null {
  const limits = VALUE_LIMITS_BY_UNIT[unit];
  const roundedValue = roundToDecimals(value, limits.decimalCount);
  return isWithinRange(roundedValue, limits) ? roundedValue : null;
}

export function isActivityKind(text: string | null): text is ActivityKind {
  return ACTIVITY_KINDS.some((kind) => kind === text);
}

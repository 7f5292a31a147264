import { roundToDecimals, type NumberRange } from './numbers';

export const GLUCOSE_UNITS = ['mgdl', 'mmoll'] as const;
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

export const GLUCOSE_BANDS = ['veryLow', 'low', 'inRange', 'high', 'veryHigh'] as const;
export type GlucoseBand = (typeof GLUCOSE_BANDS)[number];

/** Inclusive bounds in mg/dL. */
export interface TargetRange {
  rangeLow: number;
  rangeHigh: number;
}

export const VERY_LOW_THRESHOLD_MGDL = 54;
export const VERY_HIGH_THRESHOLD_MGDL = 250;
export const HIGH_ALERT_THRESHOLD_MGDL = 300;
export const DEFAULT_TARGET_RANGE: TargetRange = { rangeLow: 70, rangeHigh: 180 };
export const GESTATIONAL_TARGET_RANGE: TargetRange = { rangeLow: 63, rangeHigh: 140 };
export const TARGET_RANGE_LIMITS_MGDL: NumberRange = {
  min: VERY_LOW_THRESHOLD_MGDL,
  max: VERY_HIGH_THRESHOLD_MGDL,
};

const MGDL_PER_MMOLL = 18;

/** Returns the whole mg/dL value that is stored, validated and classified. */
export function convertToMgdl(value: number, unit: GlucoseUnit): number {
  return Math.round(unit === 'mmoll' ? value * MGDL_PER_MMOLL : value);
}

/** Returns the value at display precision: whole mg/dL, or mmol/L with one decimal. */
export function convertFromMgdl(valueMgdl: number, unit: GlucoseUnit): number {
  return unit === 'mmoll' ? roundToDecimals(valueMgdl / MGDL_PER_MMOLL, 1) : Math.round(valueMgdl);
}

export function classifyGlucose(valueMgdl: number, { rangeLow, rangeHigh }: TargetRange): GlucoseBand {
  if (valueMgdl < VERY_LOW_THRESHOLD_MGDL) return 'veryLow';
  if (valueMgdl < rangeLow) return 'low';
  if (valueMgdl <= rangeHigh) return 'inRange';
  return valueMgdl <= VERY_HIGH_THRESHOLD_MGDL ? 'high' : 'veryHigh';
}

export function getGlucoseAlertLevel(valueMgdl: number): 'low' | 'high' | null {
  if (valueMgdl < VERY_LOW_THRESHOLD_MGDL) return 'low';
  return valueMgdl > HIGH_ALERT_THRESHOLD_MGDL ? 'high' : null;
}

export function isValidTargetRange({ rangeLow, rangeHigh }: TargetRange): boolean {
  return (
    rangeLow >= TARGET_RANGE_LIMITS_MGDL.min &&
    rangeHigh <= TARGET_RANGE_LIMITS_MGDL.max &&
    rangeLow < rangeHigh
  );
}

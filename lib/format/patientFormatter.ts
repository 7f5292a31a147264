import { convertFromMgdl, type GlucoseUnit, type TargetRange } from '@/domain/glucose';
import { createFormatter, type FormatOptions, type Formatter } from './formatter';

/** The profile fields that determine how a patient's data is displayed. */
export interface DisplayProfile extends TargetRange {
  unit: GlucoseUnit;
  timezone: string;
}

export interface PatientFormatter extends Formatter {
  glucoseUnit: GlucoseUnit;
  targetRange: TargetRange;
  formatGlucose: (valueMgdl: number) => string;
  formatGlucoseWithUnit: (valueMgdl: number) => string;
}

export const GLUCOSE_UNIT_LABELS: Record<GlucoseUnit, string> = { mgdl: 'mg/dL', mmoll: 'mmol/L' };

export function formatGlucoseInUnit(valueMgdl: number, unit: GlucoseUnit, formatter: Formatter): string {
  return formatter.formatFixed(convertFromMgdl(valueMgdl, unit), unit === 'mmoll' ? 1 : 0);
}

export function createPatientFormatter(
  options: FormatOptions,
  { unit, rangeLow, rangeHigh, timezone }: DisplayProfile,
): PatientFormatter {
  const formatter = createFormatter({ ...options, timeZone: timezone });
  const formatGlucose = (valueMgdl: number): string => formatGlucoseInUnit(valueMgdl, unit, formatter);
  return {
    ...formatter,
    glucoseUnit: unit,
    targetRange: { rangeLow, rangeHigh },
    formatGlucose,
    formatGlucoseWithUnit: (valueMgdl) => `${formatGlucose(valueMgdl)} ${GLUCOSE_UNIT_LABELS[unit]}`,
  };
}

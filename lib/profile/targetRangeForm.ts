import {
  convertToMgdl,
  isValidTargetRange,
  TARGET_RANGE_LIMITS_MGDL,
  type GlucoseUnit,
  type TargetRange,
} from '@/domain/glucose';
import { isWithinRange, parseDecimal } from '@/domain/numbers';

/** `text` is null until the user types, so an untouched bound is never converted again. */
interface RangeBoundInput {
  text: string | null;
  valueMgdl: number | null;
}

export interface TargetRangeForm {
  unit: GlucoseUnit;
  rangeLow: RangeBoundInput;
  rangeHigh: RangeBoundInput;
}

export function createTargetRangeForm(
  unit: GlucoseUnit,
  { rangeLow, rangeHigh }: TargetRange,
): TargetRangeForm {
  return {
    unit,
    rangeLow: { text: null, valueMgdl: rangeLow },
    rangeHigh: { text: null, valueMgdl: rangeHigh },
  };
}

export function parseRangeBound(text: string, unit: GlucoseUnit): RangeBoundInput {
  const value = parseDecimal(text);
  const valueMgdl = value === null ? null : convertToMgdl(value, unit);
  return {
    text,
    valueMgdl: valueMgdl !== null && isWithinRange(valueMgdl, TARGET_RANGE_LIMITS_MGDL) ? valueMgdl : null,
  };
}

/** A valid bound keeps its mg/dL value. Invalid text is read again, because it may have been typed in the new unit. */
export function changeFormUnit(form: TargetRangeForm, unit: GlucoseUnit): TargetRangeForm {
  const convertBound = ({ text, valueMgdl }: RangeBoundInput): RangeBoundInput =>
    valueMgdl === null ? parseRangeBound(text ?? '', unit) : { text: null, valueMgdl };
  return { unit, rangeLow: convertBound(form.rangeLow), rangeHigh: convertBound(form.rangeHigh) };
}

/** Returns null while a bound is invalid or the bounds are not in ascending order. */
export function readTargetRangeForm({
  unit,
  rangeLow,
  rangeHigh,
}: TargetRangeForm): (TargetRange & { unit: GlucoseUnit }) | null {
  if (rangeLow.valueMgdl === null || rangeHigh.valueMgdl === null) return null;
  const targetRange = { rangeLow: rangeLow.valueMgdl, rangeHigh: rangeHigh.valueMgdl };
  return isValidTargetRange(targetRange) ? { unit, ...targetRange } : null;
}

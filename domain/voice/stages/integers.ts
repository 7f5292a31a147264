import { hasTag, skipTags, type Token, type TokenReader } from '../tokens';

/** From this value, the first word of "sugar seven forty five carbs" is a complete reading. */
const MIN_TYPICAL_READING_MMOLL = 4;

export interface ParsedNumber {
  value: number;
  /** The offset of the first token after the number. */
  endOffset: number;
}

export function getSingleDigit(token: Token | undefined): number | null {
  if (token?.value === undefined || !hasTag(token, 'digits', 'numberWord', 'spokenZero')) return null;
  return Number.isInteger(token.value) && token.value < 10 ? token.value : null;
}

function roundDownToTens(value: number): number {
  return value - (value % 10);
}

/** Reads digits, one number word, "forty five" or "cuarenta y cinco". */
export function readSimpleNumber(getToken: TokenReader, offset: number): ParsedNumber | null {
  const first = getToken(offset);
  if (first?.value === undefined || !hasTag(first, 'digits', 'numberWord')) return null;

  const isTensWord =
    first.tag === 'numberWord' && first.value >= 20 && first.value <= 90 && first.value % 10 === 0;
  const onesOffset = getToken(offset + 1)?.text === 'y' ? offset + 2 : offset + 1;
  const ones = hasTag(getToken(onesOffset), 'numberWord', 'article')
    ? getToken(onesOffset)?.value
    : undefined;
  return isTensWord && ones && ones < 10
    ? { value: first.value + ones, endOffset: onesOffset + 1 }
    : { value: first.value, endOffset: offset + 1 };
}

/** Reads "two hundred", "hundred" or "doscientos". */
function readRoundHundreds(getToken: TokenReader): ParsedNumber | null {
  const count = readSimpleNumber(getToken, 0) ?? { value: 1, endOffset: 0 };
  const multiplier = getToken(count.endOffset);
  if (multiplier?.tag === 'multiplier' && multiplier.value) {
    return { value: count.value * multiplier.value, endOffset: count.endOffset + 1 };
  }
  return hasTag(getToken(0), 'numberWord') && count.value >= 100 ? count : null;
}

/** True when the number at offset 0 follows words such as "my sugar was". */
export function followsGlucoseCue(getToken: TokenReader): boolean {
  let offset = -1;
  while (hasTag(getToken(offset), 'filler', 'auxiliary', 'article', 'isAt', 'in', 'of')) offset -= 1;
  return getToken(offset)?.entryType === 'glucose' && !hasTag(getToken(offset), 'unit');
}

function readHundreds(getToken: TokenReader): ParsedNumber | null {
  const hundreds = readRoundHundreds(getToken);
  if (!hundreds) return null;
  const hasConjunction = getToken(hundreds.endOffset)?.text === 'and';
  const remainderOffset = hundreds.endOffset + (hasConjunction ? 1 : 0);
  const remainder = readSimpleNumber(getToken, remainderOffset);
  if (!remainder || remainder.value >= 100) return hundreds;
  if (!followsGlucoseCue(getToken) || !hasNonGlucoseSuffix(getToken, remainder.endOffset)) {
    return { value: hundreds.value + remainder.value, endOffset: remainder.endOffset };
  }

  // A second quantity follows the reading: "sugar two hundred and four units", "sugar two hundred twenty four units".
  const isCompound = remainder.endOffset > remainderOffset + 1;
  if (hasConjunction || !isCompound) return hundreds;
  return { value: hundreds.value + roundDownToTens(remainder.value), endOffset: remainderOffset + 1 };
}

/** Reads "one oh five" and "1 4 2". */
function readDigitSequence(getToken: TokenReader): ParsedNumber | null {
  const digits = [0, 1, 2].map((offset) => getSingleDigit(getToken(offset)));
  if (digits.includes(null) || digits[0] === 0) return null;
  const isLastDigitDose = hasTag(getToken(3), 'unit') && getToken(3)?.entryType === 'insulin';
  return isLastDigitDose ? null : { value: Number(digits.join('')), endOffset: 3 };
}

/** True when the number that ends at `offset` is followed by a unit or noun of something other than glucose. */
export function hasNonGlucoseSuffix(getToken: TokenReader, offset: number): boolean {
  const suffix = getToken(skipTags(getToken, offset, 'of'));
  if (suffix?.entryType === 'glucose') return false;
  const isNextLabel =
    !hasTag(getToken(offset), 'of') &&
    hasTag(getToken(offset + 1), 'digits', 'numberWord', 'number', 'quantity');
  if (hasTag(suffix, 'noun')) return suffix?.entryType !== 'activity' && !isNextLabel;
  return hasTag(suffix, 'unit', 'grams', 'timeUnit', 'otherUnit');
}

/** Reads "one twenty" and "1 20" as 120, and "ten thirty" as 1030, which may be a clock time. */
function readImpliedHundreds(getToken: TokenReader): ParsedNumber | null {
  const [first, second] = [getToken(0), getToken(1)];
  const remainder = readSimpleNumber(getToken, 1);
  if (!first?.value || !remainder || first.tag !== second?.tag) return null;

  const hasTwoDigits = /^\d\d$/.test(second.tag === 'digits' ? second.text : String(remainder.value));
  const canBeHour = hasTag(getToken(-1), 'at') || hasTag(getToken(remainder.endOffset), 'clockSuffix');
  if (!hasTwoDigits || !Number.isInteger(first.value) || first.value > (canBeHour ? 12 : 9)) return null;

  const number = { value: first.value * 100 + remainder.value, endOffset: remainder.endOffset };
  if (!hasNonGlucoseSuffix(getToken, number.endOffset)) return number;

  // "sugar one forty four units" is 140 and 4.
  const isCompound = remainder.endOffset > 2;
  if (followsGlucoseCue(getToken) && isCompound && first.value < MIN_TYPICAL_READING_MMOLL) {
    return { value: roundDownToTens(number.value), endOffset: 2 };
  }

  // "two 20 minute walks" and "at nine forty carbs" hold two numbers each, but "one twenty carbs" holds one.
  const next = getToken(number.endOffset);
  const isCarbAmount =
    first.value === 1 && !canBeHour && (hasTag(next, 'grams') || next?.entryType === 'carbs');
  return isCarbAmount ? number : null;
}

/** Reads the part of a number that precedes a spoken decimal point or fraction. */
export function readLeadingNumber(getToken: TokenReader): ParsedNumber | null {
  return (
    readHundreds(getToken) ??
    readDigitSequence(getToken) ??
    readImpliedHundreds(getToken) ??
    readSimpleNumber(getToken, 0)
  );
}

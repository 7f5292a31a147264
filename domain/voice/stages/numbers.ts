import { hasAmbiguousSeparator, parseDecimal } from '../../numbers';
import {
  hasTag,
  rewriteTokens,
  skipTags,
  type Match,
  type SpokenTime,
  type Token,
  type TokenReader,
} from '../tokens';
import { HOUR_MINUTES } from '../vocabulary/definitions';
import {
  followsGlucoseCue,
  getSingleDigit,
  hasNonGlucoseSuffix,
  readLeadingNumber,
  readSimpleNumber,
  type ParsedNumber,
} from './integers';

/** Above this, "and a half" starts the next quantity: "glucosa 120 y media hora de bici". */
const MAX_VALUE_WITH_FRACTION = 40;
const MAX_DIGITS_LENGTH = 9;
const INSULIN_CONCENTRATIONS = ['100', '200', '300', '500'];

function parseDigits(token: Token): Token {
  if (token.tag !== 'digits' || token.text.length > MAX_DIGITS_LENGTH || hasAmbiguousSeparator(token.text)) {
    return token;
  }
  // Recognizers write "one twenty" as "1:20", so a colon does not rule out a value.
  return { ...token, value: parseDecimal(token.text.replace(/:(?=\d\d$)/, '')) ?? undefined };
}

/** Reads "point two", "point seven five" and "coma veinticinco". */
function appendDecimals(getToken: TokenReader, whole: ParsedNumber): ParsedNumber | null {
  const offset = whole.endOffset + 1;
  const [firstDigit, secondDigit] = [getSingleDigit(getToken(offset)), getSingleDigit(getToken(offset + 1))];
  // "seis con cuatro" is 6.4, but "amanecí con seis" is not 0.6.
  const isSpanishPoint =
    whole.endOffset > 0 &&
    getToken(whole.endOffset)?.text === 'con' &&
    firstDigit !== null &&
    !hasNonGlucoseSuffix(getToken, offset + 1) &&
    !hasTag(getToken(offset + 1), 'food', 'unknown');
  if (!Number.isSafeInteger(whole.value) || !(hasTag(getToken(whole.endOffset), 'point') || isSpanishPoint)) {
    return null;
  }

  // In "sugar seven point two four units", the second digit starts the next quantity.
  const startsNextQuantity =
    hasNonGlucoseSuffix(getToken, offset + 2) && (secondDigit !== 5 || followsGlucoseCue(getToken));
  if (firstDigit !== null && secondDigit !== null && !startsNextQuantity) {
    return { value: Number(`${whole.value}.${firstDigit}${secondDigit}`), endOffset: offset + 2 };
  }

  const decimals = readSimpleNumber(getToken, offset);
  if (!decimals || !Number.isSafeInteger(decimals.value)) return null;
  return { value: Number(`${whole.value}.${decimals.value}`), endOffset: decimals.endOffset };
}

/** Reads "and a half", "y cuarto" or "1/2" at `offset`, unless it starts a quantity ("and half an hour"). */
export function readAddedFraction(getToken: TokenReader, offset: number): ParsedNumber | null {
  const hasConjunction = hasTag(getToken(offset), 'and');
  const fractionOffset = hasConjunction ? skipTags(getToken, offset + 1, 'article') : offset;
  const fraction = getToken(fractionOffset);
  if (fraction?.tag !== 'fraction' || !fraction.value) return null;
  if (!hasConjunction && /[a-z]/.test(fraction.text)) return null;
  if (hasTag(getToken(skipTags(getToken, fractionOffset + 1, 'of')), 'article', 'food')) return null;
  return { value: fraction.value, endOffset: fractionOffset + 1 };
}

function appendFraction(getToken: TokenReader, whole: ParsedNumber): ParsedNumber | null {
  const fraction = readAddedFraction(getToken, whole.endOffset);
  if (!fraction || whole.value > MAX_VALUE_WITH_FRACTION) return null;
  return { value: whole.value + fraction.value, endOffset: fraction.endOffset };
}

/** An article or a fraction is a number only before a unit ("a unit", "half an hour") or in "a la una". */
function readImplicitNumber(getToken: TokenReader): ParsedNumber | null {
  const token = getToken(0);
  if (!token || !hasTag(token, 'article', 'fraction')) return null;
  const endOffset = token.tag === 'fraction' ? skipTags(getToken, 1, 'of', 'article') : 1;
  const isSpanishOne =
    token.value === 1 && (hasTag(getToken(-1), 'at') || readAddedFraction(getToken, 1) !== null);
  return isSpanishOne || hasTag(getToken(endOffset), 'unit', 'timeUnit')
    ? { value: token.value ?? 1, endOffset }
    : null;
}

/** Reads "took for units" as 4. Only an insulin unit makes the homophone unambiguous. */
function matchHomophone(getToken: TokenReader): Match | null {
  const value = getToken(0)?.homophoneValue;
  const isBeforeUnit = hasTag(getToken(1), 'unit') && getToken(1)?.text.startsWith('unit');
  return value && isBeforeUnit ? { length: 1, term: { tag: 'numberWord', value } } : null;
}

/** Reads 7, 7.5 ("siete y media"), 730, "7:30" and "7.30" as times of day. */
function getClockReading(value: number, firstWord: string): SpokenTime | undefined {
  const hasWrittenMinutes = /^\d+[:.]\d\d$/.test(firstWord);
  if (!hasWrittenMinutes && value < 24) {
    const isQuarterHour = Number.isInteger(value * 4) && !/[.,]/.test(firstWord);
    return isQuarterHour ? { clockMinute: value * HOUR_MINUTES } : undefined;
  }
  const digits = hasWrittenMinutes ? Number(firstWord.replace(/\D/, '')) : value;
  const [hour, minute] = [Math.floor(digits / 100), digits % 100];
  const isValid =
    Number.isInteger(digits) && (hasWrittenMinutes || hour > 0) && hour < 24 && minute < HOUR_MINUTES;
  return isValid ? { clockMinute: hour * HOUR_MINUTES + minute } : undefined;
}

/** "at twelve thirty five units" is 35 units at 12:00 or 5 units at 12:30. */
function isAmbiguousAfterHour(getToken: TokenReader): boolean {
  const followsHour =
    hasTag(getToken(-2), 'at') && hasTag(getToken(-1), 'number') && (getToken(-1)?.value ?? 0) <= 12;
  const number = readSimpleNumber(getToken, 0);
  return followsHour && number?.endOffset === 2 && number.value < HOUR_MINUTES && hasTag(getToken(2), 'unit');
}

/** "U-500" names an insulin, but the "u" in "6u 100 carbs" is a unit. */
function isConcentration(getToken: TokenReader): boolean {
  return (
    getToken(0)?.text === 'u' &&
    INSULIN_CONCENTRATIONS.includes(getToken(1)?.text ?? '') &&
    !hasTag(getToken(-1), 'number')
  );
}

function matchNumber(getToken: TokenReader): Match | null {
  if (isConcentration(getToken)) return { length: 2, term: { tag: 'noun', entryType: 'insulin' } };
  if (isAmbiguousAfterHour(getToken)) return { length: 2, term: { tag: 'number' } };
  const whole = readLeadingNumber(getToken) ?? readImplicitNumber(getToken);
  const decimal = appendDecimals(getToken, whole ?? { value: 0, endOffset: 0 });
  if (decimal) return { length: decimal.endOffset, term: { tag: 'number', value: decimal.value } };
  if (!whole) return hasTag(getToken(0), 'digits') ? { length: 1, term: { tag: 'number' } } : null;

  const { value, endOffset } = appendFraction(getToken, whole) ?? whole;
  const time = getClockReading(value, getToken(0)?.text ?? '');
  return { length: endOffset, term: { tag: 'number', value, time } };
}

/** Replaces digits and number words with `number` tokens. */
export function mergeNumbers(tokens: Token[]): Token[] {
  const fluentTokens = tokens.filter((token) => token.tag !== 'hesitation');
  return rewriteTokens(rewriteTokens(fluentTokens.map(parseDigits), matchHomophone), matchNumber);
}

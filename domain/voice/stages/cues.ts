import { VALUE_LIMITS_BY_UNIT } from '../../entries';
import type { GlucoseUnit } from '../../glucose';
import {
  containsTag,
  hasTag,
  isNounOf,
  isSeparator,
  rewriteTokens,
  type Match,
  type Token,
  type TokenReader,
} from '../tokens';

const MAX_CUE_DISTANCE = 8;
const MAX_UNKNOWN_WORDS_AFTER_GLUCOSE_NOUN = 3;
const MIN_TYPICAL_READING_MGDL = 40;
/** Below this, "ate 2" and "walked for 2" more likely count servings or miles than grams or minutes. */
export const MIN_UNITLESS_AMOUNT = 10;

/** A number without a unit, and the nearest earlier token that says what is being measured. */
interface CuedNumber {
  cue: Token;
  gap: Token[];
  value: number;
  next: Token | undefined;
}

/** True for a value that is unlikely to be a dose, a count or an hour. */
export function isTypicalReading(value: number, profileUnit: GlucoseUnit): boolean {
  return profileUnit === 'mgdl' ? value >= MIN_TYPICAL_READING_MGDL : !Number.isInteger(value);
}

function findCue(getToken: TokenReader): Pick<CuedNumber, 'cue' | 'gap'> | null {
  const gap: Token[] = [];
  for (let distance = 1; distance <= MAX_CUE_DISTANCE; distance += 1) {
    const token = getToken(-distance);
    if (!token) break;
    // The subject outranks its hint in "ketone level" and "sugar dropped to".
    const subject = getToken(-distance - 1);
    const isGlucoseHint = token.tag === 'hint' && token.entryType === 'glucose';
    if (isGlucoseHint && (hasTag(subject, 'otherSubject') || isNounOf(subject, 'glucose'))) continue;
    // The duration in "sugar 2 hours after lunch was 140" is part of the context.
    if (token.tag === 'quantity' && token.entryType === 'activity' && hasTag(gap[0], 'context')) continue;
    if (token.entryType ?? token.tag === 'otherSubject') return { cue: token, gap };
    gap.unshift(token);
  }
  return null;
}

/** "4 units at 8 and 6 at noon" repeats a structure; "4 units and 6" does not. */
function continuesList({ cue, gap, value, next }: CuedNumber, profileUnit: GlucoseUnit): boolean {
  if (
    gap.length === 0 ||
    containsTag(gap, 'unknown', 'food', 'pastVerb', 'presentVerb') ||
    hasTag(next, 'unknown')
  ) {
    return false;
  }
  if (cue.entryType === 'glucose') {
    return (
      isTypicalReading(value, profileUnit) || (containsTag(gap, 'time', 'context') && profileUnit === 'mmoll')
    );
  }
  if (cue.entryType === 'insulin' && isTypicalReading(value, profileUnit)) return false;
  return hasTag(next, 'time', 'context', 'for', 'at') && gap[0]?.tag === next?.tag;
}

function belongsToNoun({ cue, gap, value, next }: CuedNumber): boolean {
  const unknownCount = gap.filter((token) => hasTag(token, 'unknown', 'food')).length;
  if (gap.some(isSeparator)) {
    const isOutOfRangeDose = cue.entryType === 'insulin' && value > VALUE_LIMITS_BY_UNIT.units.max;
    return (
      !isOutOfRangeDose &&
      ![gap.at(-1), next].some((token) => hasTag(token, 'unknown', 'pastVerb', 'presentVerb'))
    );
  }
  if (unknownCount === 0) return true;
  return (
    cue.entryType === 'glucose' &&
    unknownCount <= MAX_UNKNOWN_WORDS_AFTER_GLUCOSE_NOUN &&
    !hasTag(next, 'unknown')
  );
}

function belongsToHint({ cue, gap, value, next }: CuedNumber, profileUnit: GlucoseUnit): boolean {
  if (cue.entryType !== 'glucose') return gap.length === 0 && !hasTag(next, 'unknown', 'of');
  if (containsTag(gap, 'unknown', 'food')) return false;
  const isBeforePlural = next?.tag === 'unknown' && next.text.endsWith('s');
  if (isTypicalReading(value, profileUnit)) return !isBeforePlural;
  return !hasTag(next, 'unknown') && !containsTag(gap, 'pastVerb', 'presentVerb');
}

function belongsToCue(cuedNumber: CuedNumber, profileUnit: GlucoseUnit): boolean {
  const { cue, gap, value, next } = cuedNumber;
  if (cue.tag === 'quantity') return continuesList(cuedNumber, profileUnit);
  if (cue.tag === 'hint') return belongsToHint(cuedNumber, profileUnit);
  const isAmount = value >= MIN_UNITLESS_AMOUNT && !hasTag(next, 'unknown', 'of');
  if (cue.entryType === 'activity') return isAmount && hasTag(gap.at(-1), 'for');
  if (cue.entryType === 'carbs' && cue.tag === 'verb') return isAmount && gap.length === 0;
  return belongsToNoun(cuedNumber);
}

function matchCuedNumber(getToken: TokenReader, profileUnit: GlucoseUnit): Match | null {
  const [token, next] = [getToken(0), getToken(1)];
  if (token?.tag !== 'number') return null;
  // Adjacent numbers ("sugar five six") are one misheard value, and "over 300" is not a value.
  if (hasTag(next, 'number')) return { length: 2, term: { tag: 'otherQuantity' } };
  const found = findCue(getToken);
  if (token.value === undefined || hasTag(getToken(-1), 'comparator') || found?.cue.tag === 'otherSubject') {
    return { length: 1, term: { tag: 'otherQuantity' } };
  }

  if (!found) return null;
  // In "took six uh eight units", the second number replaces the first.
  const isRestated =
    found.cue.tag !== 'quantity' && next?.tag === 'quantity' && next.entryType === found.cue.entryType;
  if (isRestated) return { length: 1, term: { tag: 'otherQuantity' } };

  const repeatsQuantity = token.isAddition && found.cue.tag === 'quantity' && !hasTag(next, 'unknown');
  if (!repeatsQuantity && !belongsToCue({ ...found, value: token.value, next }, profileUnit)) return null;
  const attributes = found.cue.tag === 'quantity' ? found.cue.attributes : undefined;
  return { length: 1, term: { ...token, tag: 'quantity', entryType: found.cue.entryType, attributes } };
}

/** Types each remaining number by the words before it: "sugar was 120", "bolused 4.5". */
export function applyCues(tokens: Token[], profileUnit: GlucoseUnit): Token[] {
  return rewriteTokens(tokens, (getToken) => matchCuedNumber(getToken, profileUnit));
}

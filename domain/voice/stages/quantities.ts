import {
  hasTag,
  isNounOf,
  mergeAttributes,
  rewriteTokens,
  skipTags,
  type Match,
  type Token,
  type TokenReader,
} from '../tokens';
import type { VoiceEntryType } from '../types';
import { readAddedFraction } from './numbers';

/** From this amount, "rice, 200 grams" is more likely the food's weight than its carbs. */
const MIN_FOOD_WEIGHT_GRAMS = 100;

/** Matches the number at offset 0 and the `length - 1` tokens after it. */
function createQuantity(
  getToken: TokenReader,
  length: number,
  entryType: VoiceEntryType | undefined,
  addedValue = 0,
): Match {
  const count = getToken(0)?.value;
  const attributes = mergeAttributes(Array.from({ length }, (_, offset) => getToken(offset)));
  const value = count === undefined ? undefined : count + addedValue;
  return { length, term: { tag: 'quantity', entryType, value, attributes } };
}

function createOtherQuantity(length: number): Match {
  return { length, term: { tag: 'otherQuantity' } };
}

/** True when `token` names the number after it, as "glucose" does in "glucose 120". */
function isLabel(token: Token | undefined): boolean {
  if (hasTag(token, 'quantity') || token?.entryType === 'activity') return false;
  return hasTag(token, 'noun', 'otherSubject', 'context') || token?.entryType === 'glucose';
}

/** True when the noun at `offset` names the next number, as "carbs" does in "glucose 120 carbs 45". */
function isNextLabel(getToken: TokenReader, offset: number): boolean {
  const previous = getToken(-1);
  if (!isLabel(previous) || hasTag(getToken(offset - 1), 'of')) return false;
  if (isNounOf(previous, 'glucose') && getToken(offset)?.entryType !== 'carbs') return true;
  const nextUnit = getToken(offset + 2);
  const hasOtherUnit = hasTag(nextUnit, 'unit') && nextUnit?.entryType !== getToken(offset)?.entryType;
  return hasTag(getToken(offset + 1), 'number') && !hasOtherUnit;
}

function matchUnit(getToken: TokenReader): Match {
  const entryType = getToken(1)?.entryType;
  const addedFraction = readAddedFraction(getToken, 2);
  const fraction =
    addedFraction && !hasTag(getToken(addedFraction.endOffset), 'unit', 'timeUnit', 'otherUnit', 'unknown')
      ? addedFraction
      : null;
  const endOffset = fraction?.endOffset ?? 2;
  const nounOffset = skipTags(getToken, endOffset, 'of');
  const noun = getToken(nounOffset);
  const isOtherMeasurement = hasTag(getToken(-1), 'otherSubject') && entryType === 'glucose';
  if (isOtherMeasurement || (nounOffset > endOffset && hasTag(noun, 'otherSubject', 'food'))) {
    return createOtherQuantity(endOffset);
  }

  const hasOwnNoun =
    hasTag(noun, 'noun') && noun?.entryType === entryType && !isNextLabel(getToken, nounOffset);
  return createQuantity(getToken, hasOwnNoun ? nounOffset + 1 : endOffset, entryType, fraction?.value);
}

/** No table lists every food, so an unknown word counts unless its suffix marks a verb or an adverb. */
function canBeFood(token: Token | undefined): boolean {
  return token?.tag === 'food' || (token?.tag === 'unknown' && !/(ing|ly|mente)$/.test(token.text));
}

function matchGrams(getToken: TokenReader): Match {
  const nounOffset = skipTags(getToken, 2, 'of');
  const noun = isNextLabel(getToken, nounOffset) ? undefined : getToken(nounOffset);
  const previous = getToken(hasTag(getToken(-1), 'comma', 'at', 'of') ? -2 : -1);
  if (isNounOf(noun, 'carbs')) return createQuantity(getToken, nounOffset + 1, 'carbs');
  // "15 grams of fast carbs"
  const hasAdjective = hasTag(noun, 'unknown') && isNounOf(getToken(nounOffset + 1), 'carbs');
  if (hasAdjective && !hasTag(getToken(nounOffset + 2), 'number')) {
    return createQuantity(getToken, nounOffset + 2, 'carbs');
  }
  if (hasTag(noun, 'otherSubject')) return createOtherQuantity(nounOffset + 1);
  if (hasTag(getToken(-1), 'otherSubject')) return createOtherQuantity(2);
  if (isNounOf(previous, 'carbs')) return createQuantity(getToken, 2, 'carbs');

  const isLargeAmount = (getToken(0)?.value ?? 0) >= MIN_FOOD_WEIGHT_GRAMS;
  const isFoodWeight = nounOffset > 2 || canBeFood(noun) || (isLargeAmount && canBeFood(previous));
  // A food's weight reports a meal like "ate" does, without giving its carbs.
  if (!isFoodWeight) return createQuantity(getToken, 2, 'carbs');
  return { length: nounOffset > 2 ? nounOffset + 1 : 2, term: { tag: 'verb', entryType: 'carbs' } };
}

function matchNoun(getToken: TokenReader): Match | null {
  const nounOffset = skipTags(getToken, 1, 'of');
  const noun = getToken(nounOffset);
  if (isNextLabel(getToken, nounOffset)) return null;
  if (hasTag(noun, 'otherSubject')) return createOtherQuantity(nounOffset + 1);
  if (hasTag(noun, 'food')) return createOtherQuantity(1);
  if (noun?.tag !== 'noun' || noun.entryType === 'activity') return null;
  // In "bolused 4 sugar 180", the reading follows its noun.
  const startsReading = isNounOf(getToken(1), 'glucose') && hasTag(getToken(2), 'number', 'isAt');
  if (startsReading && getToken(-1)) return null;
  return createQuantity(getToken, nounOffset + 1, noun.entryType);
}

function matchQuantity(getToken: TokenReader): Match | null {
  if (!hasTag(getToken(0), 'number')) return null;
  switch (getToken(1)?.tag) {
    case 'unit':
      return matchUnit(getToken);
    case 'grams':
      return matchGrams(getToken);
    case 'timeUnit':
      return createQuantity(getToken, 2, 'activity');
    case 'milligrams':
      return getToken(-1)?.entryType === 'glucose'
        ? {
            length: 2,
            term: { ...createQuantity(getToken, 2, 'glucose').term, attributes: { unit: 'mgdl' } },
          }
        : createOtherQuantity(2);
    case 'otherUnit':
      // The sugar in "2 spoons of sugar" is a food.
      return hasTag(getToken(2), 'of') && getToken(3)?.entryType === 'glucose'
        ? { length: 4, term: { tag: 'food' } }
        : createOtherQuantity(2);
    default:
      return matchNoun(getToken);
  }
}

/** Types each number by the unit or noun that follows it. */
export function mergeQuantities(tokens: Token[]): Token[] {
  return rewriteTokens(tokens, matchQuantity);
}

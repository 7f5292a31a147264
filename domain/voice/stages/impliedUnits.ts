import { hasTag, isSeparator, rewriteTokens, type Match, type Token, type TokenReader } from '../tokens';
import type { VoiceEntryType } from '../types';
import { MIN_UNITLESS_AMOUNT } from './cues';

const COVERAGE_VERBS = ['covered', 'cubri'];
const CONTRAST_WORDS = ['not', 'no'];

function isQuantityOf(token: Token | undefined, entryType: VoiceEntryType): boolean {
  return token?.tag === 'quantity' && token.entryType === entryType;
}

/** Returns the value of the number at `offset`, if that number ends its clause. */
function readFinalNumber(getToken: TokenReader, offset: number): number | undefined {
  const [token, next] = [getToken(offset), getToken(offset + 1)];
  return token?.tag === 'number' && (!next || isSeparator(next)) ? token.value : undefined;
}

/** "covered 60 grams with 6" */
function matchCoveringDose(getToken: TokenReader): Match | null {
  const value = readFinalNumber(getToken, 0);
  const isDose =
    COVERAGE_VERBS.includes(getToken(-3)?.text ?? '') &&
    isQuantityOf(getToken(-2), 'carbs') &&
    hasTag(getToken(-1), 'for');
  return value && isDose ? { length: 1, term: { tag: 'quantity', entryType: 'insulin', value } } : null;
}

/** "walked 20 minutes and ran 10" */
function matchSecondDuration(getToken: TokenReader): Match | null {
  const value = readFinalNumber(getToken, 0) ?? 0;
  const isDuration =
    isQuantityOf(getToken(-3), 'activity') &&
    isSeparator(getToken(-2)) &&
    getToken(-1)?.entryType === 'activity';
  return isDuration && value >= MIN_UNITLESS_AMOUNT
    ? { length: 1, term: { tag: 'quantity', entryType: 'activity', value } }
    : null;
}

/** "not 6 units, 8". In "7 units not 6 units, 120", the negation belongs to the quantity before it. */
function matchContrast(getToken: TokenReader): Match | null {
  const [negated, value] = [getToken(1), readFinalNumber(getToken, 3)];
  const isContrast =
    CONTRAST_WORDS.includes(getToken(0)?.text ?? '') && hasTag(getToken(2), 'comma', 'sentenceEnd');
  if (!isContrast || negated?.tag !== 'quantity' || !negated.entryType || !value) return null;
  const previous = getToken(isSeparator(getToken(-1)) ? -2 : -1);
  return isQuantityOf(previous, negated.entryType) ? null : { length: 4, term: { ...negated, value } };
}

/** Types a number whose unit follows from the quantity before it. */
export function applyImpliedUnits(tokens: Token[]): Token[] {
  return rewriteTokens(
    tokens,
    (getToken) => matchCoveringDose(getToken) ?? matchSecondDuration(getToken) ?? matchContrast(getToken),
  );
}

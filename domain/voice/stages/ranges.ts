import { hasTag, rewriteTokens, type Match, type Token, type TokenReader } from '../tokens';
import { hasNonGlucoseSuffix } from './integers';

const BLOOD_PRESSURE_SEPARATORS = ['over', 'sobre'];

function matchRange(getToken: TokenReader): Match | null {
  if (!hasTag(getToken(0), 'number') || !hasTag(getToken(2), 'number')) return null;
  if (BLOOD_PRESSURE_SEPARATORS.includes(getToken(1)?.text ?? '') && !hasNonGlucoseSuffix(getToken, 3)) {
    return { length: 3, term: { tag: 'otherQuantity' } };
  }

  const hasComparator = hasTag(getToken(-1), 'comparator');
  // "from 180 to 120" is a change, and "at ten to eight" is a time.
  const isChangeOrTime = hasTag(getToken(-1), 'comparator', 'at') && !hasNonGlucoseSuffix(getToken, 3);
  const isRange =
    hasTag(getToken(1), 'or') ||
    (hasTag(getToken(1), 'to') && !isChangeOrTime) ||
    (hasTag(getToken(1), 'and') && hasComparator && (getToken(0)?.value ?? 0) < (getToken(2)?.value ?? 0));
  return isRange ? { length: 3, term: { tag: 'number' } } : null;
}

/** Replaces "5 or 6", "30 to 40" and "between 40 and 50" with one number that has no value. */
export function mergeRanges(tokens: Token[]): Token[] {
  return rewriteTokens(tokens, matchRange);
}

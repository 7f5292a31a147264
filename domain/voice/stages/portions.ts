import { hasTag, type Token } from '../tokens';

/** True for "each" and for the fraction in "ate half of it", but not for the one in "ate half a bagel". */
function isPortionMarker(token: Token, previous: Token | undefined, next: Token | undefined): boolean {
  if (token.tag !== 'fraction') return token.tag === 'portion';
  return hasTag(previous, 'verb', 'pastVerb') && !hasTag(next, 'food', 'unknown', 'otherUnit', 'noun');
}

/**
 * Clears the value in "10 minutes each way" and "90 carbs but I only ate half", so that the app asks for the
 * total. A marker refers to the quantity directly before it, or else to the latest carbs.
 */
export function clearPortionAmounts(tokens: Token[]): Token[] {
  const portionAmounts = new Set<Token | undefined>();
  let latestCarbs: Token | undefined;
  for (const [index, token] of tokens.entries()) {
    const previous = tokens[index - 1];
    if (token.tag === 'quantity' && token.entryType === 'carbs') latestCarbs = token;
    if (isPortionMarker(token, previous, tokens[index + 1])) {
      portionAmounts.add(hasTag(previous, 'quantity') ? previous : latestCarbs);
    }
  }
  return tokens.map((token) => (portionAmounts.has(token) ? { ...token, value: undefined } : token));
}

import { hasTag, rewriteTokens, type Match, type Token, type TokenReader } from '../tokens';

/** Recognizers often omit the question mark of "is 6 units enough". */
function matchQuestionOpening(getToken: TokenReader): Match | null {
  const previous = getToken(-1);
  const isSentenceStart = !previous || hasTag(previous, 'sentenceEnd', 'questionMark');
  // Elsewhere "am" is a meridiem: "at 7 am I was 102".
  const isAuxiliary = hasTag(getToken(0), 'auxiliary') || getToken(0)?.text === 'am';
  return isSentenceStart && isAuxiliary ? { length: 1, term: { tag: 'hypothetical' } } : null;
}

function matchAddition(getToken: TokenReader): Match | null {
  const token = getToken(0);
  const isAddition = hasTag(getToken(-1), 'addition') || hasTag(getToken(1), 'addition');
  return token?.tag === 'number' && isAddition ? { length: 1, term: { ...token, isAddition } } : null;
}

/** Runs after `mergeNumbers`, because a filler separates two numbers: "at 7 it was 95" does not hold 795. */
export function removeFillers(tokens: Token[]): Token[] {
  return rewriteTokens(
    tokens,
    (getToken) => matchQuestionOpening(getToken) ?? matchAddition(getToken),
  ).filter((token) => !hasTag(token, 'filler', 'auxiliary', 'article', 'spokenZero', 'addition'));
}

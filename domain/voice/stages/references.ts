import { hasTag, rewriteTokens, skipTags, type Match, type Token, type TokenReader } from '../tokens';

function matchReference(getToken: TokenReader): Match | null {
  const [preposition, subject] = [getToken(0), getToken(1)];
  const isMeal = hasTag(subject, 'meal') || (hasTag(subject, 'verb') && subject?.entryType === 'carbs');
  if (hasTag(preposition, 'before', 'after') && isMeal) {
    const glucoseContext = hasTag(preposition, 'before') ? 'before_meal' : 'after_meal';
    return { length: 2, term: { tag: 'context', attributes: { glucoseContext } } };
  }

  const isAbsent =
    (hasTag(preposition, 'without') || preposition?.text === 'no') && hasTag(subject, 'noun', 'meal', 'food');
  const next = getToken(skipTags(getToken, 2, 'for', 'of'));
  const hasOwnQuantity = hasTag(next, 'quantity') && next?.entryType === subject?.entryType;
  const isEarlierEvent =
    hasTag(preposition, 'before', 'after', 'during') &&
    hasTag(subject, 'noun') &&
    subject?.entryType !== 'glucose';
  const isRestated = subject?.entryType === 'glucose' && hasTag(next, 'number');
  return (isAbsent || isEarlierEvent) && !hasOwnQuantity && !isRestated
    ? { length: 2, term: { tag: 'context' } }
    : null;
}

/** "forgot to bolus for 35 carbs" negates the dose and not the carbs. */
function matchMissedDose(getToken: TokenReader): Match | null {
  const doseOffset = skipTags(getToken, 1, 'to', 'presentVerb');
  const isMissedDose =
    hasTag(getToken(0), 'negation') &&
    getToken(doseOffset)?.entryType === 'insulin' &&
    hasTag(getToken(doseOffset + 1), 'for') &&
    getToken(doseOffset + 2)?.entryType === 'carbs';
  return isMissedDose ? { length: doseOffset + 1, term: { tag: 'context' } } : null;
}

/** "my sugar is running high" reports no run. */
function matchGlucoseTrend(getToken: TokenReader): Match | null {
  const subject = getToken(0);
  if (subject?.tag !== 'noun' || subject.entryType !== 'glucose') return null;
  return getToken(1)?.attributes?.activityKind === 'run' ? { length: 2, term: subject } : null;
}

/** Replaces mentions that report nothing ("before lunch", "after my run", "no insulin") with `context` tokens. */
export function mergeReferences(tokens: Token[]): Token[] {
  return rewriteTokens(
    tokens,
    (getToken) => matchMissedDose(getToken) ?? matchGlucoseTrend(getToken) ?? matchReference(getToken),
  );
}

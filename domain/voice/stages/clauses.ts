import { containsTag, hasTag, isSeparator, type Token } from '../tokens';
import { canCombineTimes } from './clockTimes';

/** The tokens of one statement, ending with its separators, if it has any. */
export type Clause = Token[];

function hasValue(clause: Clause): boolean {
  return containsTag(clause, 'quantity', 'number');
}

/** "took" and "me puse" suggest a dose, and are past verbs whatever their object is. */
export function isDoseHint(token: Token): boolean {
  return token.tag === 'hint' && token.entryType === 'insulin';
}

function hasPastVerb(clause: Clause): boolean {
  return containsTag(clause, 'verb', 'pastVerb') || clause.some(isDoseHint);
}

/** Recognizers often omit punctuation, so a second verb, value or time also starts a clause. */
function startsClause(clause: Clause, token: Token, next: Token | undefined): boolean {
  const previous = clause.at(-1);
  if (isSeparator(token)) return false;
  if (isSeparator(previous) || hasTag(previous, 'retraction')) return true;

  const hasObject = hasValue(clause) || containsTag(clause, 'noun', 'verb', 'food', 'otherQuantity');
  const namesNextValue = next?.tag === 'quantity' && next.entryType === token.entryType;
  switch (token.tag) {
    case 'negation':
    case 'nonEntry':
    case 'hypothetical':
      return hasValue(clause) || (hasObject && hasPastVerb(clause));
    case 'verb':
    case 'pastVerb':
    case 'presentVerb':
    case 'hint':
      // "down to" introduces no reading in "walked down to the store".
      if (token.entryType === 'glucose' && next?.entryType !== 'glucose') return hasValue(clause);
      return (
        hasValue(clause) || containsTag(clause, 'meal') || (hasObject && previous?.entryType !== 'glucose')
      );
    case 'noun':
      if (!namesNextValue || hasTag(previous, 'for')) return false;
      return (
        hasValue(clause) ||
        (token.entryType === 'glucose' && (hasObject || hasTag(previous, 'unknown', 'meal', 'presentVerb')))
      );
    case 'quantity':
      return (
        containsTag(clause, 'quantity') && (!hasTag(previous, 'for', 'in') || hasTag(next, 'nonEntrySuffix'))
      );
    case 'time':
      return (
        hasValue(clause) &&
        clause.some((earlier) => earlier.tag === 'time' && !canCombineTimes(earlier.time, token.time))
      );
    default:
      return false;
  }
}

function isModifierOnly(clause: Clause): boolean {
  return clause.every(
    (token) => isSeparator(token) || hasTag(token, 'time', 'context', 'later', 'nonPast', 'retraction'),
  );
}

/** Joins "at 8," to the clause after it, and ", an hour ago" or ", scratch that" to the clause before it. */
function attachModifiers(clauses: Clause[]): Clause[] {
  const output: Clause[] = [];
  let leadingTokens: Token[] = [];
  for (const [index, clause] of clauses.entries()) {
    const previous = output.at(-1);
    const isLeading =
      hasTag(clause.at(-1), 'comma') && index < clauses.length - 1 && !containsTag(clause, 'retraction');
    if (!isModifierOnly(clause)) {
      output.push([...leadingTokens, ...clause]);
      leadingTokens = [];
    } else if (previous && !isLeading) previous.push(...clause);
    else leadingTokens.push(...clause);
  }
  return output;
}

export function splitClauses(tokens: Token[]): Clause[] {
  const clauses: Clause[] = [];
  for (const [index, token] of tokens.entries()) {
    const clause = clauses.at(-1);
    if (!clause || startsClause(clause, token, tokens[index + 1])) clauses.push([token]);
    else clause.push(token);
  }
  return attachModifiers(clauses);
}

type Modality = 'factual' | 'negated' | 'hypothetical';

/** True when the clause's own words show that it happened. A reading cannot be planned. */
export function isAssertion(clause: Clause): boolean {
  return (
    hasPastVerb(clause) ||
    clause.some(
      (token) =>
        token.tag === 'command' ||
        (token.tag === 'quantity' && token.entryType === 'glucose') ||
        token.time?.minutesAgo !== undefined,
    )
  );
}

/** Returns null when the clause's own words do not decide it. */
function getOwnModality(clause: Clause): Modality | null {
  const isQuestion = containsTag(clause, 'questionMark') && !containsTag(clause, 'command');
  if (isQuestion || containsTag(clause, 'hypothetical')) return 'hypothetical';
  if (containsTag(clause, 'negation', 'nonEntry', 'nonEntrySuffix', 'retraction')) return 'negated';
  if (isAssertion(clause)) return 'factual';
  const hasDelay = clause.some(
    (token, index) =>
      token.tag === 'quantity' &&
      token.entryType === 'activity' &&
      hasTag(clause[index - 1], 'in') &&
      !containsTag(clause, 'otherQuantity'),
  );
  return hasDelay || containsTag(clause, 'nonPast', 'later') ? 'hypothetical' : null;
}

/** A plan extends to the end of its sentence. A negation extends to the next separator. */
function inheritModality(previousModality: Modality, previousToken: Token | undefined): Modality {
  if (hasTag(previousToken, 'sentenceEnd', 'questionMark', 'retraction')) return 'factual';
  return previousModality === 'negated' && isSeparator(previousToken) ? 'factual' : previousModality;
}

/** Removes negations, plans and questions. */
export function selectFactualClauses(clauses: Clause[]): Clause[] {
  let modality: Modality = 'factual';
  return clauses.filter((clause, index) => {
    modality = getOwnModality(clause) ?? inheritModality(modality, clauses[index - 1]?.at(-1));
    return modality === 'factual';
  });
}

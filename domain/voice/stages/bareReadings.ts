import type { GlucoseUnit } from '../../glucose';
import { containsTag, hasTag, type Token } from '../tokens';
import type { Clause } from './clauses';
import { isTypicalReading } from './cues';

function isOtherTopic(token: Token): boolean {
  return hasTag(token, 'food', 'meal') || (token.entryType ?? 'glucose') !== 'glucose';
}

function isAloneInClause(number: Token, clause: Clause): boolean {
  const previous = clause[clause.indexOf(number) - 1];
  return (
    !hasTag(previous, 'for', 'of', 'verb', 'noun') &&
    !containsTag(clause, 'unknown', 'food', 'otherSubject', 'pastVerb', 'presentVerb')
  );
}

/** In "had a sandwich, about 45", the number is as likely to be the missing carbs. */
function mayCompleteOtherTopic(number: Token, clause: Clause, allTokens: Token[]): boolean {
  const topic = allTokens
    .slice(0, allTokens.indexOf(number))
    .filter((token) => token.entryType === 'glucose' || isOtherTopic(token))
    .at(-1);
  return (
    topic !== undefined &&
    isOtherTopic(topic) &&
    topic.tag !== 'quantity' &&
    !containsTag(clause, 'time', 'context')
  );
}

/** Types a number that nothing else explains as a reading: "142", "7.2 before lunch". */
export function markBareReadings(clauses: Clause[], profileUnit: GlucoseUnit): Clause[] {
  const allTokens = clauses.flat();
  const isOnlyTopic = !allTokens.some((token) => token.tag === 'unknown' || isOtherTopic(token));
  const isReading = (token: Token, clause: Clause): boolean =>
    token.tag === 'number' &&
    (isOnlyTopic || isTypicalReading(token.value ?? 0, profileUnit)) &&
    isAloneInClause(token, clause) &&
    !mayCompleteOtherTopic(token, clause, allTokens);
  return clauses.map((clause) =>
    clause.map((token) =>
      isReading(token, clause) ? { ...token, tag: 'quantity', entryType: 'glucose' } : token,
    ),
  );
}

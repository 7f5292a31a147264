import { hasTag, isSeparator, skipTags, type Token } from '../tokens';

/** Words that make a statement the speaker's own: "my wife gave me 6 units", "she says it was 60 carbs". */
const SPEAKER_PATTERN = /\b(i|im|ive|me|my|mine|we|us|says|said|counted|yo|mi|mis|nos|dice|dijo)\b/;
const CONTENT_VERBS = ['has', 'contains', 'tiene', 'contiene'];

function splitAfterSeparators(tokens: Token[]): Token[][] {
  const segments: Token[][] = [[]];
  for (const token of tokens) {
    segments.at(-1)?.push(token);
    if (isSeparator(token)) segments.push([]);
  }
  return segments;
}

/** "a can of coke has 39 grams of carbs" */
function isGeneralFact(segment: Token[]): boolean {
  return hasTag(segment[0], 'article') && segment.some((token) => CONTENT_VERBS.includes(token.text));
}

/** Returns null when `segment` names no subject, as "took 5 units" does. */
function findSubject(segment: Token[]): 'speaker' | 'otherPerson' | null {
  const subjectIndex = skipTags((index) => segment[index], 0, 'filler', 'time');
  const startsWithOtherPerson = hasTag(segment[subjectIndex], 'otherPerson');
  const predicate = startsWithOtherPerson ? segment.slice(subjectIndex + 1) : segment;
  if (predicate.some((token) => SPEAKER_PATTERN.test(token.text))) return 'speaker';
  // "my wife made pasta" reports nothing about her.
  const isReport = predicate.some((token) => token.entryType ?? hasTag(token, 'number', 'pastVerb'));
  return startsWithOtherPerson && isReport ? 'otherPerson' : null;
}

/**
 * Removes general facts and statements about other people. A subject extends to the next subject or to the end of
 * its sentence: "my son ate 50 carbs and took 5 units". Runs before `removeFillers`, which drops "I" and "my".
 */
export function removeThirdPersonStatements(tokens: Token[]): Token[] {
  const output: Token[] = [];
  let subject = 'speaker';
  for (const segment of splitAfterSeparators(tokens)) {
    subject = findSubject(segment) ?? subject;
    if (subject === 'speaker' && !isGeneralFact(segment)) output.push(...segment);
    if (hasTag(segment.at(-1), 'sentenceEnd', 'questionMark')) subject = 'speaker';
  }
  return output;
}

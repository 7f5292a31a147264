import type { NumberRange } from '../numbers';
import type { TextSpan, VoiceDraft, VoiceEntryType } from './types';

type NumberTag = 'digits' | 'numberWord' | 'multiplier' | 'fraction' | 'point' | 'article' | 'spokenZero';
type UnitTag = 'unit' | 'grams' | 'milligrams' | 'timeUnit' | 'otherUnit';
type TimeTag = 'time' | 'clockSuffix' | 'agoPrefix' | 'agoSuffix' | 'later' | 'past' | 'minus';
type PrepositionTag = 'at' | 'isAt' | 'of' | 'for' | 'in' | 'to' | 'before' | 'after' | 'during' | 'without';
type SeparatorTag = 'and' | 'or' | 'comma' | 'sentenceEnd' | 'questionMark';

export type Tag =
  | NumberTag
  | UnitTag
  | TimeTag
  | PrepositionTag
  | SeparatorTag
  | 'number' // A complete number whose entry type is not known.
  | 'quantity' // A number with an entry type.
  | 'otherQuantity' // A number that is not an entry: "5 km".
  | 'noun' // Names an entry type, before or after its number: "insulin".
  | 'verb' // Reports an entry even without a number: "injected".
  | 'hint' // Suggests the type of the next number, and reports nothing alone: "I'm at".
  | 'pastVerb'
  | 'presentVerb'
  | 'auxiliary' // Opens a question at the start of a sentence: "is".
  | 'command' // Asks the app to log something, possibly as a question.
  | 'food'
  | 'meal'
  | 'context'
  | 'otherSubject' // A measurement that is not an entry: "weight".
  | 'otherPerson' // Someone who is not the speaker: "son".
  | 'portion' // Shows that an amount is not the total: "per serving".
  | 'comparator' // Makes the next number a bound or a difference: "over".
  | 'addition' // Repeats the previous entry type: "2 more".
  | 'negation'
  | 'hypothetical' // Opens a plan, a condition or a question.
  | 'nonPast' // Marks a plan or a habit, unless the clause has a past verb: "tomorrow".
  | 'nonEntry' // Opens a clause about supplies or settings: "refill".
  | 'nonEntrySuffix' // Marks such a clause after its number: "30 units left".
  | 'correction'
  | 'retraction'
  | 'hesitation'
  | 'filler'
  | 'unknown';

/** Minutes since midnight. A night extends past 1440, into the next date. */
export interface DayPart extends NumberRange {
  defaultMinute: number;
}

export interface SpokenTime {
  minutesAgo?: number;
  minutesAfterPrevious?: number;
  daysAgo?: number;
  weekday?: number;
  /** As spoken, so 7:30 is 450 in the morning and in the evening. */
  clockMinute?: number;
  meridiem?: 'am' | 'pm';
  dayPart?: DayPart;
}

export type DraftAttributes = Partial<
  Pick<VoiceDraft, 'unit' | 'insulinName' | 'rxcui' | 'activityKind' | 'glucoseContext'>
>;

/** The meaning of a word or phrase. */
export interface Term {
  tag: Tag;
  entryType?: VoiceEntryType;
  /** Absent on a number that is uncertain, such as "5 or 6". Minutes for a `timeUnit`. */
  value?: number;
  /** The number that a speech recognizer may have written as this word: 4 for "for". */
  homophoneValue?: number;
  /** Set on the number in "another 15" and "2 more". */
  isAddition?: boolean;
  attributes?: DraftAttributes;
  /** On a number, its reading as a clock time, if it has one. */
  time?: SpokenTime;
}

export interface Token extends Term, TextSpan {
  /** Lower case, without accents and apostrophes. */
  text: string;
}

/** Replaces `length` tokens with one token that means `term`. */
export interface Match {
  length: number;
  term: Term;
}

/** Returns the token at `offset` from the current index. Negative offsets return rewritten tokens. */
export type TokenReader = (offset: number) => Token | undefined;

export function hasTag(token: Term | undefined, ...tags: Tag[]): boolean {
  return token !== undefined && tags.includes(token.tag);
}

export function containsTag(tokens: Token[], ...tags: Tag[]): boolean {
  return tokens.some((token) => hasTag(token, ...tags));
}

export function isNounOf(token: Token | undefined, entryType: VoiceEntryType): boolean {
  return token?.tag === 'noun' && token.entryType === entryType;
}

export function isSeparator(token: Token | undefined): boolean {
  return hasTag(token, 'and', 'comma', 'sentenceEnd', 'questionMark');
}

/** Returns the first offset from `startOffset` whose token has none of `tags`. */
export function skipTags(getToken: TokenReader, startOffset: number, ...tags: Tag[]): number {
  let offset = startOffset;
  while (hasTag(getToken(offset), ...tags)) offset += 1;
  return offset;
}

/** Later tokens override earlier ones. */
export function mergeAttributes(tokens: (Token | undefined)[]): DraftAttributes {
  return tokens.reduce<DraftAttributes>((merged, token) => ({ ...merged, ...token?.attributes }), {});
}

/** Applies `matchRule` at each index from left to right. */
export function rewriteTokens(tokens: Token[], matchRule: (getToken: TokenReader) => Match | null): Token[] {
  const output: Token[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const match = matchRule((offset) => (offset < 0 ? output.at(offset) : tokens[index + offset]));
    if (!match) {
      output.push(token);
      continue;
    }
    nextIndex = index + match.length;
    const matchedTokens = tokens.slice(index, nextIndex);
    const text = matchedTokens.map((matchedToken) => matchedToken.text).join(' ');
    output.push({ ...match.term, text, start: token.start, end: (matchedTokens.at(-1) ?? token).end });
  }
  return output;
}

import type { GlucoseUnit } from '../../glucose';
import {
  containsTag,
  hasTag,
  mergeAttributes,
  type DraftAttributes,
  type SpokenTime,
  type Token,
} from '../tokens';
import { VOICE_ENTRY_TYPES, type TextSpan, type VoiceEntryType } from '../types';
import { isAssertion, type Clause } from './clauses';
import { isTypicalReading } from './cues';

/** One clause's report of an entry. Several mentions can describe the same entry. */
export interface Mention {
  type: VoiceEntryType;
  value: number | null;
  attributes: DraftAttributes;
  time: SpokenTime | null;
  isAssertion: boolean;
  span: TextSpan;
}

function hasAnyVerb(clause: Clause): boolean {
  return containsTag(clause, 'verb', 'hint', 'pastVerb', 'presentVerb', 'command');
}

function findCue(clause: Clause, type: VoiceEntryType): Token | undefined {
  return clause.find((token) => token.entryType === type && hasTag(token, 'noun', 'verb'));
}

/** A duration is an activity only next to one: "walked the dog, about 30 minutes", not "waited 30 minutes". */
function hasActivityCue(clause: Clause, previousClause: Clause): boolean {
  if (findCue(clause, 'activity')) return true;
  const isDurationOnly = !containsTag(clause, 'unknown', 'otherSubject', 'verb', 'noun', 'before', 'after');
  const isMealOffset = hasTag(clause.at(-1), 'context') && !containsTag(previousClause, 'context');
  return isDurationOnly && !isMealOffset && findCue(previousClause, 'activity') !== undefined;
}

/** A number that stands alone in its clause is a reading: "142", "7.2 before lunch". */
function findBareReading(clause: Clause, allTokens: Token[], profileUnit: GlucoseUnit): Token | undefined {
  const number = clause.find((token) => token.tag === 'number');
  if (number?.value === undefined || hasTag(clause[clause.indexOf(number) - 1], 'for', 'of', 'verb', 'noun'))
    return undefined;
  if (containsTag(clause, 'unknown', 'food', 'otherSubject', 'pastVerb', 'presentVerb')) return undefined;
  const hasOtherTopic = allTokens.some(
    (token) => hasTag(token, 'unknown', 'food') || (token.entryType ?? 'glucose') !== 'glucose',
  );
  // In "had a sandwich, about 45", the number is as likely to be its carbs.
  const previousTopic = allTokens
    .filter((token) => token.start < number.start && (token.entryType ?? hasTag(token, 'food', 'meal')))
    .at(-1);
  if (
    previousTopic &&
    previousTopic.tag !== 'quantity' &&
    previousTopic.entryType !== 'glucose' &&
    !containsTag(clause, 'time', 'context')
  )
    return undefined;
  return !hasOtherTopic || isTypicalReading(number.value, profileUnit) ? number : undefined;
}

/** Returns the word that reports an entry of `type` without its value: "went for a walk". */
function findValuelessReport(clause: Clause, type: VoiceEntryType): Token | undefined {
  const cue =
    findCue(clause, type) ?? clause.find((token) => token.tag === 'unit' && token.entryType === type);
  if (cue?.tag === 'verb') return cue;
  if (clause.some((token) => token.tag === 'quantity' && token.entryType !== 'activity')) return undefined;
  if (cue) return hasAnyVerb(clause) || !containsTag(clause, 'unknown') ? cue : undefined;
  const isConsumed =
    type === 'carbs' &&
    containsTag(clause, 'pastVerb', 'presentVerb', 'command') &&
    !containsTag(clause, 'noun', 'verb');
  if (isConsumed) return clause.find((token) => hasTag(token, 'food', 'meal'));
  const isFoodReport =
    type === 'carbs' &&
    (containsTag(clause, 'meal') ||
      (clause[0]?.entryType === 'insulin' && clause[0].tag === 'hint' && !containsTag(clause, 'noun')));
  return isFoodReport ? clause.find((token) => token.tag === 'food') : undefined;
}

function createMention(
  clause: Clause,
  source: Token,
  type: VoiceEntryType,
  time: SpokenTime | null,
): Mention {
  const descriptors = clause.filter((token) =>
    token.tag === 'context' ? type === 'glucose' : token.entryType === type && token.tag !== 'quantity',
  );
  return {
    type,
    value: source.value ?? null,
    attributes: mergeAttributes([...descriptors, source]),
    time,
    isAssertion: isAssertion(clause),
    span: { start: source.start, end: source.end },
  };
}

/** A time that opens a clause also applies to later clauses: "at noon I ate 45 carbs and took 6 units". */
export function listClauseTimes(clauses: Clause[]): (SpokenTime | null)[] {
  let sharedTime: SpokenTime | null = null;
  let previousDay: SpokenTime = {};
  return clauses.map((clause) => {
    const timeTokens = clause.filter((token) => token.tag === 'time');
    if (timeTokens.length === 0) return sharedTime;
    const time = timeTokens.reduce((merged, token) => ({ ...merged, ...token.time }), previousDay);
    const isLeading =
      clause.find((token) => hasTag(token, 'time', 'quantity', 'number', 'verb'))?.tag === 'time';
    sharedTime = isLeading ? time : null;
    previousDay = { daysAgo: time.daysAgo, weekday: time.weekday };
    return time;
  });
}

/** Lists what each clause reports, in spoken order. */
export function listMentions(clauses: Clause[], profileUnit: GlucoseUnit): Mention[] {
  const times = listClauseTimes(clauses);
  const allTokens = clauses.flat();
  return clauses.flatMap((clause, index) => {
    const listSources = (type: VoiceEntryType): Token[] => {
      if (type === 'activity' && !hasActivityCue(clause, clauses[index - 1] ?? [])) return [];
      const quantities = clause.filter((token) => token.tag === 'quantity' && token.entryType === type);
      if (quantities.length > 0) return quantities;
      const reading = type === 'glucose' ? findBareReading(clause, allTokens, profileUnit) : undefined;
      const source = reading ?? findValuelessReport(clause, type);
      return source ? [source] : [];
    };
    return VOICE_ENTRY_TYPES.flatMap((type) => listSources(type).map((source) => ({ source, type })))
      .sort((first, second) => clause.indexOf(first.source) - clause.indexOf(second.source))
      .map(({ source, type }) => createMention(clause, source, type, times[index] ?? null));
  });
}

function describesSameEntry(first: Mention, second: Mention): boolean {
  if (first.value !== null && second.value !== null) return false;
  if (first.time && second.time && first.time !== second.time) return false;
  return (['insulinName', 'activityKind'] as const).every((name) => {
    const [firstValue, secondValue] = [first.attributes[name], second.attributes[name]];
    return !firstValue || !secondValue || firstValue === secondValue;
  });
}

/** Joins a mention without a value to the one that has it: "had toast, about 30 grams of carbs". */
export function mergeMentions(mentions: Mention[]): Mention[] {
  const output: Mention[] = [];
  for (const mention of mentions) {
    const earlier = output.filter(({ type }) => type === mention.type).at(-1);
    if (!earlier || !describesSameEntry(earlier, mention)) {
      output.push(mention);
      continue;
    }
    output[output.indexOf(earlier)] = {
      ...(mention.value === null ? earlier : mention),
      attributes: { ...earlier.attributes, ...mention.attributes },
      time: earlier.time ?? mention.time,
    };
  }
  return output;
}

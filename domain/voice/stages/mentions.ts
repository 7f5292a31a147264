import {
  containsTag,
  hasTag,
  mergeAttributes,
  type DraftAttributes,
  type SpokenTime,
  type Token,
} from '../tokens';
import { VOICE_ENTRY_TYPES, type TextSpan, type VoiceEntryType } from '../types';
import { isAssertion, isDoseHint, type Clause } from './clauses';
import { listClauseTimes } from './clauseTimes';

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

/** Returns the food or meal in "had pizza", "took some juice" and "pizza for lunch". */
function findConsumedFood(clause: Clause): Token | undefined {
  if (containsTag(clause, 'noun', 'verb')) return undefined;
  if (containsTag(clause, 'pastVerb', 'presentVerb', 'command')) {
    return clause.find((token) => hasTag(token, 'food', 'meal'));
  }
  const isConsumed = clause.some((token) => token.tag === 'meal' || isDoseHint(token));
  return isConsumed ? clause.find((token) => token.tag === 'food') : undefined;
}

/** Returns the word that reports an entry of `type` without its value: "went for a walk". */
function findValuelessReport(clause: Clause, type: VoiceEntryType): Token | undefined {
  const cue =
    findCue(clause, type) ?? clause.find((token) => token.tag === 'unit' && token.entryType === type);
  if (cue?.tag === 'verb') return cue;
  // In "6 units for the pizza", the noun only describes the other entry.
  if (clause.some((token) => token.tag === 'quantity' && token.entryType !== 'activity')) return undefined;
  if (cue) return hasAnyVerb(clause) || !containsTag(clause, 'unknown') ? cue : undefined;
  return type === 'carbs' ? findConsumedFood(clause) : undefined;
}

function listSourceTokens(clause: Clause, previousClause: Clause, type: VoiceEntryType): Token[] {
  if (type === 'activity' && !hasActivityCue(clause, previousClause)) return [];
  const quantities = clause.filter((token) => token.tag === 'quantity' && token.entryType === type);
  if (quantities.length > 0) return quantities;
  const report = findValuelessReport(clause, type);
  return report ? [report] : [];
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

/** Skips a clause that only adds a count, as "18 holes" does in "played golf, 18 holes, four hours". */
function findPreviousStatement(clauses: Clause[], index: number): Clause {
  const isCountOnly = (clause: Clause): boolean =>
    hasTag(clause[0], 'number', 'otherQuantity') && !containsTag(clause, 'noun');
  return (
    clauses
      .slice(0, index)
      .filter((clause) => !isCountOnly(clause))
      .at(-1) ?? []
  );
}

/** Lists what each clause reports, in spoken order. */
export function listMentions(clauses: Clause[]): Mention[] {
  const times = listClauseTimes(clauses);
  return clauses.flatMap((clause, index) =>
    VOICE_ENTRY_TYPES.flatMap((type) =>
      listSourceTokens(clause, findPreviousStatement(clauses, index), type).map((source) => ({
        source,
        type,
      })),
    )
      .sort((first, second) => clause.indexOf(first.source) - clause.indexOf(second.source))
      .map(({ source, type }) => createMention(clause, source, type, times[index] ?? null)),
  );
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

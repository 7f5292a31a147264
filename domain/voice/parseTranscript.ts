import type { GlucoseUnit } from '../glucose';
import { MAX_TRANSCRIPT_LENGTH } from './limits';
import { markBareReadings } from './stages/bareReadings';
import { selectFactualClauses, splitClauses, type Clause } from './stages/clauses';
import { listClauseTimes } from './stages/clauseTimes';
import { mergeClockTimes } from './stages/clockTimes';
import { applyCorrections } from './stages/corrections';
import { applyCues } from './stages/cues';
import { mergeDurations } from './stages/durations';
import { removeFillers } from './stages/fillers';
import { applyImpliedUnits } from './stages/impliedUnits';
import { listMentions, mergeMentions } from './stages/mentions';
import { mergeNumbers } from './stages/numbers';
import { clearPortionAmounts } from './stages/portions';
import { mergeQuantities } from './stages/quantities';
import { mergeRanges } from './stages/ranges';
import { mergeReferences } from './stages/references';
import { resolveSpokenTime, type ResolvedTime } from './stages/resolveTime';
import { removeThirdPersonStatements } from './stages/thirdPerson';
import { tokenizeTranscript } from './stages/tokenize';
import { containsTag, mergeAttributes, type Token } from './tokens';
import type { ParseOptions, VoiceDraft, VoiceEntryType } from './types';

const UNIT_BY_TYPE = { carbs: 'g', insulin: 'units', activity: 'min' } as const;

function readClauses(transcript: string, { language, profileUnit }: ParseOptions): Clause[] {
  // Truncating instead could cut a number or drop its correction.
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) return [];
  const stages: ((tokens: Token[]) => Token[])[] = [
    mergeNumbers,
    removeThirdPersonStatements,
    removeFillers,
    mergeRanges,
    mergeDurations,
    mergeClockTimes,
    mergeQuantities,
    mergeReferences,
    (tokens) => applyCues(tokens, profileUnit),
    applyImpliedUnits,
    applyCorrections,
    clearPortionAmounts,
  ];
  const tokens = stages.reduce(
    (input, runStage) => runStage(input),
    tokenizeTranscript(transcript, language),
  );
  return splitClauses(tokens);
}

function formatTime({
  timeMs,
  isApproximate,
}: ResolvedTime): Pick<VoiceDraft, 'occurredAt' | 'isTimeApproximate'> {
  return { occurredAt: new Date(timeMs).toISOString(), isTimeApproximate: isApproximate };
}

/** The fields of a draft that depend only on its type. */
export function createDraftDefaults(
  type: VoiceEntryType,
  profileUnit: GlucoseUnit,
): Omit<VoiceDraft, 'value' | 'occurredAt' | 'isTimeApproximate' | 'span'> {
  const unit = type === 'glucose' ? profileUnit : UNIT_BY_TYPE[type];
  return { type, unit, insulinName: null, rxcui: null, activityKind: null, glucoseContext: null };
}

/** Returns the entries that `transcript` reports, in spoken order. */
export function parseTranscript(transcript: string, options: ParseOptions): VoiceDraft[] {
  const clauses = markBareReadings(readClauses(transcript, options), options.profileUnit);
  const mentions = mergeMentions(listMentions(selectFactualClauses(clauses)));
  const drafts: VoiceDraft[] = [];
  let previousTimeMs = options.nowMs;
  for (const { type, value, attributes, time, isAssertion, span } of mentions) {
    const resolvedTime = resolveSpokenTime(time, previousTimeMs, options);
    // "20 units tonight", said in the afternoon, is a plan.
    if (resolvedTime.isLaterToday && !isAssertion) continue;
    previousTimeMs = resolvedTime.timeMs;
    drafts.push({
      ...createDraftDefaults(type, options.profileUnit),
      value,
      ...formatTime(resolvedTime),
      ...attributes,
      span,
    });
  }
  return drafts;
}

/**
 * Fills `draft` from the answer to its follow-up question, where a bare number takes the draft's unit.
 * Returns null unless the answer holds exactly one such value. `span` still refers to the original transcript.
 */
export function parseFollowUpAnswer(
  answer: string,
  draft: VoiceDraft,
  options: ParseOptions,
): VoiceDraft | null {
  // Recognizers write an unsure answer as a question: "Forty?"
  const clauses = selectFactualClauses(readClauses(answer.replace(/[¿?]/g, ''), options));
  const candidates = clauses.flatMap((clause) =>
    clause
      .filter((token, index) =>
        token.tag === 'number'
          ? !containsTag(clause.slice(index + 1, index + 2), 'unknown', 'of')
          : token.tag === 'quantity' && token.entryType === draft.type,
      )
      .map((token) => ({ token, clause })),
  );
  const [candidate] = candidates;
  if (candidate?.token.value === undefined || candidates.length > 1) return null;

  const contexts = candidate.clause.filter((token) => token.tag === 'context' && draft.type === 'glucose');
  const [time] = listClauseTimes([candidate.clause]);
  return {
    ...draft,
    ...mergeAttributes([...contexts, candidate.token]),
    ...(time && formatTime(resolveSpokenTime(time, Date.parse(draft.occurredAt), options))),
    value: candidate.token.value,
  };
}

import { createDraftDefaults, parseTranscript } from '@/domain/voice/parseTranscript';
import type { ParseOptions, TextSpan, VoiceDraft, VoiceEntryType } from '@/domain/voice/types';
import { createEmptyFormValues, type EntryFormValues } from '@/lib/entries/entryForm';
import { hasExcessDecimals, type ValueField } from '@/lib/entries/valueField';
import type { PatientFormatter } from '@/lib/format/patientFormatter';
import { matchAnswers } from './matchAnswers';

export interface Sentence {
  text: string;
  /** The parts of `text` that became values. */
  spans: TextSpan[];
}

export interface EditableDraft {
  id: string;
  /** What the parser produced. */
  parsed: VoiceDraft;
  /** What will be saved, including the user's edits. */
  values: EntryFormValues;
}

export interface Conversation {
  sentences: Sentence[];
  drafts: EditableDraft[];
  isLastSentenceUnrecognized: boolean;
}

export const EMPTY_CONVERSATION: Conversation = {
  sentences: [],
  drafts: [],
  isLastSentenceUnrecognized: false,
};

export function isUnanswered({ values }: EditableDraft): boolean {
  return values.valueText.trim() === '';
}

function formatSpokenValue(
  { value, unit }: VoiceDraft,
  formatter: PatientFormatter,
): Omit<ValueField, 'unit'> {
  const glucoseUnit = unit === 'mgdl' || unit === 'mmoll' ? unit : formatter.glucoseUnit;
  if (value === null) return { valueText: '', glucoseUnit, storedValue: null };
  // formatNumber would round to a number that the user did not say. Validation rejects the unrounded text.
  const valueText = hasExcessDecimals(value) ? String(value) : formatter.formatNumber(value);
  return { valueText, glucoseUnit, storedValue: null };
}

function createDraftValues(parsed: VoiceDraft, formatter: PatientFormatter): EntryFormValues {
  const { type, occurredAt, insulinName, rxcui, activityKind, glucoseContext } = parsed;
  return {
    ...createEmptyFormValues(type, formatter.glucoseUnit),
    ...formatSpokenValue(parsed, formatter),
    name: insulinName ?? '',
    occurredAt,
    rxcui,
    activityKind,
    glucoseContext,
  };
}

/** Takes the value and any new detail from `answer`, and keeps the user's edits to the other fields. */
function applyAnswer(
  { id, parsed, values }: EditableDraft,
  answer: VoiceDraft,
  formatter: PatientFormatter,
): EditableDraft {
  return {
    id,
    parsed: answer,
    values: {
      ...values,
      ...formatSpokenValue(answer, formatter),
      ...(values.name === '' && { name: answer.insulinName ?? '', rxcui: answer.rxcui }),
      activityKind: values.activityKind ?? answer.activityKind,
      glucoseContext: values.glucoseContext ?? answer.glucoseContext,
      occurredAt: answer.occurredAt === parsed.occurredAt ? values.occurredAt : answer.occurredAt,
    },
  };
}

/** `text` can answer follow-up questions, add drafts, or do both. */
export function addSentence(
  { sentences, drafts }: Conversation,
  text: string,
  options: ParseOptions,
  formatter: PatientFormatter,
): Conversation {
  const parsedDrafts = parseTranscript(text, options);
  const questions = drafts.filter(isUnanswered).map(({ parsed }) => parsed);
  const matches = matchAnswers(questions, text, parsedDrafts, options);
  const updatedDrafts = drafts.map((draft) => {
    const match = matches.find(({ question }) => question === draft.parsed);
    return match ? applyAnswer(draft, match.answer, formatter) : draft;
  });
  const newDrafts = parsedDrafts
    .filter((parsed) => matches.every(({ duplicate }) => duplicate !== parsed))
    .map((parsed, index) => ({
      id: `${sentences.length}-${index}`,
      parsed,
      values: createDraftValues(parsed, formatter),
    }));
  const valueSpans = parsedDrafts.filter(({ value }) => value !== null).map(({ span }) => span);
  const spans = matches.length > 0 && valueSpans.length === 0 ? [{ start: 0, end: text.length }] : valueSpans;

  return {
    sentences: [...sentences, { text, spans }],
    drafts: [...updatedDrafts, ...newDrafts],
    isLastSentenceUnrecognized: matches.length === 0 && newDrafts.length === 0,
  };
}

/** Keeps the number, time and note, and drops the fields of the previous type. */
export function changeDraftType(
  { id, parsed, values }: EditableDraft,
  type: VoiceEntryType,
  { glucoseUnit }: PatientFormatter,
): EditableDraft {
  const { valueText, occurredAt, note } = values;
  return {
    id,
    parsed: { ...parsed, ...createDraftDefaults(type, glucoseUnit) },
    values: { ...createEmptyFormValues(type, glucoseUnit), valueText, occurredAt, note },
  };
}

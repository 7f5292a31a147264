import { convertToMgdl } from '@/domain/glucose';
import { roundToDecimals } from '@/domain/numbers';
import { createDraftDefaults, parseFollowUpAnswer, parseTranscript } from '@/domain/voice/parseTranscript';
import type { ParseOptions, TextSpan, VoiceDraft, VoiceEntryType } from '@/domain/voice/types';
import { createEmptyFormValues, type EntryFormValues } from '@/lib/entries/entryForm';
import type { PatientFormatter } from '@/lib/format/patientFormatter';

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
): Pick<EntryFormValues, 'valueText' | 'storedValue'> {
  if (value === null) return { valueText: '', storedValue: null };
  if ((unit === 'mgdl' || unit === 'mmoll') && unit !== formatter.glucoseUnit) {
    const valueMgdl = convertToMgdl(value, unit);
    return { valueText: formatter.formatGlucose(valueMgdl), storedValue: valueMgdl };
  }
  // formatNumber would round to a number that the user did not say. Validation rejects the unrounded text.
  const valueText = value === roundToDecimals(value, 2) ? formatter.formatNumber(value) : String(value);
  return { valueText, storedValue: null };
}

function createDraftValues(parsed: VoiceDraft, formatter: PatientFormatter): EntryFormValues {
  const { type, occurredAt, insulinName, rxcui, activityKind, glucoseContext } = parsed;
  return {
    ...createEmptyFormValues(type),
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

/** "Ran 20 minutes" does not answer "How long did you walk?". */
function hasDifferentSubject(question: VoiceDraft, candidate: VoiceDraft): boolean {
  return (['activityKind', 'insulinName'] as const).some(
    (key) => question[key] !== null && candidate[key] !== null && question[key] !== candidate[key],
  );
}

/** Finds the first open question that `text` answers. `duplicate` is the draft that `text` yields for the same number. */
function findAnswer(
  text: string,
  drafts: EditableDraft[],
  parsedDrafts: VoiceDraft[],
  options: ParseOptions,
): { draftId: string; answer: VoiceDraft; duplicate?: VoiceDraft } | null {
  for (const { id, parsed } of drafts.filter(isUnanswered)) {
    const answer = parseFollowUpAnswer(text, parsed, options);
    if (!answer) continue;
    const duplicate =
      parsedDrafts.find(({ type, value }) => type === answer.type && value === answer.value) ??
      parsedDrafts.find(({ type, value }) => type === answer.type || value === answer.value);
    if (!hasDifferentSubject(parsed, duplicate ?? answer)) return { draftId: id, answer, duplicate };
  }
  return null;
}

/** `text` can answer one follow-up question, add drafts, or do both. */
export function addSentence(
  { sentences, drafts }: Conversation,
  text: string,
  options: ParseOptions,
  formatter: PatientFormatter,
): Conversation {
  const parsedDrafts = parseTranscript(text, options);
  const match = findAnswer(text, drafts, parsedDrafts, options);
  const newDrafts = parsedDrafts
    .filter((parsed) => parsed !== match?.duplicate)
    .map((parsed, index) => ({
      id: `${sentences.length}-${index}`,
      parsed,
      values: createDraftValues(parsed, formatter),
    }));
  const valueSpans = parsedDrafts.filter(({ value }) => value !== null).map(({ span }) => span);
  const spans = match && valueSpans.length === 0 ? [{ start: 0, end: text.length }] : valueSpans;

  return {
    sentences: [...sentences, { text, spans }],
    drafts: [
      ...drafts.map((draft) =>
        draft.id === match?.draftId ? applyAnswer(draft, match.answer, formatter) : draft,
      ),
      ...newDrafts,
    ],
    isLastSentenceUnrecognized: !match && newDrafts.length === 0,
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
    values: { ...createEmptyFormValues(type), valueText, occurredAt, note },
  };
}

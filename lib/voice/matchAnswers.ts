import { parseFollowUpAnswer } from '@/domain/voice/parseTranscript';
import type { ParseOptions, VoiceDraft } from '@/domain/voice/types';

interface AnswerMatch {
  question: VoiceDraft;
  answer: VoiceDraft;
  /** The draft that the same words yield as a new sentence, which must not be added as well. */
  duplicate?: VoiceDraft;
}

/** "Ran 20 minutes" does not answer "How long did you walk?". */
function hasDifferentSubject(question: VoiceDraft, candidate: VoiceDraft): boolean {
  return (['activityKind', 'insulinName'] as const).some(
    (key) => question[key] !== null && candidate[key] !== null && question[key] !== candidate[key],
  );
}

/** Reads `text` in the context of `question`, so that "30" can be minutes instead of a reading. */
function matchDirectAnswer(
  question: VoiceDraft,
  text: string,
  drafts: VoiceDraft[],
  options: ParseOptions,
): AnswerMatch | null {
  const answer = parseFollowUpAnswer(text, question, options);
  if (!answer) return null;
  const containsAnswer = ({ span }: VoiceDraft): boolean =>
    parseFollowUpAnswer(text.slice(0, span.start) + text.slice(span.end), question, options) === null;
  const duplicate =
    drafts.find((draft) => draft.value === answer.value && containsAnswer(draft)) ??
    drafts.find(({ type, value }) => type === question.type && value === null);
  return hasDifferentSubject(question, duplicate ?? answer) ? null : { question, answer, duplicate };
}

function matchCompleteDraft(
  question: VoiceDraft,
  drafts: VoiceDraft[],
  { nowMs }: ParseOptions,
): AnswerMatch | null {
  const duplicate = drafts.find(
    (draft) => draft.type === question.type && draft.value !== null && !hasDifferentSubject(question, draft),
  );
  if (!duplicate) return null;
  const hasSpokenTime = Date.parse(duplicate.occurredAt) !== nowMs;
  const { occurredAt, isTimeApproximate } = hasSpokenTime ? duplicate : question;
  return { question, answer: { ...duplicate, occurredAt, isTimeApproximate }, duplicate };
}

/** Lists the `questions` that `text` answers. `drafts` are parsed from `text`. A bare number answers only one question. */
export function matchAnswers(
  questions: VoiceDraft[],
  text: string,
  drafts: VoiceDraft[],
  options: ParseOptions,
): AnswerMatch[] {
  const matches: AnswerMatch[] = [];
  for (const question of questions) {
    const unmatchedDrafts = drafts.filter((draft) => matches.every(({ duplicate }) => duplicate !== draft));
    const directMatch = matches.length === 0 ? matchDirectAnswer(question, text, drafts, options) : null;
    const match = directMatch ?? matchCompleteDraft(question, unmatchedDrafts, options);
    if (match) matches.push(match);
  }
  return matches;
}

import type { TFunction } from 'i18next';
import { MAX_MOOD_TAG_COUNT, type MoodScore } from '@/domain/moods';
import { findTimeError } from '@/lib/entries/entryForm';

export interface MoodFormValues {
  score: MoodScore | null;
  tags: string[];
  note: string;
  /** Null means the time of saving. */
  occurredAt: string | null;
}

export interface MoodFields extends Pick<MoodFormValues, 'tags' | 'occurredAt'> {
  score: MoodScore;
  note: string | null;
}

export type MoodFormErrors = Partial<Record<'score' | 'tags' | 'occurredAt', string>>;

/** `fields` is null when there is an error. */
export function validateMoodForm(
  { score, tags, note, occurredAt }: MoodFormValues,
  nowMs: number,
  t: TFunction,
): { fields: MoodFields | null; errors: MoodFormErrors } {
  const errors: MoodFormErrors = {};
  const timeError = findTimeError(occurredAt, nowMs, t);
  if (score === null) errors.score = t('moods.errors.scoreRequired');
  if (tags.length > MAX_MOOD_TAG_COUNT) {
    errors.tags = t('moods.errors.tooManyTags', { max: MAX_MOOD_TAG_COUNT });
  }
  if (timeError !== null) errors.occurredAt = timeError;

  const isValid = score !== null && Object.keys(errors).length === 0;
  return { fields: isValid ? { score, tags, note: note.trim() || null, occurredAt } : null, errors };
}

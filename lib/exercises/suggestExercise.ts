import type { MoodScore } from '@/domain/moods';
import type { MoodTag } from '@/lib/moods/moodTags';
import { EXERCISES, type Exercise } from './exerciseCatalog';

const MAX_LOW_SCORE = 2;

/** The first match wins. */
const SUGGESTIONS: { tag: MoodTag; exercise: Exercise }[] = [
  { tag: 'anxious', exercise: EXERCISES.grounding },
  { tag: 'burned_out', exercise: EXERCISES.recharge },
  { tag: 'lonely', exercise: EXERCISES.recharge },
  { tag: 'frustrated', exercise: EXERCISES.muscleRelaxation },
  { tag: 'tired', exercise: EXERCISES.recharge },
];

/** Returns the exercise to offer after a check-in, or null unless `score` is low. */
export function suggestExercise(score: MoodScore, tags: string[]): Exercise | null {
  if (score > MAX_LOW_SCORE) return null;
  return SUGGESTIONS.find(({ tag }) => tags.includes(tag))?.exercise ?? EXERCISES.breathing;
}

import type { MoodScore } from '@/domain/moods';
import { suggestExercise } from './suggestExercise';

it.each<[MoodScore, string[], string | undefined]>([
  [1, [], 'breathing'],
  [2, ['tired', 'anxious'], 'grounding'],
  [2, ['burned_out'], 'recharge'],
  [3, ['anxious'], undefined],
])('for score %d with tags %j suggests %s', (score, tags, expectedId) => {
  expect(suggestExercise(score, tags)?.id).toBe(expectedId);
});

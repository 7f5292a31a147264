import { MINUTE_MS } from '@/domain/calendar';
import { EXERCISES } from './exerciseCatalog';
import { buildTimeline, findCurrentStep, getAdjacentStepStartMs, getDurationMs } from './exerciseTimeline';

describe.each(Object.values(EXERCISES))('$id', (exercise) => {
  it.each(exercise.durationOptionsMinutes ?? [exercise.durationMinutes])(
    'fills exactly %d minutes',
    (minutes) => {
      expect(getDurationMs(buildTimeline(exercise, minutes))).toBe(minutes * MINUTE_MS);
    },
  );
});

it.each([
  [3999, 'inhale'],
  [4000, 'exhale'],
  [10_000, 'inhale'],
  [60_000, undefined],
])('finds that the breathing step at %d ms is %s', (elapsedMs, expectedId) => {
  expect(findCurrentStep(buildTimeline(EXERCISES.breathing, 1), elapsedMs)?.id).toBe(expectedId);
});

it.each([
  [5000, 'previous', 0],
  [130_000, 'previous', 60_000],
  [5000, 'next', 60_000],
  [239_000, 'next', 240_000],
] as const)('at %d ms, the %s grounding step starts at %d ms', (elapsedMs, direction, expectedMs) => {
  expect(getAdjacentStepStartMs(buildTimeline(EXERCISES.grounding, 4), elapsedMs, direction)).toBe(
    expectedMs,
  );
});

import { MINUTE_MS, SECOND_MS } from '@/domain/calendar';
import type { Exercise, ExerciseStep } from './exerciseCatalog';

/** `startMs` and `endMs` are offsets from the start of the exercise. */
export interface TimelineStep extends ExerciseStep {
  index: number;
  startMs: number;
  endMs: number;
}

/** Repeats the exercise's steps, in whole cycles, until they fill `durationMinutes`. */
export function buildTimeline({ steps }: Exercise, durationMinutes: number): TimelineStep[] {
  const timeline: TimelineStep[] = [];
  let startMs = 0;
  while (startMs < durationMinutes * MINUTE_MS) {
    for (const step of steps) {
      const endMs = startMs + step.durationSeconds * SECOND_MS;
      timeline.push({ ...step, index: timeline.length, startMs, endMs });
      startMs = endMs;
    }
  }
  return timeline;
}

export function getDurationMs(timeline: TimelineStep[]): number {
  return timeline.at(-1)?.endMs ?? 0;
}

/** Returns undefined once the last step has ended. */
export function findCurrentStep(timeline: TimelineStep[], elapsedMs: number): TimelineStep | undefined {
  return timeline.find(({ endMs }) => elapsedMs < endMs);
}

/** Returns the start of the previous or next step, limited to the bounds of the timeline. */
export function getAdjacentStepStartMs(
  timeline: TimelineStep[],
  elapsedMs: number,
  direction: 'previous' | 'next',
): number {
  const step = findCurrentStep(timeline, elapsedMs);
  if (!step) return getDurationMs(timeline);
  return direction === 'next' ? step.endMs : (timeline[step.index - 1]?.startMs ?? 0);
}

import { SECOND_MS } from '@/domain/calendar';

/** Stores clock times instead of counting ticks, because the system suspends intervals in the background. */
export interface ExerciseTimer {
  /** The elapsed time at `resumedAtMs`, or at the pause. */
  offsetMs: number;
  /** Epoch milliseconds, or null while paused. */
  resumedAtMs: number | null;
}

export function startTimer(nowMs: number): ExerciseTimer {
  return { offsetMs: 0, resumedAtMs: nowMs };
}

export function getElapsedMs({ offsetMs, resumedAtMs }: ExerciseTimer, nowMs: number): number {
  return resumedAtMs === null ? offsetMs : offsetMs + Math.max(0, nowMs - resumedAtMs);
}

export function togglePause(timer: ExerciseTimer, nowMs: number): ExerciseTimer {
  return { offsetMs: getElapsedMs(timer, nowMs), resumedAtMs: timer.resumedAtMs === null ? nowMs : null };
}

/** A paused timer stays paused. */
export function seekTimer(timer: ExerciseTimer, offsetMs: number, nowMs: number): ExerciseTimer {
  return { offsetMs, resumedAtMs: timer.resumedAtMs === null ? null : nowMs };
}

/** Returns the epoch time at which the timer reaches `elapsedMs`, or null while it is paused. */
export function getDeadlineMs({ offsetMs, resumedAtMs }: ExerciseTimer, elapsedMs: number): number | null {
  return resumedAtMs === null ? null : resumedAtMs + elapsedMs - offsetMs;
}

/** "1:55". Rounds up, so that "0:00" never shows while time remains. */
export function formatRemainingTime(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

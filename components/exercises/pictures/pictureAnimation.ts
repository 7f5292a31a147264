import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { ExerciseStep } from '@/lib/exercises/exerciseCatalog';

export interface PictureProps {
  /** The diameter of the circle that the picture fills. */
  size: number;
  step: ExerciseStep;
  /** The epoch time at which `step` ends, or null while paused. */
  stepDeadlineMs: number | null;
  remainingStepSeconds: number;
}

const REDUCED_MOTION_VALUE = 0.7;

/** Moves from 0 to each step's `animationTarget`, arriving as the step ends. Constant under reduced motion. */
export function useStepAnimation({
  step: { animationTarget },
  stepDeadlineMs,
}: PictureProps): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? REDUCED_MOTION_VALUE : 0);
  useEffect(() => {
    if (isMotionReduced || stepDeadlineMs === null) return;
    const duration = Math.max(0, stepDeadlineMs - Date.now());
    progress.set(withTiming(animationTarget, { duration, easing: Easing.inOut(Easing.sin) }));
    return () => cancelAnimation(progress);
  }, [animationTarget, isMotionReduced, progress, stepDeadlineMs]);
  return progress;
}

/** The fractional part of the value cycles once per `periodMs`. Constant under reduced motion. */
export function useLoopAnimation(periodMs: number, isRunning: boolean): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const phase = useSharedValue(0);
  useEffect(() => {
    if (isMotionReduced || !isRunning) return;
    phase.set(withRepeat(withTiming(phase.get() + 1, { duration: periodMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [isMotionReduced, isRunning, periodMs, phase]);
  return phase;
}

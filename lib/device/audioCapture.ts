export type CaptureEndReason = 'finished' | 'interrupted';

export interface CaptureListener {
  /** `level` ranges from 0 (silence) to 1. */
  onLevel: (level: number) => void;
  /** Receives the whole text so far. Only a recognizer calls it. */
  onPartialTranscript: (text: string) => void;
  /** Called when the system ends the capture. `stop` must still be called, and resolves with the partial result. */
  onEnd: (reason: CaptureEndReason) => void;
}

/** Holds the microphone until `stop` is called. */
export interface Capture<Result> {
  stop: () => Promise<Result>;
}

export const LEVEL_INTERVAL_MS = 100;
const NOISE_FLOOR_DBFS = -55;

/** Maps `value` linearly from [min, max] to [0, 1] and clamps the result. */
export function normalizeLevel(value: number, min: number, max: number): number {
  return Math.min(1, Math.max(0, (value - min) / (max - min)));
}

export function convertDecibelsToLevel(powerDbfs: number): number {
  return normalizeLevel(powerDbfs, NOISE_FLOOR_DBFS, 0);
}

import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_RECORDING_DURATION_MS } from '@/domain/voice/limits';
import { hasErrorCode } from '@/lib/api/errors';
import type { CaptureEndReason } from '@/lib/device/audioCapture';
import type { SpeechEngine, UnavailableReason, Utterance } from './speechEngines';

interface RecordingProgress {
  /** The latest input levels, oldest first. */
  levels: number[];
  partialTranscript: string;
}

export interface RecordingState {
  status: 'recording';
  location: SpeechEngine['location'];
  deadlineMs: number;
  /** A separate store, so that its frequent updates render only the components that show it. */
  progress: StoreApi<RecordingProgress>;
  stop: () => void;
}

/** An attempt that produced no transcript. `submit` transcribes the speech that was kept. */
export type IncompleteState =
  | { status: 'interrupted'; submit: () => void }
  | { status: 'transcriptionFailed'; submit: () => void; error: unknown }
  | { status: 'captureFailed' | 'noSpeech' };

export type SpeechState =
  | { status: 'idle' | 'typing' | 'starting' | 'transcribing' }
  | { status: 'unavailable'; reason: UnavailableReason }
  | RecordingState
  | IncompleteState;

export interface SpeechAttempt {
  /** Aborting closes the microphone, cancels the upload and deletes the recording. */
  signal: AbortSignal;
  selectEngine: () => Promise<SpeechEngine | UnavailableReason>;
  onState: (state: SpeechState) => void;
  onTranscript: (transcript: string, spokenAtMs: number) => void;
}

export const SILENT_LEVELS = Array.from({ length: 27 }, () => 0);

/** Resolves when the user, the time limit, the system or `signal` ends the capture. */
async function captureUtterance(
  { location, startCapture }: SpeechEngine,
  { signal, onState }: SpeechAttempt,
): Promise<{ utterance: Utterance; endReason: CaptureEndReason }> {
  let endCapture: (reason: CaptureEndReason) => void = () => undefined;
  const captureEnd = new Promise<CaptureEndReason>((resolve) => (endCapture = resolve));
  const stop = (): void => endCapture('finished');
  signal.addEventListener('abort', stop);

  const progress = createStore<RecordingProgress>(() => ({ levels: SILENT_LEVELS, partialTranscript: '' }));
  const capture = await startCapture({
    onLevel: (level) => progress.setState(({ levels }) => ({ levels: [...levels.slice(1), level] })),
    onPartialTranscript: (partialTranscript) => progress.setState({ partialTranscript }),
    onEnd: endCapture,
  });
  const timer = setTimeout(stop, MAX_RECORDING_DURATION_MS);
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') endCapture('interrupted');
  });
  onState({
    status: 'recording',
    location,
    deadlineMs: Date.now() + MAX_RECORDING_DURATION_MS,
    progress,
    stop,
  });

  const endReason = await captureEnd;
  clearTimeout(timer);
  subscription.remove();
  onState({ status: 'transcribing' });
  return { utterance: await capture.stop(), endReason };
}

async function submitUtterance(
  utterance: Utterance,
  spokenAtMs: number,
  attempt: SpeechAttempt,
): Promise<void> {
  const { signal, onState, onTranscript } = attempt;
  onState({ status: 'transcribing' });
  let transcript = '';
  try {
    transcript = (await utterance.transcribe(signal)).trim();
  } catch (error) {
    // A recording that was stopped at once holds no audio, so a retry cannot succeed.
    if (!hasErrorCode(error, 'invalid_audio')) {
      const submit = (): void => void submitUtterance(utterance, spokenAtMs, attempt);
      onState({ status: 'transcriptionFailed', error, submit });
      return;
    }
  }
  if (signal.aborted) return;
  utterance.discard();
  onState({ status: transcript ? 'idle' : 'noSpeech' });
  if (transcript) onTranscript(transcript, spokenAtMs);
}

async function recordSentence(engine: SpeechEngine, attempt: SpeechAttempt): Promise<void> {
  const { utterance, endReason } = await captureUtterance(engine, attempt);
  const spokenAtMs = Date.now();
  if (attempt.signal.aborted) {
    utterance.discard();
    return;
  }
  attempt.signal.addEventListener('abort', utterance.discard);
  const submit = (): void => void submitUtterance(utterance, spokenAtMs, attempt);
  if (endReason === 'interrupted') attempt.onState({ status: 'interrupted', submit });
  else submit();
}

/** Takes one sentence from the microphone to `onTranscript`, and reports each step to `onState`. */
export async function runSpeechAttempt(attempt: SpeechAttempt): Promise<void> {
  try {
    const engine = await attempt.selectEngine();
    if (typeof engine === 'string') attempt.onState({ status: 'unavailable', reason: engine });
    else if (!attempt.signal.aborted) await recordSentence(engine, attempt);
  } catch {
    attempt.onState({ status: 'captureFailed' });
  }
}

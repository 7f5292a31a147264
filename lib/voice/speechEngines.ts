import { onlineManager } from '@tanstack/react-query';
import { SECOND_MS } from '@/domain/calendar';
import type { Language } from '@/domain/profile';
import { getAiCapabilities, parseVoice } from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import type { Capture, CaptureListener } from '@/lib/device/audioCapture';
import type { AudioRecorderService, Recording } from '@/lib/device/audioRecorder';
import type { DeviceServices } from '@/lib/device/deviceServices';
import type { SpeechRecognizerService } from '@/lib/device/speechRecognizer';

/** Captured speech. `transcribe` can be retried until `discard` is called. */
export interface Utterance {
  transcribe: (signal: AbortSignal) => Promise<string>;
  discard: () => void;
}

export interface SpeechEngine {
  location: 'server' | 'device';
  startCapture: (listener: CaptureListener) => Promise<Capture<Utterance>>;
}

export type UnavailableReason = 'microphoneDenied' | 'offline' | 'serverUnavailable' | 'uploadDeclined';

export interface UploadAgreement {
  /** Resolves with null when the user has not been asked. */
  read: () => Promise<boolean | null>;
  request: () => Promise<boolean>;
}

/** Short, because the user is waiting to speak. */
const CAPABILITIES_TIMEOUT_MS = 3 * SECOND_MS;
const TRANSCRIPTION_TIMEOUT_MS = 30 * SECOND_MS;

/** Ignores the response's drafts, because only the phone knows whether the words answer a follow-up question. */
async function transcribeRecording(
  recording: Recording,
  language: Language,
  signal: AbortSignal,
): Promise<string> {
  const formData = new FormData();
  formData.append('locale', language);
  formData.append('audio', recording.formPart);
  const { transcript } = await getData(
    parseVoice({
      body: {},
      bodySerializer: () => formData,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: TRANSCRIPTION_TIMEOUT_MS,
      signal,
    }),
  );
  return transcript;
}

function createServerEngine(audioRecorder: AudioRecorderService, language: Language): SpeechEngine {
  return {
    location: 'server',
    async startCapture(listener) {
      const capture = await audioRecorder.startRecording(listener);
      return {
        async stop() {
          const recording = await capture.stop();
          return {
            transcribe: (signal) => transcribeRecording(recording, language, signal),
            discard: recording.deleteFile,
          };
        },
      };
    },
  };
}

function createDeviceEngine(speechRecognizer: SpeechRecognizerService, locale: string): SpeechEngine {
  return {
    location: 'device',
    startCapture(listener) {
      const capture = speechRecognizer.startRecognition(locale, listener);
      return Promise.resolve({
        async stop() {
          const transcript = await capture.stop();
          return { transcribe: () => Promise.resolve(transcript), discard: () => undefined };
        },
      });
    },
  };
}

/** Asks for the agreement only when the server could use the audio. */
async function checkServerAvailability(agreement: UploadAgreement): Promise<'available' | UnavailableReason> {
  if (!onlineManager.isOnline()) return 'offline';
  const hasAgreed = await agreement.read();
  if (hasAgreed === false) return 'uploadDeclined';
  const capabilities = await getData(getAiCapabilities({ timeout: CAPABILITIES_TIMEOUT_MS })).catch(
    () => null,
  );
  if (!capabilities?.canTranscribe) return 'serverUnavailable';
  return (hasAgreed ?? (await agreement.request())) ? 'available' : 'uploadDeclined';
}

/** Prefers the server, then the phone's recognizer. Resolves with a reason when neither can be used. */
export async function selectSpeechEngine(
  { audioRecorder, speechRecognizer }: DeviceServices,
  language: Language,
  agreement: UploadAgreement,
): Promise<SpeechEngine | UnavailableReason> {
  if (!(await audioRecorder.requestPermission())) return 'microphoneDenied';
  const serverAvailability = await checkServerAvailability(agreement);
  if (serverAvailability === 'available') return createServerEngine(audioRecorder, language);
  const locale = await speechRecognizer.findLocale(language).catch(() => null);
  return locale ? createDeviceEngine(speechRecognizer, locale) : serverAvailability;
}

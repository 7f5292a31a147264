import type { Language } from '@/domain/profile';
import type { CaptureListener } from '@/lib/device/audioCapture';

export function createFakeAudioRecorder() {
  const recorder = {
    /** Null while the microphone is closed. */
    listener: null as CaptureListener | null,
    hasStoredFile: false,
    requestPermission: jest.fn(() => Promise.resolve(true)),
    startRecording: jest.fn((listener: CaptureListener) => {
      recorder.listener = listener;
      recorder.hasStoredFile = true;
      return Promise.resolve({ stop: stopRecording });
    }),
  };

  function deleteFile(): void {
    recorder.hasStoredFile = false;
  }

  function stopRecording() {
    recorder.listener = null;
    const formPart = { uri: 'file:///cache/voice-log.m4a', name: 'voice-log.m4a', type: 'audio/mp4' };
    return Promise.resolve({ formPart, deleteFile });
  }

  return recorder;
}

export function createFakeSpeechRecognizer() {
  let transcript: string | null = null;
  return {
    /** The recognizer is unavailable until this is called. */
    setTranscript(text: string): void {
      transcript = text;
    },
    findLocale: (language: Language) => Promise.resolve(transcript === null ? null : `${language}-US`),
    startRecognition(_locale: string, listener: CaptureListener) {
      listener.onPartialTranscript(transcript ?? '');
      return { stop: () => Promise.resolve(transcript ?? '') };
    },
  };
}

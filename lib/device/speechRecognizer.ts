import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { INSULINS } from '@/domain/insulinList';
import type { Language } from '@/domain/profile';
import { LEVEL_INTERVAL_MS, normalizeLevel, type Capture, type CaptureListener } from './audioCapture';

export interface SpeechRecognizerService {
  /** Resolves with a locale of `language` that the phone recognizes without a network, or null. */
  findLocale: (language: Language) => Promise<string | null>;
  /** The result is the transcript, which is empty when nothing was said. */
  startRecognition: (locale: string, listener: CaptureListener) => Capture<string>;
}

const MAX_VOLUME = 10;
const SILENCE_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];

/** `requiresOnDeviceRecognition` is not enforced for other locales than the ones that this returns. */
async function findLocale(language: Language): Promise<string | null> {
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return null;
  // The list is empty below Android 13.
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const locales = installedLocales.filter((locale) => locale.startsWith(`${language}-`));
  const [{ languageTag }] = getLocales();
  if (locales.includes(languageTag)) return languageTag;
  // iOS also lists network-only locales, and reports on-device support only for the phone's own.
  return Platform.OS === 'ios' ? null : (locales[0] ?? null);
}

function startRecognition(locale: string, listener: CaptureListener): Capture<string> {
  let finalText = '';
  let transcript = '';
  let errorCode: ExpoSpeechRecognitionErrorCode | null = null;
  let hasEnded = false;

  const completion = new Promise<void>((resolve) => {
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) =>
        listener.onLevel(normalizeLevel(value, 0, MAX_VOLUME)),
      ),
      // In continuous mode, a result covers only the speech since the last final result.
      ExpoSpeechRecognitionModule.addListener('result', ({ results: [result], isFinal }) => {
        if (!result?.transcript.trim()) return;
        transcript = `${finalText} ${result.transcript.trim()}`.trim();
        if (isFinal) finalText = transcript;
        listener.onPartialTranscript(transcript);
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        if (!SILENCE_ERROR_CODES.includes(error)) errorCode = error;
      }),
      // This is always the last event, after an error too.
      ExpoSpeechRecognitionModule.addListener('end', () => {
        hasEnded = true;
        for (const subscription of subscriptions) subscription.remove();
        listener.onEnd(errorCode ? 'interrupted' : 'finished');
        resolve();
      }),
    ];
  });

  ExpoSpeechRecognitionModule.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    contextualStrings: INSULINS.flatMap(({ brandName }) => brandName ?? []),
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
  });

  return {
    async stop() {
      if (!hasEnded) ExpoSpeechRecognitionModule.stop();
      await completion;
      if (errorCode && !transcript) throw new Error(`Speech recognition failed with code ${errorCode}`);
      return transcript;
    },
  };
}

export const speechRecognizer: SpeechRecognizerService = { findLocale, startRecognition };

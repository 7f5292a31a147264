import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { speechRecognizer } from './speechRecognizer';

const mockListeners = new Map<string, (event?: object) => void>();
const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);
const listener = { onLevel: jest.fn(), onPartialTranscript: jest.fn(), onEnd: jest.fn() };

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(() => true),
    getSupportedLocales: jest.fn(),
    start: jest.fn(),
    stop: () => mockListeners.get('end')?.(),
    addListener(eventName: string, callback: () => void) {
      mockListeners.set(eventName, callback);
      return { remove: () => mockListeners.delete(eventName) };
    },
  },
}));

function setInstalledLocales(installedLocales: string[]) {
  nativeModule.getSupportedLocales.mockResolvedValue({ locales: installedLocales, installedLocales });
}

function emitResult(transcript: string, isFinal: boolean) {
  mockListeners.get('result')?.({ isFinal, results: [{ transcript }] });
}

function emitError(error: string) {
  mockListeners.get('error')?.({ error });
  mockListeners.get('end')?.();
}

describe('findLocale', () => {
  it("prefers the phone's locale", async () => {
    setInstalledLocales(['en-GB', 'en-US']);

    expect(await speechRecognizer.findLocale('en')).toBe('en-US');
  });

  it("accepts another locale than the phone's only on Android", async () => {
    setInstalledLocales(['en-US', 'es-MX']);

    expect(await speechRecognizer.findLocale('es')).toBe(Platform.OS === 'android' ? 'es-MX' : null);
  });

  it('returns null without on-device support', async () => {
    setInstalledLocales(['en-US']);
    nativeModule.supportsOnDeviceRecognition.mockReturnValueOnce(false);

    expect(await speechRecognizer.findLocale('en')).toBeNull();
  });
});

describe('startRecognition', () => {
  it('requires on-device recognition', () => {
    speechRecognizer.startRecognition('en-US', listener);

    expect(nativeModule.start.mock.lastCall).toMatchObject([
      { lang: 'en-US', requiresOnDeviceRecognition: true },
    ]);
  });

  it('appends final results and replaces interim ones', async () => {
    const capture = speechRecognizer.startRecognition('en-US', listener);

    emitResult('sugar 1', false);
    emitResult('sugar 120', true);
    emitResult(' and 6 units', false);

    expect(await capture.stop()).toBe('sugar 120 and 6 units');
  });

  it('keeps the text from before an interruption', async () => {
    const capture = speechRecognizer.startRecognition('en-US', listener);

    emitResult('sugar 120', false);
    emitError('interrupted');

    expect(await capture.stop()).toBe('sugar 120');
  });

  it('resolves with an empty transcript for silence', async () => {
    const capture = speechRecognizer.startRecognition('en-US', listener);

    emitError('no-speech');

    expect(await capture.stop()).toBe('');
  });

  it('rejects when recognition fails without any text', async () => {
    const capture = speechRecognizer.startRecognition('en-US', listener);

    emitError('audio-capture');

    await expect(capture.stop()).rejects.toThrow('audio-capture');
  });

  it('removes its listeners when it ends', async () => {
    await speechRecognizer.startRecognition('en-US', listener).stop();

    expect(mockListeners.size).toBe(0);
  });
});

import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  convertDecibelsToLevel,
  LEVEL_INTERVAL_MS,
  type Capture,
  type CaptureListener,
} from './audioCapture';
import type { PickedDocument } from './documentPicker';
import { moveToExportDirectory } from './exportedFiles';

export interface Recording extends Pick<PickedDocument, 'formPart'> {
  /** Idempotent. */
  deleteFile: () => void;
}

export interface AudioRecorderService {
  /** Resolves with whether microphone access is granted. The speech recognizer needs the same permission. */
  requestPermission: () => Promise<boolean>;
  startRecording: (listener: CaptureListener) => Promise<Capture<Recording>>;
}

const FILE_NAME = 'voice-log.m4a';
const PRESET = RecordingPresets.HIGH_QUALITY;

/** Mono AAC. The native constructor reads the platform's options from the top level. */
const RECORDING_OPTIONS = {
  ...PRESET,
  ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android),
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Also deletes the recorder's output file, unless it has been moved. */
async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  const { uri } = recorder;
  recorder.release();
  if (uri) deleteFile(uri);
  await setAudioModeAsync({ allowsRecording: false });
}

async function finishRecording(recorder: AudioRecorder): Promise<Recording> {
  try {
    await recorder.stop();
    if (!recorder.uri) throw new Error('AudioRecorder.uri is empty after stop()');
    // If the process ends before deleteFile is called, the next recording or sign-out removes this file.
    const uri = await moveToExportDirectory(recorder.uri, FILE_NAME);
    return { formPart: { uri, name: FILE_NAME, type: 'audio/mp4' }, deleteFile: () => deleteFile(uri) };
  } finally {
    await releaseRecorder(recorder);
  }
}

export const audioRecorder: AudioRecorderService = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  async startRecording({ onLevel, onEnd }) {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }

    // expo-audio pauses the recorder for a phone call or an alarm without emitting an event.
    const timer = setInterval(() => {
      const { isRecording, metering = -Infinity } = recorder.getStatus();
      if (isRecording) onLevel(convertDecibelsToLevel(metering));
      else onEnd('interrupted');
    }, LEVEL_INTERVAL_MS);

    return {
      stop() {
        clearInterval(timer);
        return finishRecording(recorder);
      },
    };
  },
};

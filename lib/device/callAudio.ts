import { AudioModule, RecordingPresets, setAudioModeAsync, type AudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';

export interface CallAudioService {
  /**
   * Routes a call to a headset if one is connected, else to the speaker. WebRTC selects the earpiece when its audio
   * starts, so call this after media has connected.
   */
  startRouting: () => Promise<void>;
  stopRouting: () => Promise<void>;
}

const ANDROID_BUILT_IN_INPUT = 'MicrophoneBuiltIn';
const ANDROID_BLUETOOTH_INPUT = 'BluetoothSCO';
/** `AudioRecorder.setInput` throws below Android 10. */
const MIN_INPUT_SELECTION_API_LEVEL = 29;

/** expo-audio exposes the audio devices only through a recorder. This one never records. */
function withRecorder<Result>(callback: (recorder: AudioRecorder) => Result): Result {
  const recorder = new AudioModule.AudioRecorder(RecordingPresets.LOW_QUALITY);
  try {
    return callback(recorder);
  } finally {
    recorder.release();
  }
}

/** Selecting the Bluetooth input also makes it the output of calls, and selecting any other input undoes that. */
function selectAndroidInput(inputType: string): void {
  if (Number(Platform.Version) < MIN_INPUT_SELECTION_API_LEVEL) return;
  withRecorder((recorder) => {
    const input = recorder.getAvailableInputs().find(({ type }) => type === inputType);
    if (input) recorder.setInput(input.uid);
  });
}

const androidCallAudio: CallAudioService = {
  async startRouting() {
    const inputs = withRecorder((recorder) => recorder.getAvailableInputs());
    const hasHeadset = inputs.some(({ type }) => type !== ANDROID_BUILT_IN_INPUT);
    // A headset replaces the earpiece, whereas the speakerphone would override the headset.
    await setAudioModeAsync({ shouldRouteThroughEarpiece: hasHeadset });
    selectAndroidInput(ANDROID_BLUETOOTH_INPUT);
  },
  async stopRouting() {
    selectAndroidInput(ANDROID_BUILT_IN_INPUT);
    await setAudioModeAsync({ shouldRouteThroughEarpiece: false });
  },
};

const iosCallAudio: CallAudioService = {
  // This sets the session's defaultToSpeaker option, which a wired or Bluetooth headset overrides.
  startRouting: () =>
    setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      shouldRouteThroughEarpiece: false,
    }),
  // WebRTC deactivates the session when its audio stops.
  stopRouting: () => Promise.resolve(),
};

export const callAudio = Platform.OS === 'android' ? androidCallAudio : iosCallAudio;

import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { callAudio } from './callAudio';

const BUILT_IN_INPUT = { type: 'MicrophoneBuiltIn', uid: '1' };
const WIRED_INPUT = { type: 'MicrophoneWired', uid: '2' };
const BLUETOOTH_INPUT = { type: 'BluetoothSCO', uid: '3' };

const mockRecorder = { getAvailableInputs: jest.fn(), setInput: jest.fn(), release: jest.fn() };

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: {},
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  mockRecorder.getAvailableInputs.mockReturnValue([BUILT_IN_INPUT]);
});

it('uses the speaker when no headset is connected', async () => {
  await callAudio.startRouting();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shouldRouteThroughEarpiece: false }),
  );
});

if (Platform.OS === 'ios') {
  it('keeps the session in the category that allows recording', async () => {
    await callAudio.startRouting();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
    );
  });
} else {
  it.each([WIRED_INPUT, BLUETOOTH_INPUT])('turns the speakerphone off for $type', async (input) => {
    mockRecorder.getAvailableInputs.mockReturnValue([BUILT_IN_INPUT, input]);

    await callAudio.startRouting();

    expect(setAudioModeAsync).toHaveBeenCalledWith({ shouldRouteThroughEarpiece: true });
  });

  it('selects a Bluetooth headset for the duration of the call', async () => {
    mockRecorder.getAvailableInputs.mockReturnValue([BUILT_IN_INPUT, BLUETOOTH_INPUT]);

    await callAudio.startRouting();
    await callAudio.stopRouting();

    expect(mockRecorder.setInput.mock.calls).toEqual([[BLUETOOTH_INPUT.uid], [BUILT_IN_INPUT.uid]]);
  });
}

import { setAudioModeAsync } from 'expo-audio';
import { LEVEL_INTERVAL_MS } from './audioCapture';
import { audioRecorder } from './audioRecorder';

const mockFileUris = new Set<string>();
const mockRecorder = {
  uri: 'file:///cache/Audio/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
  getStatus: jest.fn(),
};
const listener = { onLevel: jest.fn(), onPartialTranscript: jest.fn(), onEnd: jest.fn() };

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ exists: mockFileUris.has(uri), delete: () => mockFileUris.delete(uri) })),
}));
jest.mock('./exportedFiles', () => ({
  moveToExportDirectory(sourceUri: string, fileName: string) {
    mockFileUris.delete(sourceUri);
    mockFileUris.add(`file:///cache/exports/${fileName}`);
    return Promise.resolve(`file:///cache/exports/${fileName}`);
  },
}));

async function createRecording() {
  return (await audioRecorder.startRecording(listener)).stop();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  mockFileUris.clear();
  mockFileUris.add(mockRecorder.uri);
});

it.each([
  [-160, 0],
  [-27.5, 0.5],
  [0, 1],
  [undefined, 0],
])('reports %s dBFS as level %d', async (metering, expectedLevel) => {
  mockRecorder.getStatus.mockReturnValue({ isRecording: true, metering });
  await audioRecorder.startRecording(listener);

  jest.advanceTimersByTime(LEVEL_INTERVAL_MS);

  expect(listener.onLevel.mock.calls).toEqual([[expectedLevel]]);
});

it('reports an interruption when the system pauses the recorder', async () => {
  mockRecorder.getStatus.mockReturnValue({ isRecording: false });
  await audioRecorder.startRecording(listener);

  jest.advanceTimersByTime(LEVEL_INTERVAL_MS);

  expect(listener.onEnd).toHaveBeenCalledWith('interrupted');
});

it('resolves with an m4a form part', async () => {
  const { formPart } = await createRecording();

  expect(formPart).toMatchObject({ uri: 'file:///cache/exports/voice-log.m4a', type: 'audio/mp4' });
});

it('leaves no file after deleteFile', async () => {
  (await createRecording()).deleteFile();

  expect([...mockFileUris]).toEqual([]);
});

it('leaves the recording audio mode after stopping', async () => {
  await createRecording();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
});

it.each(['prepareToRecordAsync', 'stop'] as const)('leaves no file when %s fails', async (methodName) => {
  mockRecorder[methodName].mockRejectedValueOnce(new Error('Native failure'));

  await expect(createRecording()).rejects.toThrow('Native failure');

  expect([...mockFileUris]).toEqual([]);
});

import { expect, it, vi } from 'vitest';
import { MAX_RECORDING_BYTES } from '@domain/voice/limits';
import { AudioDecodingError } from '../../src/integrations/aiModel';
import { createPatient } from '../factories/users';
import { CANNED_TRANSCRIPT, createFakeAiModel } from '../fakes/aiModel';
import { createRequest, getError, sendRequest, type Caller } from '../support/requests';
import { context, logLines, startTestServer } from '../support/testServer';
import { createM4aHeader, createWavFile } from './audioFactories';

const aiModel = createFakeAiModel();
const { serverUrl } = await startTestServer({
  aiModel,
  config: { ...context.config, HOURLY_TRANSCRIPTION_LIMIT_PER_USER: 1 },
});

async function createCaller(): Promise<Caller> {
  return { ...(await createPatient()), serverUrl };
}

function uploadAudio(caller: Caller, content: Buffer, fields: Record<string, string> = {}) {
  return createRequest(caller, 'post', '/voice/parse')
    .field(fields)
    .attach('audio', content, 'recording.m4a');
}

it('returns the transcript and drafts of a 60 s recording', async () => {
  const response = await uploadAudio(await createCaller(), createM4aHeader(60));

  expect(response.body).toMatchObject({
    transcript: CANNED_TRANSCRIPT,
    drafts: [
      { type: 'carbs', value: 45 },
      { type: 'insulin', value: 6 },
    ],
  });
});

it('identifies the format by content instead of file name', async () => {
  await uploadAudio(await createCaller(), createWavFile());

  expect(aiModel.receivedRecordings.at(-1)?.fileExtension).toBe('wav');
});

it.each([
  ['es-MX', 'es'],
  ['fr', 'en'],
])('transcribes locale %s in language %s', async (locale, expectedLanguage) => {
  await uploadAudio(await createCaller(), createWavFile(), { locale });

  expect(aiModel.receivedRecordings.at(-1)?.language).toBe(expectedLanguage);
});

it('returns no drafts for a silent recording', async () => {
  vi.spyOn(aiModel, 'transcribeAudio').mockResolvedValue('');

  const response = await uploadAudio(await createCaller(), createWavFile());

  expect(response.body).toEqual({ transcript: '', drafts: [] });
});

it.each([
  ['an empty file', 400, 'invalid_audio', Buffer.alloc(0)],
  ['a file that is not audio', 400, 'invalid_audio', Buffer.from('%PDF-1.7 not a recording')],
  ['a file over the size limit', 413, 'payload_too_large', Buffer.alloc(MAX_RECORDING_BYTES + 1)],
  ['a 90 s m4a file', 413, 'audio_too_long', createM4aHeader(90)],
  ['a 90 s m4a file with 64-bit times', 413, 'audio_too_long', createM4aHeader(90, 1)],
  ['a 90 s wav file', 413, 'audio_too_long', createWavFile(90)],
])('refuses %s with %i %s', async (_description, status, code, content) => {
  const response = await uploadAudio(await createCaller(), content);

  expect(getError(response)).toEqual({ status, code });
});

it('refuses audio and text in one request', async () => {
  const response = await uploadAudio(await createCaller(), createWavFile(), { text: '6 units' });

  expect(getError(response)).toEqual({ status: 400, code: 'invalid_request' });
});

it.each<[number, string, Error]>([
  [400, 'invalid_audio', new AudioDecodingError('Truncated file')],
  [503, 'model_unavailable', new Error('Connection refused')],
])('returns %i %s when the model throws %s', async (status, code, error) => {
  vi.spyOn(aiModel, 'transcribeAudio').mockRejectedValue(error);

  const response = await uploadAudio(await createCaller(), createWavFile());

  expect(getError(response)).toEqual({ status, code });
});

it("keeps the text of the model's error out of the log", async () => {
  vi.spyOn(aiModel, 'transcribeAudio').mockRejectedValue(new Error(`Failed after "${CANNED_TRANSCRIPT}"`));

  await uploadAudio(await createCaller(), createWavFile());

  expect(logLines.find((line) => line.includes('Transcription failed'))).not.toContain(CANNED_TRANSCRIPT);
});

it('returns 429 past the hourly transcription limit', async () => {
  const caller = await createCaller();
  await uploadAudio(caller, createWavFile());

  const response = await uploadAudio(caller, createWavFile());

  expect(getError(response)).toEqual({ status: 429, code: 'rate_limited' });
});

it('still parses text past the hourly transcription limit', async () => {
  const caller = await createCaller();
  await uploadAudio(caller, createWavFile());

  const response = await sendRequest(caller, 'post', '/voice/parse', { text: '6 units' });

  expect(response.status).toBe(200);
});

it('returns model_not_configured on a server without a model', async () => {
  const response = await uploadAudio(await createPatient(), createWavFile());

  expect(getError(response)).toEqual({ status: 503, code: 'model_not_configured' });
});

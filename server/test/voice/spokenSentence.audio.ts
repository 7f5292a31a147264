import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { transcribeWithPocketsphinx } from '../../dev/pocketsphinxTranscriber';
import { createPatient } from '../factories/users';
import { createRequest, getError } from '../support/requests';
import { startTestServer } from '../support/testServer';

// The format of expo-audio's HIGH_QUALITY recording preset.
const M4A_ENCODER_ARGUMENTS = '-ar 44100 -ac 2 -c:a aac -b:a 128k';

const { serverUrl } = await startTestServer({ aiModel: { transcribeAudio: transcribeWithPocketsphinx } });

function synthesizeM4a(sentence: string, trailingSilenceSeconds = 0.5): Buffer {
  const directory = mkdtempSync(join(tmpdir(), 'evenday-speech-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const ffmpegArguments = `-loglevel error -i speech.wav -af apad=pad_dur=${trailingSilenceSeconds} ${M4A_ENCODER_ARGUMENTS} speech.m4a`;
  execFileSync('flite', ['-voice', 'rms', '-t', sentence, '-o', 'speech.wav'], { cwd: directory });
  execFileSync('ffmpeg', ffmpegArguments.split(' '), { cwd: directory });
  return readFileSync(join(directory, 'speech.m4a'));
}

async function uploadRecording(content: Buffer) {
  const caller = { ...(await createPatient()), serverUrl };
  return createRequest(caller, 'post', '/voice/parse').attach('audio', content, 'recording.m4a');
}

it('turns a spoken meal and dose into two drafts', async () => {
  const response = await uploadRecording(synthesizeM4a('ate 45 grams of carbs and took 6 units of insulin'));

  expect(response.body).toMatchObject({
    drafts: [
      { type: 'carbs', value: 45, unit: 'g' },
      { type: 'insulin', value: 6, unit: 'units' },
    ],
  });
});

it('creates no draft from unrelated speech', async () => {
  const response = await uploadRecording(synthesizeM4a('the weather is very nice in the city'));

  expect(response.body).toMatchObject({ drafts: [] });
});

it('refuses an encoded recording over the duration limit', async () => {
  const response = await uploadRecording(synthesizeM4a('six units', 70));

  expect(getError(response)).toEqual({ status: 413, code: 'audio_too_long' });
});

it('refuses a truncated recording', async () => {
  const response = await uploadRecording(synthesizeM4a('six units').subarray(0, 2000));

  expect(getError(response)).toEqual({ status: 400, code: 'invalid_audio' });
});

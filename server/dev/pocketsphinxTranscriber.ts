import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { SECOND_MS } from '@domain/calendar';
import { AudioDecodingError, type AudioRecording } from '../src/integrations/aiModel';

const PROCESS_TIMEOUT_MS = 30 * SECOND_MS;
// The acoustic model expects 16 kHz, mono, 16-bit samples.
const FFMPEG_ARGUMENTS = '-nostdin -protocol_whitelist file -i upload -ar 16000 -ac 1 -f s16le speech.raw';
const POCKETSPHINX_ARGUMENTS = '-adcin yes -cepdir . -cepext .raw -ctl utterances -hyp hypothesis';
/** pocketsphinx_batch appends the utterance ID and score to each hypothesis: "six units (speech -1525)". */
const HYPOTHESIS_SUFFIX_PATTERN = /\(speech -?\d+\)/;

const runProcess = promisify(execFile);

export function isPocketsphinxInstalled(): boolean {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return ['ffmpeg', 'pocketsphinx_batch'].every((program) =>
    directories.some((directory) => existsSync(join(directory, program))),
  );
}

/** English only. Both programs need seekable input, so the audio is in a temporary directory during the call. */
export async function transcribeWithPocketsphinx({ data }: AudioRecording): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'evenday-audio-'));
  const options = { cwd: directory, timeout: PROCESS_TIMEOUT_MS };
  try {
    await writeFile(join(directory, 'upload'), data);
    await writeFile(join(directory, 'utterances'), 'speech\n');
    await runProcess('ffmpeg', FFMPEG_ARGUMENTS.split(' '), options).catch((error: unknown) => {
      throw new AudioDecodingError('ffmpeg could not decode the file', { cause: error });
    });
    await runProcess('pocketsphinx_batch', POCKETSPHINX_ARGUMENTS.split(' '), options);
    const hypothesis = await readFile(join(directory, 'hypothesis'), 'utf8');
    return hypothesis.replace(HYPOTHESIS_SUFFIX_PATTERN, '').trim();
  } finally {
    await rm(directory, { recursive: true });
  }
}

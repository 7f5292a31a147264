import { SECOND_MS } from '@domain/calendar';

interface AudioFileInfo {
  fileExtension: string;
  /** Null for a container whose header has no duration. Only the size limit bounds such a file. */
  durationMs: number | null;
}

const HEADER_BYTE_COUNT = 12;

/** Matched against the first bytes in hexadecimal. A client's file name and content type prove nothing. */
const SIGNATURE_BY_EXTENSION = {
  m4a: /^.{8}66747970/, // "ftyp" at offset 4
  wav: /^52494646.{8}57415645/, // "RIFF", size, "WAVE"
  webm: /^1a45dfa3/,
  ogg: /^4f676753/, // "OggS"
  flac: /^664c6143/, // "fLaC"
  mp3: /^(494433|ff[ef][23ab])/, // "ID3" or a layer III frame header
};

/** Reads the movie header box (ISO/IEC 14496-12), whose version 1 has 64-bit times. */
function readMp4DurationMs(data: Buffer): number | null {
  const typeOffset = data.lastIndexOf('mvhd');
  const box = data.subarray(typeOffset + 'mvhd'.length);
  if (typeOffset < 0 || box.length < 32) return null;
  const [ticksPerSecond, tickCount] =
    box.readUInt8(0) === 1
      ? [box.readUInt32BE(20), Number(box.readBigUInt64BE(24))]
      : [box.readUInt32BE(12), box.readUInt32BE(16)];
  return (tickCount / ticksPerSecond) * SECOND_MS;
}

function readWavDurationMs(data: Buffer): number | null {
  const chunkOffset = data.indexOf('fmt ');
  const formatChunk = data.subarray(chunkOffset);
  if (chunkOffset < 0 || formatChunk.length < 20) return null;
  const bytesPerSecond = formatChunk.readUInt32LE(16);
  return (data.length / bytesPerSecond) * SECOND_MS;
}

/** Returns null when `data` is not in an audio container that the transcription protocol accepts. */
export function inspectAudioFile(data: Buffer): AudioFileInfo | null {
  const header = data.toString('hex', 0, HEADER_BYTE_COUNT);
  const fileExtension = Object.entries(SIGNATURE_BY_EXTENSION).find(([, signature]) =>
    signature.test(header),
  )?.[0];
  if (!fileExtension) return null;
  if (fileExtension === 'm4a') return { fileExtension, durationMs: readMp4DurationMs(data) };
  return { fileExtension, durationMs: fileExtension === 'wav' ? readWavDurationMs(data) : null };
}

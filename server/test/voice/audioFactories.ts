const WAV_BYTES_PER_SECOND = 16_000;
const MP4_TICKS_PER_SECOND = 1000;

/** Silence as 8 kHz, mono, 16-bit PCM. */
export function createWavFile(durationSeconds = 1): Buffer {
  const samples = Buffer.alloc(durationSeconds * WAV_BYTES_PER_SECOND);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(WAV_BYTES_PER_SECOND / 2, 24);
  header.writeUInt32LE(WAV_BYTES_PER_SECOND, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

function createMp4Box(type: string, content: Buffer): Buffer {
  const header = Buffer.alloc(8);
  header.writeUInt32BE(header.length + content.length);
  header.write(type, 4);
  return Buffer.concat([header, content]);
}

/** The boxes that identify an m4a file and its duration, without a track. */
export function createM4aHeader(durationSeconds = 1, boxVersion: 0 | 1 = 0): Buffer {
  const movieHeader = Buffer.alloc(112);
  movieHeader.writeUInt8(boxVersion);
  movieHeader.writeUInt32BE(MP4_TICKS_PER_SECOND, boxVersion === 1 ? 20 : 12);
  movieHeader.writeUInt32BE(durationSeconds * MP4_TICKS_PER_SECOND, boxVersion === 1 ? 28 : 16);
  return Buffer.concat([
    createMp4Box('ftyp', Buffer.from('M4A \0\0\0\0')),
    createMp4Box('moov', createMp4Box('mvhd', movieHeader)),
  ]);
}

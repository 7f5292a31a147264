import { SECOND_MS } from '../calendar';

export const MAX_RECORDING_DURATION_MS = 60 * SECOND_MS;
/** 60 s is about 1 MB as 128 kbit/s AAC, and about 2 MB as 16 kHz mono WAV. */
export const MAX_RECORDING_BYTES = 4 * 1024 * 1024;
export const MAX_TRANSCRIPT_LENGTH = 2000;

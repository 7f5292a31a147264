import type { Sentence } from './conversation';

interface TranscriptSegment {
  text: string;
  isRecognized: boolean;
}

/** Splits the text at its spans, which can be unordered and can overlap. */
export function splitTranscript({ text, spans }: Sentence): TranscriptSegment[] {
  const offsets = new Set([0, ...spans.flatMap(({ start, end }) => [start, end])]);
  const startOffsets = [...offsets]
    .filter((offset) => offset < text.length)
    .sort((left, right) => left - right);
  return startOffsets.map((offset, index) => ({
    text: text.slice(offset, startOffsets[index + 1]),
    isRecognized: spans.some(({ start, end }) => start <= offset && offset < end),
  }));
}

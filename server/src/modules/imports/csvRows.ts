import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { ApiError } from '../../http/errors';

export interface CsvRow {
  /** The line on which the row starts, from 1. */
  line: number;
  cells: string[];
  isMalformed: boolean;
}

/** It is also the maximum row size. */
const CHUNK_BYTES = 16 * 1024;
/** Bounds the time for a file of very short lines. A sensor export of the maximum size has half as many. */
const MAX_LINE_COUNT = 1_000_000;

const BYTE_ORDER_MARK = Buffer.from(Papa.BYTE_ORDER_MARK);
const CR = 0x0d;
const LF = 0x0a;

export const DELIMITERS = [',', ';', '\t', '|'];

/** Replaces each lone CR in place. CRLF and the CRCRLF of some Clarity files can stay, because cells are trimmed. */
export function normalizeLineBreaks(bytes: Buffer): void {
  for (let index = bytes.indexOf(CR); index >= 0; index = bytes.indexOf(CR, index + 1)) {
    const nextByte = bytes[index + 1] === CR ? bytes[index + 2] : bytes[index + 1];
    if (nextByte !== LF) bytes[index] = LF;
  }
}

export function requireUtf8(bytes: Buffer): void {
  if (!isUtf8(bytes)) {
    throw new ApiError(
      'invalid_encoding',
      'file is not UTF-8 text; upload the original export or "CSV UTF-8"',
    );
  }
}

/** Yields the non-blank rows of `bytes` one chunk at a time, so that the caller can yield to the event loop. */
export function* readRowChunks(bytes: Buffer, delimiter: string): Generator<CsvRow[], void> {
  let offset = 0;
  let line = 1;
  while (offset < bytes.length) {
    if (line > MAX_LINE_COUNT) {
      throw new ApiError('payload_too_large', `file exceeds ${MAX_LINE_COUNT} lines`);
    }
    // Papa would drop the mark from its cursor, which would shift the next offset.
    if (BYTE_ORDER_MARK.equals(bytes.subarray(offset, offset + BYTE_ORDER_MARK.length))) {
      offset += BYTE_ORDER_MARK.length;
    }
    const chunk = bytes.toString('utf8', offset, offset + CHUNK_BYTES);
    const results: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(chunk, { delimiter, newline: '\n', step: (result) => results.push(result) });
    // The chunk boundary can split the last row, so the next chunk starts with that row.
    if (offset + CHUNK_BYTES < bytes.length) results.pop();

    const rows: CsvRow[] = [];
    let rowOffset = 0;
    for (const { data, errors, meta } of results) {
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells, isMalformed: errors.length > 0 });
      line += chunk.slice(rowOffset, meta.cursor).split('\n').length - 1;
      rowOffset = meta.cursor;
    }
    if (rowOffset === 0) {
      yield [{ line, cells: [], isMalformed: true }];
      return;
    }
    offset += Buffer.byteLength(chunk.slice(0, rowOffset));
    yield rows;
  }
}

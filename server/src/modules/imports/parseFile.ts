import { DAY_MS } from '@domain/calendar';
import {
  MAX_ENTRY_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  normalizeEntryValue,
  SERVER_FUTURE_TOLERANCE_MS,
  UNITS_BY_ENTRY_TYPE,
  type EntryType,
  type EntryUnit,
} from '@domain/entries';
import type { DateOrder, ImportFormat } from '@domain/imports';
import { ApiError } from '../../http/errors';
import { isPlausibleTime } from '../sync/collections';
import { dependsOnDateOrder, readFileRows, recognizeFile, resolveDateOrder } from './fileRows';
import type { EntryDraft, RowContent } from './formats/types';
import { createImportKeyGenerator } from './identifiers';
import { MAX_LISTED_SKIPPED_ROW_COUNT, type SkippedRow, type SkipReason } from './schemas';
import { createTimeResolver } from './timeResolver';
import { parseTimestamp } from './timestamps';

/** Bounds memory for rows that hold several values. A sensor export of the maximum size has fewer. */
const MAX_ENTRY_COUNT = 600_000;
const BATCH_SIZE = 1000;

export interface ParsedEntry extends EntryDraft {
  importKey: string;
  value: number;
  unit: EntryUnit;
  occurredAtMs: number;
}

export interface ParsedFile {
  format: ImportFormat;
  dateOrder: DateOrder | null;
  scanCount: number;
  skippedRowCount: number;
  skippedRows: SkippedRow[];
}

export interface ParseOptions {
  timezone: string;
  dateOrder?: DateOrder;
  now: Date;
}

/** Returns the value to store, or the reason why the draft cannot be stored. */
function validateDraft(draft: EntryDraft, unit: EntryUnit): number | SkipReason {
  if (typeof draft.value === 'string') return draft.value;
  const { note = '', insulinName, activityKind, medicationName } = draft;
  const names = [insulinName, activityKind, medicationName];
  if (note.length > MAX_NOTE_LENGTH || names.some((name = '') => name.length > MAX_ENTRY_NAME_LENGTH)) {
    return 'text_too_long';
  }
  return normalizeEntryValue(draft.value, unit) ?? 'value_out_of_range';
}

/** Passes the file's valid entries to `handleBatch` in row order, so that they are never all in memory. */
export async function parseFile(
  bytes: Buffer,
  options: ParseOptions,
  handleBatch: (batch: ParsedEntry[]) => Promise<void> | void,
): Promise<ParsedFile> {
  const file = recognizeFile(bytes);
  const resolveTime = createTimeResolver(options.timezone);
  const generateImportKey = createImportKeyGenerator();
  const pendingEntries: ParsedEntry[] = [];
  let entryCount = 0;
  const latestWallClockMs = options.now.getTime() + SERVER_FUTURE_TOLERANCE_MS + DAY_MS;
  const result: ParsedFile = {
    format: file.format,
    dateOrder: null,
    scanCount: 0,
    skippedRowCount: 0,
    skippedRows: [],
  };

  function skipRow(line: number, reason: SkipReason, entryType: EntryType | null = null): void {
    result.skippedRowCount += 1;
    if (result.skippedRowCount <= MAX_LISTED_SKIPPED_ROW_COUNT) {
      result.skippedRows.push({ line, reason, entryType });
    }
  }

  function addEntries(line: number, content: RowContent): void {
    const timestamp = parseTimestamp(content.timestamp, result.dateOrder ?? 'day_first');
    if (!timestamp) {
      skipRow(line, 'invalid_date');
      return;
    }
    // Checked before the zone lookup too, because that memoizes an offset for each day that it sees.
    const isNearRange = timestamp.wallClockMs > 0 && timestamp.wallClockMs < latestWallClockMs;
    const occurredAtMs = isNearRange ? resolveTime(timestamp, content.sensor) : timestamp.wallClockMs;
    if (!isPlausibleTime(occurredAtMs, options.now.getTime())) {
      skipRow(line, 'time_out_of_range');
      return;
    }
    if (content.drafts.length === 0) skipRow(line, 'unsupported_record');
    for (const draft of content.drafts) {
      const unit = draft.unit ?? UNITS_BY_ENTRY_TYPE[draft.type][0];
      const value = validateDraft(draft, unit);
      if (typeof value === 'string') {
        skipRow(line, value, draft.type);
      } else {
        const importKey = generateImportKey(draft.type, timestamp.wallClockMs, value);
        pendingEntries.push({ occurredAtMs, importKey, ...draft, value, unit });
        entryCount += 1;
      }
    }
  }

  let isDateOrderResolved = false;
  for await (const rows of readFileRows(file)) {
    if (!isDateOrderResolved && rows.some(({ content }) => dependsOnDateOrder(content))) {
      result.dateOrder = await resolveDateOrder(file, options.dateOrder);
      isDateOrderResolved = true;
    }
    for (const { line, content } of rows) {
      if (content === 'scan') result.scanCount += 1;
      else if (content === 'invalid_row') skipRow(line, content);
      else if (content !== 'metadata') addEntries(line, content);
    }
    if (entryCount > MAX_ENTRY_COUNT) {
      throw new ApiError('payload_too_large', `file exceeds ${MAX_ENTRY_COUNT} entries`);
    }
    while (pendingEntries.length >= BATCH_SIZE) await handleBatch(pendingEntries.splice(0, BATCH_SIZE));
  }
  await handleBatch(pendingEntries);
  return result;
}

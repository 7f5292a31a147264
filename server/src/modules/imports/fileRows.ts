import { setImmediate } from 'node:timers/promises';
import { IMPORT_FORMAT_NAMES, IMPORT_FORMATS, type DateOrder, type ImportFormat } from '@domain/imports';
import { getLocalDate } from '@domain/calendar';
import { ApiError } from '../../http/errors';
import { DELIMITERS, normalizeLineBreaks, readRowChunks, requireUtf8, type CsvRow } from './csvRows';
import { createClarityParser } from './formats/clarity';
import { createEvendayParser } from './formats/evenday';
import { createLibreViewParser } from './formats/libreView';
import { createMySugrParser } from './formats/mySugr';
import type { RowContent, RowParser, RowParserFactory } from './formats/types';
import { parseTimestamp } from './timestamps';

const PARSER_FACTORIES: Record<ImportFormat, RowParserFactory> = {
  dexcom_clarity: createClarityParser,
  libreview: createLibreViewParser,
  mysugr: createMySugrParser,
  evenday: createEvendayParser,
};

interface RecognizedFile {
  bytes: Buffer;
  format: ImportFormat;
  delimiter: string;
  header: CsvRow;
  parseRow: RowParser;
}

interface FileRow {
  line: number;
  content: ReturnType<RowParser>;
}

/** Searches the first chunk for a known header. Title rows would mislead a delimiter guess, so each is tried. */
export function recognizeFile(bytes: Buffer): RecognizedFile {
  requireUtf8(bytes);
  normalizeLineBreaks(bytes);
  for (const delimiter of DELIMITERS) {
    const [rows = []] = readRowChunks(bytes, delimiter);
    for (const header of rows) {
      for (const format of IMPORT_FORMATS) {
        const parseRow = PARSER_FACTORIES[format](header.cells);
        if (parseRow) return { bytes, format, delimiter, header, parseRow };
      }
    }
  }
  const formatNames = Object.values(IMPORT_FORMAT_NAMES).join(', ');
  throw new ApiError(
    'unknown_format',
    `file has no header row with the columns, in their original order, of a supported export: ${formatNames}`,
    {
      supportedFormats: IMPORT_FORMATS,
    },
  );
}

function parseDataRow({ header, parseRow }: RecognizedFile, { line, cells, isMalformed }: CsvRow): FileRow {
  // An unbalanced quote absorbs the rows after it, so skipping this row would drop them unreported.
  if (isMalformed) {
    throw new ApiError('malformed_csv', `Row on line ${line} has an unbalanced quote or is too long`, {
      line,
    });
  }
  const hasExtraCells = cells.slice(header.cells.length).some(Boolean);
  return { line, content: hasExtraCells ? 'invalid_row' : parseRow(cells) };
}

/** Yields the rows below the header in chunks, and lets the event loop run between chunks. */
export async function* readFileRows(file: RecognizedFile): AsyncGenerator<FileRow[]> {
  for (const rows of readRowChunks(file.bytes, file.delimiter)) {
    yield rows.filter((row) => row.line > file.header.line).map((row) => parseDataRow(file, row));
    await setImmediate();
  }
}

/** A date that starts with the year is the same in both orders. */
export function dependsOnDateOrder(content: FileRow['content']): content is RowContent {
  return typeof content !== 'string' && !/^\d{4}/.test(content.timestamp);
}

/**
 * Returns the order that the file's first unambiguous date reveals, else `requestedOrder`.
 * Returns null when no date depends on the order.
 */
export async function resolveDateOrder(
  file: RecognizedFile,
  requestedOrder: DateOrder | undefined,
): Promise<DateOrder | null> {
  let example: { line: number; timestamp: string; dayFirstMs: number; monthFirstMs: number } | undefined;
  for await (const rows of readFileRows(file)) {
    for (const { line, content } of rows) {
      if (!dependsOnDateOrder(content)) continue;
      const dayFirstMs = parseTimestamp(content.timestamp, 'day_first')?.wallClockMs;
      const monthFirstMs = parseTimestamp(content.timestamp, 'month_first')?.wallClockMs;
      if (dayFirstMs === monthFirstMs) continue;
      if (monthFirstMs === undefined) return 'day_first';
      if (dayFirstMs === undefined) return 'month_first';
      example ??= { line, timestamp: content.timestamp, dayFirstMs, monthFirstMs };
    }
  }
  if (!example) return null;
  if (requestedOrder) return requestedOrder;
  throw new ApiError(
    'date_order_required',
    `Date "${example.timestamp}" on line ${example.line} is ambiguous; set dateOrder to day_first or month_first`,
    {
      line: example.line,
      exampleDate: example.timestamp,
      dayFirstDate: getLocalDate(example.dayFirstMs, 'UTC'),
      monthFirstDate: getLocalDate(example.monthFirstMs, 'UTC'),
    },
  );
}

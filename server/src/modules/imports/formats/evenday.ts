import Papa from 'papaparse';
import { z } from 'zod';
import { getUtcOffsetMs } from '@domain/calendar';
import {
  ENTRY_TYPES,
  GLUCOSE_CONTEXTS,
  INSULIN_ACTION_CLASSES,
  UNITS_BY_ENTRY_TYPE,
  type EntryUnit,
} from '@domain/entries';
import { convertFromMgdl } from '@domain/glucose';
import { hasAmbiguousSeparator, parseDecimal } from '@domain/numbers';
import { idSchema } from '../../../http/schemas';
import { entryFieldsSchema, type Entry } from '../../sync/recordSchemas';
import type { EntryDraft, RowParser } from './types';

const COLUMN_NAMES = [
  'occurredAt',
  'type',
  'value',
  'unit',
  'glucoseMmolL',
  'glucoseContext',
  'insulinName',
  'insulinActionClass',
  'rxcui',
  'activityKind',
  'medicationName',
  'note',
  'source',
  'id',
] as const;
const REQUIRED_COLUMN_NAMES = ['occurredAt', 'type', 'value', 'unit', 'id'];

const UNIT_LABELS: Record<EntryUnit, string> = {
  mgdl: 'mg/dL',
  g: 'g',
  units: 'units',
  min: 'min',
  mg: 'mg',
  mcg: 'mcg',
  tablets: 'tablets',
  percent: '%',
  mmolmol: 'mmol/mol',
};

/** Also matches a formula behind apostrophes, so that removing one apostrophe restores any text. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const LINE_BREAK = '\r\n';

/** The byte order mark makes Excel read the file as UTF-8. */
export const LOGBOOK_CSV_HEADER = `${Papa.BYTE_ORDER_MARK}${COLUMN_NAMES.join(',')}${LINE_BREAK}`;

const rowSchema = z.object({
  id: idSchema.optional(),
  occurredAt: z.string().default(''),
  type: z.enum(ENTRY_TYPES),
  value: z.string().default(''),
  unit: z.string(),
  glucoseContext: z.enum(GLUCOSE_CONTEXTS).optional(),
  insulinName: z.string().optional(),
  insulinActionClass: z.enum(INSULIN_ACTION_CLASSES).optional(),
  rxcui: entryFieldsSchema.shape.rxcui,
  activityKind: z.string().optional(),
  medicationName: z.string().optional(),
  note: z.string().optional(),
});

/** ISO 8601 in local time with its offset. `getUtcOffsetMs` is memoized, unlike date-fns' zone formatting. */
function formatLocalTimestamp(timeMs: number, timeZone: string): string {
  const offsetMs = getUtcOffsetMs(timeMs, timeZone);
  const wallClockTime = new Date(timeMs + offsetMs).toISOString().replace(/(\.000)?Z$/, '');
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${wallClockTime}${offsetMs < 0 ? '-' : '+'}${offset}`;
}

export function formatLogbookRows(entries: Entry[], timeZone: string): string {
  const rows = entries.map((entry) => ({
    ...entry,
    occurredAt: formatLocalTimestamp(Date.parse(entry.occurredAt), timeZone),
    unit: UNIT_LABELS[entry.unit],
    glucoseMmolL: entry.type === 'glucose' ? convertFromMgdl(entry.value, 'mmoll') : null,
  }));
  const options = { columns: [...COLUMN_NAMES], header: false, escapeFormulae: FORMULA_PATTERN };
  return Papa.unparse(rows, { ...options, newline: LINE_BREAK }) + LINE_BREAK;
}

function unescapeCell(cell: string | undefined): string | undefined {
  if (!cell) return undefined;
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Values have at most two decimals, so three digits after a separator come from a spreadsheet's format. */
function parseValue(text: string): EntryDraft['value'] {
  return hasAmbiguousSeparator(text) ? 'invalid_value' : (parseDecimal(text) ?? 'invalid_value');
}

export function createEvendayParser(header: string[]): RowParser | null {
  const findColumnIndex = (name: string): number =>
    header.findIndex((cell) => cell.toLowerCase() === name.toLowerCase());
  if (REQUIRED_COLUMN_NAMES.some((name) => findColumnIndex(name) < 0)) return null;
  const columns = COLUMN_NAMES.map((name) => ({ name, index: findColumnIndex(name) }));

  return (cells) => {
    const record = Object.fromEntries(columns.map(({ name, index }) => [name, unescapeCell(cells[index])]));
    const row = rowSchema.safeParse(record).data;
    if (!row) return 'invalid_row';
    const { occurredAt, ...fields } = row;
    const unit = UNITS_BY_ENTRY_TYPE[row.type].find((name) => UNIT_LABELS[name] === row.unit);
    if (!unit || (row.type === 'medication' && !row.medicationName)) return 'invalid_row';
    const insulinActionClass = row.type === 'insulin' ? (row.insulinActionClass ?? 'unknown') : undefined;
    return {
      timestamp: occurredAt,
      drafts: [{ ...fields, value: parseValue(row.value), unit, insulinActionClass }],
    };
  };
}

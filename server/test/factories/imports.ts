import Papa from 'papaparse';
import { z } from 'zod';
import { createRequest, type Caller, type TestResponse } from '../support/requests';
import { postSync, type RecordJson } from './records';

/** The cells of a row by column index. Other cells are blank. */
type SparseRow = Record<number, string | undefined>;

function buildCsv(columnCount: number, rows: SparseRow[]): string {
  const cellRows = rows.map((row) => Array.from({ length: columnCount }, (_, index) => row[index] ?? ''));
  return Papa.unparse(cellRows, { newline: '\n' });
}

export function buildClarityFile(rows: SparseRow[], unit = 'mg/dL'): string {
  const header = {
    0: 'Index',
    1: 'Timestamp',
    7: `Glucose Value (${unit})`,
    11: `Rate of Change (${unit}/min)`,
  };
  return buildCsv(14, [header, ...rows]);
}

export function buildClarityReading(value = '120', timestamp = '2026-12-20T08:00:00'): SparseRow {
  return { 1: timestamp, 2: 'EGV', 7: value };
}

export function buildLibreViewFile(rows: SparseRow[], unit = 'mg/dL'): string {
  const header = {
    0: 'Gerät',
    4: `Verlauf ${unit}`,
    5: `Scan ${unit}`,
    14: `Teststreifen ${unit}`,
    15: 'Keton mmol/L',
  };
  const dataRows = rows.map((row) => ({ 2: '20-12-2026 08:00', 3: '0', ...row }));
  return `Glukose-Werte,Erstellt am,21-12-2026 09:00 UTC\n${buildCsv(19, [header, ...dataRows])}`;
}

export function buildMySugrFile(rows: SparseRow[], a1cUnit = 'Percent'): string {
  const header = { 0: 'Date', 1: 'Time', 3: 'Blood Sugar Measurement (mg/dL)', 21: `HbA1c (${a1cUnit})` };
  return buildCsv(28, [header, ...rows.map((row) => ({ 0: 'Dec 20, 2026', 1: '8:00:00 AM', ...row }))]);
}

export async function postImport(
  patient: Caller,
  content: string | Buffer,
  fields: Record<string, string> = {},
): Promise<TestResponse> {
  return createRequest(patient, 'post', '/imports')
    .field(fields)
    .attach('file', Buffer.from(content), 'export.csv');
}

export async function createImport(
  patient: Caller,
  content = buildClarityFile([buildClarityReading()]),
): Promise<{ id: string }> {
  return z.object({ id: z.string() }).parse((await postImport(patient, content)).body);
}

/** The entries that a newly signed-in phone would hold. */
export async function listSyncedEntries(patient: Caller): Promise<RecordJson[]> {
  return (await postSync(patient)).entries.filter((entry) => !entry.deletedAt);
}

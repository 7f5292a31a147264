import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { normalizeEntryValue } from '@domain/entries';
import { ApiError } from '../../src/http/errors';
import { MAX_LISTED_SKIPPED_ROW_COUNT } from '../../src/modules/imports/schemas';
import {
  buildClarityFile,
  buildClarityReading,
  buildLibreViewFile,
  buildMySugrFile,
} from '../factories/imports';
import { parseText } from './parseText';

const FILES = {
  dexcom_clarity: buildClarityFile([buildClarityReading('6.5')], 'mmol/L'),
  libreview: buildLibreViewFile([{ 4: '6.5' }], 'mmol/L'),
  mysugr: buildMySugrFile([{ 7: '6.5' }]),
  evenday: 'id,occurredAt,type,unit,value\n,2026-12-20T08:00:00Z,insulin,units,6.5',
};

function rewriteCsv(text: string, config: Papa.UnparseConfig) {
  return Papa.unparse(Papa.parse<string[]>(text, { delimiter: ',' }).data, config);
}

describe.each(Object.entries(FILES))('a %s file', (format, file) => {
  it.each([
    ['CRLF', file.replaceAll('\n', '\r\n')],
    ['CR', `${file.replaceAll('\n', '\r')}\r`],
    ['quoted cells and CRCRLF', rewriteCsv(file, { quotes: true, newline: '\r\r\n' })],
    ['a byte order mark', `\ufeff${file}`],
    ['tabs', rewriteCsv(file, { delimiter: '\t' })],
    ['semicolons and decimal commas', rewriteCsv(file.replace('6.5', '"6,5"'), { delimiter: ';' })],
    ['blank rows', `\n${file.replaceAll('\n', '\n\n,,,\n')}\n\n`],
    ['a title row', `My data; December\n${file}`],
  ])('gives the same entry with %s', async (_title, variant) => {
    const [expectedEntry] = (await parseText(file)).entries;

    expect(await parseText(variant)).toMatchObject({ format, entries: [expectedEntry], skippedRows: [] });
  });

  it('lists a row that an unquoted decimal comma splits', async () => {
    expect(await parseText(file.replace('6.5', '6,5'))).toMatchObject({
      entries: [],
      skippedRows: [{ reason: 'invalid_row' }],
    });
  });

  it('gives valid entries or a 422 error after arbitrary edits', async () => {
    const insertion = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('"', ',', ';', '\n', '\r', '-', '999'),
    );
    const edit = fc.tuple(fc.nat(file.length), fc.nat(5), insertion);
    const property = fc.asyncProperty(fc.array(edit, { maxLength: 3 }), (edits) => {
      let text = file;
      for (const [index, deleteCount, inserted] of edits) {
        text = text.slice(0, index) + inserted + text.slice(index + deleteCount);
      }
      return parseText(text).then(
        ({ entries }) =>
          entries.every(
            ({ value, unit, occurredAtMs }) => normalizeEntryValue(value, unit) === value && occurredAtMs > 0,
          ),
        (error: unknown) => error instanceof ApiError && error.status === 422,
      );
    });

    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

it.each([
  ['\n', '\r'],
  ['\r', '\n'],
  ['\r\n', '\r'],
])('reads every row when the line break changes from %j to %j', async (firstBreak, secondBreak) => {
  const file = buildClarityFile([buildClarityReading('100'), buildClarityReading('110')]);

  const { entries } = await parseText(file.replaceAll('\n', secondBreak).replace(secondBreak, firstBreak));

  expect(entries).toMatchObject([{ value: 100 }, { value: 110 }]);
});

it('keeps multi-line notes and line numbers across chunk boundaries', async () => {
  const note = 'First line\n"Second", line';
  const rows = Array.from({ length: 2000 }, () => ({ 3: '100', 17: note }));

  const { entries, skippedRows } = await parseText(buildMySugrFile([...rows, { 3: '601' }]));

  expect(entries.map((entry) => entry.note)).toEqual(rows.map(() => note));
  expect(skippedRows).toMatchObject([{ line: 4002 }]);
});

it('keeps multi-byte characters intact across chunk boundaries', async () => {
  const note = 'ñ€🍎'.repeat(50);
  const rows = Array.from({ length: 500 }, () => ({ 3: '100', 17: note }));

  const { entries } = await parseText(Papa.BYTE_ORDER_MARK + buildMySugrFile(rows));

  expect(entries.map((entry) => entry.note)).toEqual(rows.map(() => note));
});

it('counts skipped rows beyond the listed ones', async () => {
  const rows = Array.from({ length: MAX_LISTED_SKIPPED_ROW_COUNT + 1 }, () => buildClarityReading('5'));

  const { skippedRows, skippedRowCount } = await parseText(buildClarityFile(rows));

  expect([skippedRows.length, skippedRowCount]).toEqual([MAX_LISTED_SKIPPED_ROW_COUNT, rows.length]);
});

it.each([
  ['an unbalanced quote', '"2026\n,2026-12-20T08:05:00'],
  ['an overlong row', 'a'.repeat(100_000)],
])('names the line of %s', async (_title, row) => {
  await expect(parseText(`${FILES.dexcom_clarity}\n${row}`)).rejects.toMatchObject({
    code: 'malformed_csv',
    details: { line: 3 },
  });
});

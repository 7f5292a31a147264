import { describe, expect, it } from 'vitest';
import {
  buildClarityFile,
  buildClarityReading,
  buildLibreViewFile,
  buildMySugrFile,
} from '../factories/imports';
import { parseText } from './parseText';

describe('Dexcom Clarity', () => {
  it.each([
    ['120', 'mg/dL', 120],
    ['6.7', 'mmol/L', 121],
    ['6,7', 'mmol/l', 121],
    ['High', 'mmol/L', 400],
    ['Low', 'mg/dL', 40],
    ['Hoch', 'mg/dL', 400],
    ['Bajo', 'mg/dl', 40],
  ])('reads %s %s as %i mg/dL', async (cell, unit, value) => {
    const { entries } = await parseText(buildClarityFile([buildClarityReading(cell)], unit));

    expect(entries).toMatchObject([{ type: 'glucose', value, unit: 'mgdl' }]);
  });

  it.each([
    [
      { 2: 'Calibration', 7: '93' },
      { type: 'glucose', value: 93 },
    ],
    [
      { 2: 'Niveles estimados de glucosa', 7: '93' },
      { type: 'glucose', value: 93 },
    ],
    [
      { 2: 'Insulin', 3: 'Fast-Acting', 8: '0.75' },
      { value: 0.75, insulinActionClass: 'rapid' },
    ],
    [
      { 2: 'Insulin', 3: 'Long-Acting', 8: '21.00' },
      { value: 21, insulinActionClass: 'long' },
    ],
    [
      { 2: 'Carbs', 9: '15' },
      { type: 'carbs', value: 15 },
    ],
    [
      { 2: 'Exercise', 10: '01:15:00' },
      { type: 'activity', value: 75 },
    ],
  ])('reads the event %j', async (row, expectedEntry) => {
    const { entries } = await parseText(buildClarityFile([{ 1: '2026-12-20T08:00:00', ...row }]));

    expect(entries).toMatchObject([expectedEntry]);
  });

  it.each([
    { 2: 'Hälytys', 7: '270' },
    { 1: '2026-12-20T08:00:00', 2: 'Alert', 7: '270' },
  ])('ignores the alert threshold %j', async (row) => {
    expect(await parseText(buildClarityFile([row]))).toMatchObject({ entries: [], skippedRows: [] });
  });

  it('lists a sensor reading that has no timestamp', async () => {
    const { skippedRows } = await parseText(buildClarityFile([{ 2: 'EGV', 7: '120', 12: '7500' }]));

    expect(skippedRows).toMatchObject([{ line: 2, reason: 'invalid_date' }]);
  });
});

describe('FreeStyle LibreView', () => {
  it.each([
    [{ 4: '91' }, { type: 'glucose', value: 91 }],
    [
      { 3: '2', 14: '104' },
      { type: 'glucose', value: 104 },
    ],
    [
      { 3: '4', 7: '4,5' },
      { value: 4.5, insulinActionClass: 'rapid' },
    ],
    [
      { 3: '4', 12: '18' },
      { value: 18, insulinActionClass: 'long' },
    ],
    [
      { 3: '4', 7: '5', 16: '4', 17: '1' },
      { type: 'insulin', value: 5 },
    ],
    [
      { 3: '4', 16: '4', 17: '1', 18: '-0,5' },
      { type: 'insulin', value: 4.5 },
    ],
    [
      { 3: '5', 8: '1', 9: '40', 13: 'Toast' },
      { type: 'carbs', value: 40, note: 'Toast' },
    ],
  ])('reads the record %j', async (row, expectedEntry) => {
    expect((await parseText(buildLibreViewFile([row]))).entries).toMatchObject([expectedEntry]);
  });

  it('counts scans and leaves them out', async () => {
    const result = await parseText(buildLibreViewFile([{ 3: '1', 5: '140' }]));

    expect(result).toMatchObject({ entries: [], skippedRows: [], scanCount: 1 });
  });

  it.each([
    [{ 3: '4', 6: '1' }, 'missing_amount'],
    [{ 3: '5', 10: '2' }, 'missing_amount'],
    [{ 3: '6', 13: 'New sensor' }, 'unsupported_record'],
    [{ 3: '3', 15: '0.4' }, 'unsupported_record'],
  ])('lists the record %j as %s', async (row, reason) => {
    expect(await parseText(buildLibreViewFile([row]))).toMatchObject({
      entries: [],
      skippedRows: [{ line: 3, reason }],
    });
  });
});

describe('mySugr', () => {
  it('reads every value of a row', async () => {
    const row = {
      2: 'Lunch,Before the meal',
      3: '186',
      5: '12',
      7: '3',
      11: '45',
      12: 'Rice',
      13: '20',
      17: 'Tired',
    };

    expect((await parseText(buildMySugrFile([row]))).entries).toMatchObject([
      { type: 'glucose', value: 186, glucoseContext: 'before_meal', note: 'Tired' },
      { type: 'carbs', value: 45, note: 'Rice' },
      { type: 'insulin', value: 3, insulinActionClass: 'rapid' },
      { type: 'insulin', value: 12, insulinActionClass: 'long' },
      { type: 'activity', value: 20 },
    ]);
  });

  it.each([
    [{ 4: '5' }, [5]],
    [{ 4: '5', 7: '3', 8: '2' }, [3, 2]],
  ])('counts the bolus in %j once', async (row, expectedValues) => {
    const { entries } = await parseText(buildMySugrFile([row]));

    expect(entries.map((entry) => entry.value)).toEqual(expectedValues);
  });

  it.each([
    ['7.1%', 'Percent', { value: 7.1, unit: 'percent' }],
    ['54', 'mmol/mol', { value: 54, unit: 'mmolmol' }],
  ])('reads the A1c %s under the header unit %s', async (cell, unit, expectedEntry) => {
    expect((await parseText(buildMySugrFile([{ 21: cell }], unit))).entries).toMatchObject([expectedEntry]);
  });

  it("prefers the row's UTC offset to the time zone", async () => {
    const { entries } = await parseText(buildMySugrFile([{ 3: '100', 25: 'GMT-03:00' }]));

    expect(entries).toMatchObject([{ occurredAtMs: Date.parse('2026-12-20T11:00:00Z') }]);
  });

  it.each([
    [{ 8: '0.1' }, 'insulin', 'value_out_of_range'],
    [{ 11: '12abc' }, 'carbs', 'invalid_value'],
    [{ 24: 'Metformin' }, 'medication', 'missing_amount'],
  ])('keeps the reading beside the invalid value %j', async (row, entryType, reason) => {
    expect(await parseText(buildMySugrFile([{ 3: '152', ...row }]))).toMatchObject({
      entries: [{ value: 152 }],
      skippedRows: [{ line: 2, entryType, reason }],
    });
  });

  it('lists a value whose note exceeds the limit', async () => {
    const { skippedRows } = await parseText(buildMySugrFile([{ 3: '152', 17: 'a'.repeat(1001) }]));

    expect(skippedRows).toMatchObject([{ reason: 'text_too_long' }]);
  });
});

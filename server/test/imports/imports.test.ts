import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '@domain/calendar';
import { MAX_IMPORT_BYTES } from '@domain/imports';
import * as syncRevisions from '../../src/modules/sync/revisions';
import {
  buildClarityFile,
  buildClarityReading,
  buildMySugrFile,
  createImport,
  listSyncedEntries,
  postImport,
} from '../factories/imports';
import { buildEntry, postSync } from '../factories/records';
import { createPatient } from '../factories/users';
import { createRequest, getError, sendRequest } from '../support/requests';
import { clock } from '../support/testServer';

const MEAL_FILE = buildMySugrFile([{ 3: '120', 7: '4', 11: '45' }]);

function buildReadingsFile(...values: string[]) {
  return buildClarityFile(values.map((value) => buildClarityReading(value)));
}

describe('POST /imports', () => {
  it("delivers entries after a phone's cursor, in the profile's time zone", async () => {
    const patient = await createPatient({ timezone: 'Europe/Madrid' });
    const { cursor } = await postSync(patient, { entries: [buildEntry()] });

    await postImport(patient, buildReadingsFile('99'));

    expect((await postSync(patient, { cursor })).entries).toMatchObject([
      { value: 99, source: 'import', occurredAt: '2026-12-20T07:00:00.000Z' },
    ]);
  });

  it('previews the format, time zone, dates and counts', async () => {
    const response = await postImport(await createPatient(), MEAL_FILE, {
      dryRun: 'true',
      timezone: 'Asia/Tokyo',
    });

    expect(response.body).toMatchObject({
      id: null,
      format: 'mysugr',
      timezone: 'Asia/Tokyo',
      firstOccurredAt: '2026-12-19T23:00:00.000Z',
      entryCounts: { glucose: 1, carbs: 1, insulin: 1, activity: 0 },
    });
  });

  it('stores nothing in a dry run', async () => {
    const patient = await createPatient();

    await postImport(patient, MEAL_FILE, { dryRun: 'true' });

    expect(await listSyncedEntries(patient)).toEqual([]);
  });

  it('stores nothing when the last write fails', async () => {
    const patient = await createPatient();
    vi.spyOn(syncRevisions, 'saveSyncRevisions').mockRejectedValueOnce(new Error('Connection lost'));
    await postImport(patient, MEAL_FILE);

    expect((await postImport(patient, MEAL_FILE)).body).toMatchObject({ duplicateCount: 0 });
  });

  it('leaves out excluded types', async () => {
    const patient = await createPatient();

    await postImport(patient, MEAL_FILE, { excludedTypes: 'insulin,carbs' });

    expect(await listSyncedEntries(patient)).toMatchObject([{ type: 'glucose' }]);
  });

  it('counts readings under 54 and over 300 for one summary alert', async () => {
    const response = await postImport(
      await createPatient(),
      buildReadingsFile('Low', '53', '54', '300', '301'),
    );

    expect(response.body).toMatchObject({ alertCounts: { low: 2, high: 1 } });
  });

  it.each([
    [4, '08:15', [{ type: 'insulin', entryCount: 1, example: { value: 4 } }]],
    [4, '08:16', []],
    [5, '08:00', []],
  ])('compares 4 units at 08:00 with a logged dose of %i at %s', async (value, time, resemblances) => {
    const patient = await createPatient();
    const dose = buildEntry({ type: 'insulin', unit: 'units', value, occurredAt: `2026-12-20T${time}:00Z` });
    await postSync(patient, { entries: [dose] });

    expect((await postImport(patient, MEAL_FILE, { dryRun: 'true' })).body).toMatchObject({ resemblances });
  });

  it.each([
    { code: 'unknown_format', status: 422, content: '' },
    { code: 'invalid_encoding', status: 422, content: Buffer.from(`Café\n${MEAL_FILE}`, 'latin1') },
    { code: 'payload_too_large', status: 413, content: Buffer.alloc(MAX_IMPORT_BYTES + 1) },
  ])('refuses a file with $code', async ({ content, ...expectedError }) => {
    expect(getError(await postImport(await createPatient(), content))).toEqual(expectedError);
  });

  it('names the supported formats for an unknown one', async () => {
    const response = await postImport(await createPatient(), 'date,weight\n2026-12-20,70');

    expect(response.text).toContain('Dexcom Clarity, FreeStyle LibreView, mySugr, Evenday');
  });
});

describe('duplicates', () => {
  it('adds only the new rows of an overlapping file', async () => {
    const patient = await createPatient();
    await postImport(patient, buildReadingsFile('100', '110'));

    const response = await postImport(patient, buildReadingsFile('110', '110', '120'));

    expect(response.body).toMatchObject({ entryCounts: { glucose: 2 }, duplicateCount: 1 });
  });

  it('recognizes a file that is imported again in another time zone', async () => {
    const patient = await createPatient();
    await postImport(patient, MEAL_FILE);

    expect((await postImport(patient, MEAL_FILE, { timezone: 'Asia/Tokyo' })).body).toMatchObject({
      id: null,
      duplicateCount: 3,
    });
  });

  it('stores equal meal and correction doses as two entries', async () => {
    const patient = await createPatient();

    await postImport(patient, buildMySugrFile([{ 7: '2', 8: '2' }]));

    expect(await listSyncedEntries(patient)).toHaveLength(2);
  });

  it('accepts concurrent uploads of one file and stores it once', async () => {
    const patient = await createPatient();

    const responses = await Promise.all([postImport(patient, MEAL_FILE), postImport(patient, MEAL_FILE)]);

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await listSyncedEntries(patient)).toHaveLength(3);
  });
});

describe('GET /imports', () => {
  it('decodes a file name that React Native percent-encoded', async () => {
    const patient = await createPatient();

    await createRequest(patient, 'post', '/imports').attach(
      'file',
      Buffer.from(MEAL_FILE),
      'Zo%C3%AB%201.csv',
    );

    expect((await sendRequest(patient, 'get', '/imports')).body).toMatchObject({
      items: [{ fileName: 'Zoë 1.csv' }],
    });
  });

  it("lists the patient's own imports, newest first", async () => {
    const patient = await createPatient();
    await createImport(await createPatient());
    await createImport(patient);
    clock.advance(MINUTE_MS);
    await createImport(patient, MEAL_FILE);

    expect((await sendRequest(patient, 'get', '/imports')).body).toMatchObject({
      items: [
        { format: 'mysugr', fileName: 'export.csv', entryCounts: { carbs: 1 } },
        { format: 'dexcom_clarity' },
      ],
    });
  });
});

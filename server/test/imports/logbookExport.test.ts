import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '@domain/calendar';
import { listSyncedEntries, postImport } from '../factories/imports';
import { buildEntry, postSync, type RecordJson } from '../factories/records';
import { createPatient, type TestUser } from '../factories/users';
import { sendRequest } from '../support/requests';
import { clock } from '../support/testServer';

const PROFILE = { timezone: 'America/St_Johns' };

async function exportEntries(entries: RecordJson[]) {
  const patient = await createPatient(PROFILE);
  await postSync(patient, { entries });
  const { text } = await sendRequest(patient, 'get', '/me/export/logbook');
  const rows = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
  return { patient, text, rows };
}

async function copyToNewAccount(entries: RecordJson[]) {
  const { patient, text } = await exportEntries(entries);
  const newPatient = await createPatient(PROFILE);
  await postImport(newPatient, text);
  return { patient, newPatient };
}

function buildDailyReadings(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildEntry({ value: 60 + index * 10, occurredAt: clock.getTimestamp(-index * DAY_MS) }),
  );
}

async function getReport(patient: TestUser) {
  const { text } = await sendRequest(patient, 'get', `/patients/${patient.id}/report?dayCount=14`);
  return text.replaceAll(patient.id, '');
}

describe('GET /me/export/logbook', () => {
  it('writes local time with its offset, and glucose in both units', async () => {
    const { rows } = await exportEntries([buildEntry({ value: 100 })]);

    expect(rows).toMatchObject([
      { occurredAt: '2027-01-08T10:30:00-03:30', value: '100', unit: 'mg/dL', glucoseMmolL: '5.6' },
    ]);
  });

  it('lists each entry once across pages, oldest first', async () => {
    const entries = buildDailyReadings(15);

    const { rows } = await exportEntries(entries);

    expect(rows.map((row) => row.id)).toEqual(entries.map((entry) => entry.id).toReversed());
  });

  it('writes only the header for a patient without entries', async () => {
    await postSync(await createPatient(), { entries: [buildEntry()] });

    expect((await exportEntries([])).text).toMatch(/^\ufeffoccurredAt,[\w,]+\r\n$/);
  });

  it.each(['=1+1', '+2 units', '-walk', '@home', '=SUM(A1)\nsecond line'])(
    'marks the note %j as text',
    async (note) => {
      expect((await exportEntries([buildEntry({ note })])).rows).toMatchObject([{ note: `'${note}` }]);
    },
  );
});

describe('importing an exported logbook', () => {
  it.each([
    { glucoseContext: 'fasting', occurredAt: '2026-11-01T04:00:00.123Z' },
    { type: 'carbs', unit: 'g', value: 0 },
    { type: 'insulin', unit: 'units', value: 0.75, insulinName: 'Lantus' },
    { type: 'activity', unit: 'min', value: 30, activityKind: '=walk' },
    { type: 'medication', unit: 'mg', value: 1000, medicationName: 'Metformin' },
    { type: 'a1c', unit: 'mmolmol', value: 53 },
    { note: '=1+1' },
    { note: "'=1+1" },
    { note: "'quoted'" },
    { note: 'Café, "solo";\r\ndespués 🍩' },
  ])('restores the entry %j', async (fields) => {
    const { patient, newPatient } = await copyToNewAccount([buildEntry(fields)]);

    const [originalEntry] = await listSyncedEntries(patient);
    expect(await listSyncedEntries(newPatient)).toEqual([{ ...originalEntry, source: 'import' }]);
  });

  it('gives a new account the same report', async () => {
    const dose = buildEntry({ type: 'insulin', unit: 'units', value: 4, insulinName: 'Humalog' });

    const { patient, newPatient } = await copyToNewAccount([...buildDailyReadings(12), dose]);

    const report = await getReport(newPatient);
    expect(report).toContain('"readingCount":12');
    expect(report).toBe(await getReport(patient));
  });

  it('adds nothing to the account that it came from', async () => {
    const { patient, text } = await exportEntries([buildEntry(), buildEntry()]);

    expect((await postImport(patient, text)).body).toMatchObject({ id: null, duplicateCount: 2 });
  });

  it('stores an ID that the file repeats once', async () => {
    const { rows } = await exportEntries([buildEntry()]);

    const response = await postImport(await createPatient(), Papa.unparse([...rows, ...rows]));

    expect(response.body).toMatchObject({ entryCounts: { glucose: 1 }, duplicateCount: 1 });
  });
});

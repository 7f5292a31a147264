import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '@domain/calendar';
import { buildMySugrFile, listSyncedEntries, postImport } from '../factories/imports';
import { postSync } from '../factories/records';
import { createPatient } from '../factories/users';
import { sendRequest } from '../support/requests';
import { clock } from '../support/testServer';

const FILE = buildMySugrFile([{ 3: '150' }]);

async function createImportedEntry() {
  const patient = await createPatient();
  await postImport(patient, FILE);
  const [entry] = await listSyncedEntries(patient);
  if (!entry) throw new Error('The import stored no entry');
  return { patient, entry };
}

describe("an imported entry's ID", () => {
  it('does not follow from its time and value', async () => {
    const [first, second] = await Promise.all([createImportedEntry(), createImportedEntry()]);

    expect(first.entry.id.slice(0, 8)).not.toBe(second.entry.id.slice(0, 8));
  });
});

describe("an imported entry's key", () => {
  it('still marks a duplicate after the entry is edited', async () => {
    const { patient, entry } = await createImportedEntry();
    clock.advance(MINUTE_MS);
    await postSync(patient, { entries: [{ ...entry, value: 90, updatedAt: clock.getTimestamp() }] });

    expect((await postImport(patient, FILE)).body).toMatchObject({ id: null, duplicateCount: 1 });
  });

  it('still marks a duplicate after the logbook moves to another account', async () => {
    const { patient } = await createImportedEntry();
    const newPatient = await createPatient();
    await postImport(newPatient, (await sendRequest(patient, 'get', '/me/export/logbook')).text);

    expect((await postImport(newPatient, FILE)).body).toMatchObject({ id: null, duplicateCount: 1 });
  });
});

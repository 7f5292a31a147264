import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '@domain/calendar';
import { buildMySugrFile, createImport, listSyncedEntries } from '../factories/imports';
import { buildDeletion, buildEntry, postSync } from '../factories/records';
import { createPatient } from '../factories/users';
import { sendRequest } from '../support/requests';
import { clock } from '../support/testServer';

const FILE = buildMySugrFile([{ 3: '150', 11: '45' }]);

async function createSyncedImport() {
  const patient = await createPatient();
  const { id } = await createImport(patient, FILE);
  const { cursor, entries } = await postSync(patient);
  clock.advance(MINUTE_MS);
  return { patient, cursor, entries, undoImport: () => sendRequest(patient, 'delete', `/imports/${id}`) };
}

describe('DELETE /imports/{id}', () => {
  it('sends a tombstone for each imported entry to phones', async () => {
    const { patient, cursor, entries, undoImport } = await createSyncedImport();

    await undoImport();

    const result = await postSync(patient, { cursor });
    expect(new Set(result.entries)).toEqual(new Set(entries.map(({ id }) => buildDeletion(id))));
  });

  it('keeps manual entries and other imports', async () => {
    const { patient, undoImport } = await createSyncedImport();
    await postSync(patient, { entries: [buildEntry({ value: 90 })] });
    await createImport(patient, buildMySugrFile([{ 3: '95' }]));

    await undoImport();

    expect(await listSyncedEntries(patient)).toMatchObject([{ value: 90 }, { value: 95 }]);
  });

  it('deletes imported entries that were edited', async () => {
    const { patient, entries, undoImport } = await createSyncedImport();
    await postSync(patient, {
      entries: entries.map((entry) => ({ ...entry, note: 'Lunch', updatedAt: clock.getTimestamp() })),
    });

    await undoImport();

    expect(await listSyncedEntries(patient)).toEqual([]);
  });

  it('removes an import whose entries are already deleted from the list', async () => {
    const { patient, entries, undoImport } = await createSyncedImport();
    await postSync(patient, { entries: entries.map(({ id }) => buildDeletion(id)) });

    await undoImport();

    expect((await sendRequest(patient, 'get', '/imports')).body).toMatchObject({ items: [] });
  });

  it('lets the file be imported again', async () => {
    const { patient, undoImport } = await createSyncedImport();
    await undoImport();

    await createImport(patient, FILE);

    expect(await listSyncedEntries(patient)).toMatchObject([{ value: 150 }, { value: 45 }]);
  });

  it('lets a logbook export with the same IDs replace the tombstones', async () => {
    const { patient, cursor, undoImport } = await createSyncedImport();
    const { text } = await sendRequest(patient, 'get', '/me/export/logbook');
    await undoImport();

    await createImport(patient, text);

    expect((await postSync(patient, { cursor })).entries).toMatchObject([{ value: 150 }, { value: 45 }]);
  });
});

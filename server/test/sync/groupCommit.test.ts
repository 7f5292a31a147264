import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '@domain/calendar';
import { COLLECTIONS } from '../../src/modules/sync/collections';
import { lockSyncRevision } from '../../src/modules/sync/revisions';
import { syncRequestSchema } from '../../src/modules/sync/schemas';
import { syncRecords } from '../../src/modules/sync/service';
import { buildDeletion, buildEntry, postSync, type RecordJson } from '../factories/records';
import { createPatient } from '../factories/users';
import { sendRequest } from '../support/requests';
import { clock, context, database } from '../support/testServer';

/** Calls the service, because HTTP requests do not reliably arrive in one iteration of the event loop. */
function uploadEntry(patient: { id: string }, entry: RecordJson, cursor = 0) {
  return syncRecords(context, patient.id, syncRequestSchema.parse({ cursor, entries: [entry] }));
}

function createTwoPatients() {
  return Promise.all([createPatient(), createPatient()]);
}

describe('simultaneous uploads of two patients', () => {
  it('share one transaction', async () => {
    const patients = await createTwoPatients();
    const transactionSpy = vi.spyOn(database, 'transaction');

    await Promise.all(patients.map((patient) => uploadEntry(patient, buildEntry())));

    expect(transactionSpy).toHaveBeenCalledOnce();
  });

  it("return only each patient's own record, also for one shared ID", async () => {
    const [patient, otherPatient] = await createTwoPatients();
    const entry = buildEntry({ value: 100 });

    const results = await Promise.all([
      uploadEntry(patient, entry),
      uploadEntry(otherPatient, { ...entry, value: 200 }),
    ]);

    expect(results).toMatchObject([{ entries: [{ value: 100 }] }, { entries: [{ value: 200 }] }]);
  });

  it("continue each patient's own cursor", async () => {
    const [patient, otherPatient] = await createTwoPatients();
    await postSync(patient, { entries: [buildEntry(), buildEntry()] });

    await Promise.all([uploadEntry(patient, buildEntry(), 2), uploadEntry(otherPatient, buildEntry())]);

    expect([await postSync(patient), await postSync(otherPatient)]).toMatchObject([
      { cursor: 3 },
      { cursor: 1 },
    ]);
  });

  it("do not conflict with the other patient's stored version of an ID", async () => {
    const [patient, otherPatient] = await createTwoPatients();
    const entry = buildEntry();
    await postSync(otherPatient, { entries: [entry] });
    const olderEntry = { ...entry, updatedAt: clock.getTimestamp(-MINUTE_MS) };

    await Promise.all([uploadEntry(otherPatient, entry), uploadEntry(patient, olderEntry)]);

    expect((await postSync(patient)).entries).toMatchObject([olderEntry]);
  });

  it("do not wait for the other patient's write lock", async () => {
    const [patient, lockedPatient] = await createTwoPatients();

    const uploads = await database.transaction(async (transaction) => {
      await lockSyncRevision(transaction, lockedPatient.id);
      const blockedUpload = uploadEntry(lockedPatient, buildEntry());
      const upload = uploadEntry(patient, buildEntry());
      await upload;
      return [blockedUpload, upload];
    });

    expect(await Promise.all(uploads)).toMatchObject([{ cursor: 1 }, { cursor: 1 }]);
  });

  it('refuse only the patient whose account was deleted', async () => {
    const patients = await createTwoPatients();
    await sendRequest(patients[0], 'delete', '/me', { confirmation: 'DELETE' });

    const results = await Promise.allSettled(patients.map((patient) => uploadEntry(patient, buildEntry())));

    expect(results).toMatchObject([{ reason: { code: 'account_deleted' } }, { value: { cursor: 1 } }]);
  });

  it('fail only for the patient whose row the database refuses', async () => {
    const patients = await createTwoPatients();
    const { upsertRows } = COLLECTIONS.entries;
    vi.spyOn(COLLECTIONS.entries, 'upsertRows').mockImplementation((executor, rows) => {
      if (rows.some((row) => row.patientId === patients[0].id)) throw new Error('Row refused');
      return upsertRows(executor, rows);
    });

    const results = await Promise.allSettled(patients.map((patient) => uploadEntry(patient, buildEntry())));

    expect(results).toMatchObject([{ status: 'rejected' }, { value: { cursor: 1 } }]);
  });
});

describe('simultaneous versions of one record', () => {
  function buildVersions() {
    const older = buildEntry({ value: 100 });
    clock.advance(SECOND_MS);
    return { older, newer: buildEntry({ id: older.id, value: 200 }) };
  }

  it.each([
    ['older', 'newer'],
    ['newer', 'older'],
  ] as const)('keep the newer one when the %s one arrives before the %s one', async (first, second) => {
    const patient = await createPatient();
    const versions = buildVersions();

    await Promise.all([uploadEntry(patient, versions[first]), uploadEntry(patient, versions[second])]);

    expect((await postSync(patient)).entries).toMatchObject([{ value: 200 }]);
  });

  it('ignore a later retry of the one that lost', async () => {
    const patient = await createPatient();
    const { older, newer } = buildVersions();
    await Promise.all([uploadEntry(patient, older), uploadEntry(patient, newer)]);
    clock.advance(MINUTE_MS);

    const result = await postSync(patient, { clientTime: older.updatedAt, entries: [older] });

    expect(result.entries).toMatchObject([{ value: 200 }]);
  });

  it('leave only a tombstone when the newer one is a deletion', async () => {
    const patient = await createPatient();
    const { older } = buildVersions();
    const deletion = buildDeletion(older.id);

    await Promise.all([uploadEntry(patient, older), uploadEntry(patient, deletion)]);

    expect((await postSync(patient)).entries).toEqual([deletion]);
  });
});

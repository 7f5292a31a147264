import { describe, expect, it } from 'vitest';
import { SECOND_MS } from '@domain/calendar';
import { MAX_GROUPED_CHANGE_COUNT } from '../../src/modules/sync/uploads';
import {
  buildDeletion,
  buildEntry,
  buildMoodLog,
  buildReminder,
  postSync,
  type RecordJson,
} from '../factories/records';
import { createPatient } from '../factories/users';
import type { Caller } from '../support/requests';
import { clock } from '../support/testServer';

const NEW_RECORD_COUNT = MAX_GROUPED_CHANGE_COUNT + 1;

function buildNewRecords(buildRecord: () => RecordJson) {
  return Array.from({ length: NEW_RECORD_COUNT }, () => buildRecord());
}

describe.each([
  ['entries', buildEntry],
  ['moodLogs', buildMoodLog],
  ['reminders', buildReminder],
] as const)('a large upload of %s', (name, buildRecord) => {
  function uploadAfterNewRecords(patient: Caller, record: RecordJson) {
    return postSync(patient, { [name]: [...buildNewRecords(buildRecord), record] });
  }

  async function downloadVersions(patient: Caller, id: string) {
    return (await postSync(patient))[name].filter((record) => record.id === id);
  }

  it('returns the records as a later download does', async () => {
    const patient = await createPatient();

    const result = await postSync(patient, { [name]: buildNewRecords(buildRecord) });

    expect(new Set(result[name])).toEqual(new Set((await postSync(patient))[name]));
  });

  it('advances the cursor by the record count', async () => {
    const patient = await createPatient();

    await postSync(patient, { [name]: buildNewRecords(buildRecord) });

    expect((await postSync(patient)).cursor).toBe(NEW_RECORD_COUNT);
  });

  it('stores each record once when it is sent twice at the same time', async () => {
    const patient = await createPatient();
    const body = { [name]: buildNewRecords(buildRecord) };

    await Promise.all([postSync(patient, body), postSync(patient, body)]);

    expect((await postSync(patient))[name]).toHaveLength(NEW_RECORD_COUNT);
  });

  it('does not replace a newer stored version', async () => {
    const patient = await createPatient();
    const record = buildRecord();
    await postSync(patient, { [name]: [record] });

    await uploadAfterNewRecords(patient, { ...record, updatedAt: clock.getTimestamp(-SECOND_MS) });

    expect(await downloadVersions(patient, record.id)).toMatchObject([record]);
  });

  it('does not restore a record that was deleted later', async () => {
    const patient = await createPatient();
    const record = buildRecord({ updatedAt: clock.getTimestamp(-SECOND_MS) });
    const deletion = buildDeletion(record.id);
    await postSync(patient, { [name]: [deletion] });

    await uploadAfterNewRecords(patient, record);

    expect(await downloadVersions(patient, record.id)).toEqual([deletion]);
  });

  it('replaces the tombstone of a record that was deleted earlier', async () => {
    const patient = await createPatient();
    const record = buildRecord();
    await postSync(patient, { [name]: [buildDeletion(record.id)] });
    clock.advance(SECOND_MS);
    const restoredRecord = { ...record, updatedAt: clock.getTimestamp() };

    await uploadAfterNewRecords(patient, restoredRecord);

    expect(await downloadVersions(patient, record.id)).toMatchObject([restoredRecord]);
  });

  it('applies a deletion among its new records', async () => {
    const patient = await createPatient();
    const record = buildRecord();
    await postSync(patient, { [name]: [record] });
    const deletion = buildDeletion(record.id);

    await uploadAfterNewRecords(patient, deletion);

    expect(await downloadVersions(patient, record.id)).toEqual([deletion]);
  });
});

it('stores the new entries of a large upload whose mood log is already stored', async () => {
  const patient = await createPatient();
  const moodLogs = [buildMoodLog()];
  const entries = buildNewRecords(buildEntry);
  await postSync(patient, { moodLogs });

  await postSync(patient, { entries, moodLogs });

  expect((await postSync(patient)).entries).toMatchObject(entries);
});

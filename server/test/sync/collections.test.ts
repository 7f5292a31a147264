import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@domain/calendar';
import { buildDeletion, buildEntry, buildMoodLog, buildReminder, postSync } from '../factories/records';
import { createPatient } from '../factories/users';
import { clock } from '../support/testServer';

describe.each([
  { collection: 'entries', buildRecord: buildEntry, editedFields: { note: 'After lunch' } },
  {
    collection: 'moodLogs',
    buildRecord: buildMoodLog,
    editedFields: { score: 1, tags: ['tired', '"ñ"'], note: 'Long day' },
  },
  {
    collection: 'reminders',
    buildRecord: buildReminder,
    editedFields: { enabled: false, weekdays: [0, 6], time: '23:59' },
  },
] as const)('a record in $collection', ({ collection, buildRecord, editedFields }) => {
  async function createSyncedRecord() {
    const patient = await createPatient();
    const record = buildRecord();
    const { cursor } = await postSync(patient, { [collection]: [record] });
    clock.advance(MINUTE_MS);
    return { patient, record, cursor, edit: buildRecord({ id: record.id, ...editedFields }) };
  }

  it('reaches a new phone', async () => {
    const { patient, record } = await createSyncedRecord();

    expect((await postSync(patient))[collection]).toMatchObject([record]);
  });

  it('reaches another phone again after an edit', async () => {
    const { patient, cursor, edit } = await createSyncedRecord();

    await postSync(patient, { [collection]: [edit] });

    expect((await postSync(patient, { cursor }))[collection]).toMatchObject([edit]);
  });

  it('reaches another phone as a tombstone after a deletion', async () => {
    const { patient, record, cursor } = await createSyncedRecord();
    const deletion = buildDeletion(record.id);

    await postSync(patient, { [collection]: [deletion] });

    expect((await postSync(patient, { cursor }))[collection]).toEqual([deletion]);
  });

  it('is not sent to another patient', async () => {
    await createSyncedRecord();
    const { patient, record } = await createSyncedRecord();

    expect((await postSync(patient))[collection]).toMatchObject([{ id: record.id }]);
  });

  it('is not replaced when another patient uploads its ID', async () => {
    const { patient, record, edit } = await createSyncedRecord();

    await postSync(await createPatient(), { [collection]: [{ ...edit, patientId: patient.id }] });

    expect((await postSync(patient))[collection]).toMatchObject([record]);
  });

  it('is not deleted when another patient deletes its ID', async () => {
    const { patient, record } = await createSyncedRecord();

    await postSync(await createPatient(), { [collection]: [buildDeletion(record.id)] });

    expect((await postSync(patient))[collection]).toMatchObject([record]);
  });
});

it.each([
  [{ score: 0 }, 'invalid_record'],
  [{ score: 6 }, 'invalid_record'],
  [{ score: 2.5 }, 'invalid_record'],
  [{ tags: 'tired' }, 'invalid_record'],
  [{ occurredAt: clock.getTimestamp(DAY_MS + 1) }, 'time_out_of_range'],
])('rejects a mood log with %j', async (overrides, code) => {
  const result = await postSync(await createPatient(), { moodLogs: [buildMoodLog(overrides)] });

  expect(result.rejectedRecords).toMatchObject([{ code }]);
});

it.each([{ time: '24:00' }, { time: '9:00' }, { weekdays: [] }, { weekdays: [7] }, { type: 'alarm' }])(
  'rejects a reminder with %j',
  async (overrides) => {
    const result = await postSync(await createPatient(), { reminders: [buildReminder(overrides)] });

    expect(result.rejectedRecords).toMatchObject([{ code: 'invalid_record' }]);
  },
);

import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { SECOND_MS } from '@domain/calendar';
import { lockSyncRevision } from '../../src/modules/sync/revisions';
import { buildDeletion, buildEntry, buildMoodLog, buildReminder, postSync } from '../factories/records';
import { createPatient } from '../factories/users';
import { sendRequest } from '../support/requests';
import { clock, database } from '../support/testServer';

const CONCURRENCY = 12;

function runConcurrently<Result>(task: () => Promise<Result>) {
  return Promise.all(Array.from({ length: CONCURRENCY }, task));
}

it('stores every concurrent upload of one patient', async () => {
  const patient = await createPatient();

  await runConcurrently(() => postSync(patient, { entries: [buildEntry()] }));

  expect((await postSync(patient)).entries).toHaveLength(CONCURRENCY);
});

it('stores one entry for concurrent copies of a request', async () => {
  const patient = await createPatient();
  const entries = [buildEntry()];

  await runConcurrently(() => postSync(patient, { entries }));

  expect((await postSync(patient)).entries).toMatchObject(entries);
});

it('does not deadlock when many patients delete and restore records', async () => {
  const patients = await runConcurrently(() => createPatient());
  const [firstId, secondId] = [randomUUID(), randomUUID()];
  const statuses = new Set<number>();

  for (let roundIndex = 0; roundIndex < 4; roundIndex += 1) {
    clock.advance(SECOND_MS);
    const [id, deletedId] = roundIndex % 2 === 0 ? [firstId, secondId] : [secondId, firstId];
    const body = {
      entries: [buildEntry({ id }), buildDeletion(deletedId)],
      moodLogs: [buildMoodLog({ id }), buildDeletion(deletedId)],
      reminders: [buildReminder({ id }), buildDeletion(deletedId)],
    };
    const responses = await Promise.all(
      patients.map((patient) => sendRequest(patient, 'post', '/sync', body)),
    );
    for (const { status } of responses) statuses.add(status);
  }

  expect(statuses).toEqual(new Set([200]));
});

it('does not deadlock with profile updates', async () => {
  const patient = await createPatient();

  const responses = await runConcurrently(() =>
    Promise.all([
      sendRequest(patient, 'post', '/sync', { entries: [buildEntry()] }),
      sendRequest(patient, 'patch', '/me', { displayName: randomUUID(), patientProfile: { unit: 'mmoll' } }),
    ]),
  );

  expect(new Set(responses.flat().map((response) => response.status))).toEqual(new Set([200]));
});

it("serves a download while another transaction holds the patient's write lock", async () => {
  const patient = await createPatient();
  await postSync(patient, { entries: [buildEntry()] });

  const result = await database.transaction(async (transaction) => {
    await lockSyncRevision(transaction, patient.id);
    return postSync(patient);
  });

  expect(result.entries).toHaveLength(1);
});

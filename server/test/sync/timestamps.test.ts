import { describe, expect, it } from 'vitest';
import { SECOND_MS } from '@domain/calendar';
import { buildEntry, postSync } from '../factories/records';
import { createPatient } from '../factories/users';
import { clock } from '../support/testServer';

function buildTimes(timestamp: string) {
  return { occurredAt: timestamp, createdAt: timestamp, updatedAt: timestamp };
}

describe.each([
  ['2026-03-01T00:30:15.120Z', '2026-03-01T00:30:15.120Z'],
  ['2026-03-01T00:00:00Z', '2026-03-01T00:00:00.000Z'],
  ['2026-03-01T00:30:15.1Z', '2026-03-01T00:30:15.100Z'],
  ['2026-03-01T00:30:15.123999Z', '2026-03-01T00:30:15.123Z'],
  ['2026-03-01T00:30:15.120+05:30', '2026-02-28T19:00:15.120Z'],
])('an entry with the times %s', (timestamp, expectedTimestamp) => {
  it(`has ${expectedTimestamp} in the response to its upload`, async () => {
    const patient = await createPatient();

    const result = await postSync(patient, { entries: [buildEntry(buildTimes(timestamp))] });

    expect(result.entries).toMatchObject([buildTimes(expectedTimestamp)]);
  });

  it(`has ${expectedTimestamp} in a later download`, async () => {
    const patient = await createPatient();

    await postSync(patient, { entries: [buildEntry(buildTimes(timestamp))] });

    expect((await postSync(patient)).entries).toMatchObject([buildTimes(expectedTimestamp)]);
  });
});

it.each([
  '2026-02-30T08:00:00.000Z',
  '1969-12-31T23:59:59.999Z',
  '1970-01-01T00:00:00+01:00',
  '3000-01-01T00:00:00.000Z',
  '0000-01-01T00:00:00+01:00',
  '9999-12-31T23:59:59-01:00',
])('rejects an entry with createdAt %s', async (createdAt) => {
  const entry = buildEntry({ createdAt });

  const result = await postSync(await createPatient(), { entries: [entry] });

  expect(result.rejectedRecords).toEqual([{ id: entry.id, code: 'invalid_record' }]);
});

it('recognizes a base version that is written with a UTC offset', async () => {
  const patient = await createPatient();
  const entry = buildEntry({ value: 100 });
  await postSync(patient, { entries: [entry] });
  const baseVersions = [entry.updatedAt.replace('Z', '+00:00')];
  const edit = { ...entry, value: 200, updatedAt: clock.getTimestamp(-SECOND_MS), baseVersions };

  const result = await postSync(patient, { entries: [edit] });

  expect(result.entries).toMatchObject([{ value: 200 }]);
});

import { describe, expect, it } from 'vitest';
import { DAY_MS } from '@domain/calendar';
import { MAX_NOTE_LENGTH } from '@domain/entries';
import { MAX_UPLOADED_RECORD_COUNT } from '../../src/modules/sync/schemas';
import { buildEntry, postSync, type RecordJson } from '../factories/records';
import { createPatient } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { clock } from '../support/testServer';

/** Reads the entry back in a second request, because the first response is built from the upload. */
async function uploadAndDownload(entry: RecordJson) {
  const patient = await createPatient();
  await postSync(patient, { entries: [entry] });
  return (await postSync(patient)).entries;
}

describe('a valid entry', () => {
  it.each([
    { value: 20, glucoseContext: 'fasting' },
    { value: 600, source: 'voice' },
    { type: 'carbs', unit: 'g', value: 0 },
    { type: 'insulin', unit: 'units', value: 0.75 },
    { type: 'activity', unit: 'min', value: 600, activityKind: 'Gardening' },
    { type: 'medication', unit: 'mg', value: 5000, medicationName: 'Metformin' },
    { type: 'a1c', unit: 'percent', value: 6.8 },
    { note: `It's "fine"? \\ 100% <b>señal</b> 🙂` },
    { occurredAt: clock.getTimestamp(DAY_MS) },
  ])('is stored unchanged with %j', async (overrides) => {
    const entry = buildEntry(overrides);

    expect(await uploadAndDownload(entry)).toMatchObject([entry]);
  });

  it('has no default glucose context', async () => {
    expect(await uploadAndDownload(buildEntry())).toMatchObject([{ glucoseContext: null }]);
  });

  it('has its time converted to UTC', async () => {
    const entries = await uploadAndDownload(buildEntry({ occurredAt: '2027-01-08T08:30:00.123+05:30' }));

    expect(entries).toMatchObject([{ occurredAt: '2027-01-08T03:00:00.123Z' }]);
  });

  it.each([
    [{ rxcui: '261551' }, 'long'],
    [{ insulinName: 'Humalog' }, 'rapid'],
    [{ insulinName: 'My blue pen', insulinActionClass: 'rapid' }, 'unknown'],
    [{ source: 'import', insulinActionClass: 'long' }, 'long'],
  ])('with the insulin %j gets the action class %s', async (insulinFields, insulinActionClass) => {
    const entries = await uploadAndDownload(
      buildEntry({ type: 'insulin', unit: 'units', value: 6, ...insulinFields }),
    );

    expect(entries).toMatchObject([{ insulinActionClass }]);
  });

  it('is distinct from another ID with equal time and value', async () => {
    const patient = await createPatient();

    await postSync(patient, { entries: [buildEntry(), buildEntry()] });

    expect((await postSync(patient)).entries).toHaveLength(2);
  });
});

describe('an invalid entry', () => {
  it.each([
    ['glucose 700', { value: 700 }, 'value_out_of_range'],
    ['glucose 19', { value: 19 }, 'value_out_of_range'],
    ['insulin 0.4', { type: 'insulin', unit: 'units', value: 0.4 }, 'value_out_of_range'],
    ['a time over 24 hours ahead', { occurredAt: clock.getTimestamp(DAY_MS + 1) }, 'time_out_of_range'],
    ['a time before 1980', { occurredAt: '1979-12-31T23:59:59Z' }, 'time_out_of_range'],
    ['a date that does not exist', { occurredAt: '2026-02-30T08:00:00Z' }, 'invalid_record'],
    ['a value as text', { value: '120' }, 'invalid_record'],
    ["another type's unit", { unit: 'g' }, 'invalid_record'],
    ['an unknown type', { type: 'weight' }, 'invalid_record'],
    ['an unnamed medication', { type: 'medication', unit: 'mg' }, 'invalid_record'],
    ['a note over the limit', { note: 'a'.repeat(MAX_NOTE_LENGTH + 1) }, 'invalid_record'],
    ['an ID that is not a UUID', { id: '1' }, 'invalid_record'],
    ['a malformed updatedAt', { updatedAt: 'today' }, 'invalid_record'],
  ])('is rejected for %s', async (_title, overrides, code) => {
    const entry = buildEntry(overrides);

    const result = await postSync(await createPatient(), { entries: [entry] });

    expect(result).toMatchObject({ entries: [], rejectedRecords: [{ id: entry.id, code }] });
  });

  it('blocks no other record', async () => {
    const validEntry = buildEntry();

    const result = await postSync(await createPatient(), {
      entries: [buildEntry({ value: 700 }), validEntry],
    });

    expect(result.entries).toMatchObject([validEntry]);
  });

  it('leaves the stored version unchanged', async () => {
    const patient = await createPatient();
    const entry = buildEntry();
    await postSync(patient, { entries: [entry] });

    const result = await postSync(patient, { entries: [{ ...entry, value: 700 }] });

    expect(result.entries).toMatchObject([entry]);
  });
});

describe('the request', () => {
  it('accepts the maximum record count', async () => {
    const entries = Array.from({ length: MAX_UPLOADED_RECORD_COUNT }, () => buildEntry());

    expect((await postSync(await createPatient(), { entries })).entries).toHaveLength(entries.length);
  });

  it.each([
    [
      'too many records',
      { entries: Array.from({ length: MAX_UPLOADED_RECORD_COUNT + 1 }, () => ({ id: '1' })) },
    ],
    ['a record without an ID', { entries: [{}] }],
    ['a negative cursor', { cursor: -1 }],
    ['a malformed clientTime', { clientTime: 'now' }],
  ])('is refused for %s', async (_title, body) => {
    const response = await sendRequest(await createPatient(), 'post', '/sync', body);

    expect(getError(response)).toEqual({ status: 400, code: 'invalid_request' });
  });
});

it('clears a field that every edit in an upload omits', async () => {
  const patient = await createPatient();
  const entries = [buildEntry(), buildEntry()];
  await postSync(patient, { entries: entries.map((entry) => ({ ...entry, note: 'Before lunch' })) });

  await postSync(patient, { entries });

  expect((await postSync(patient)).entries).toMatchObject([{ note: null }, { note: null }]);
});

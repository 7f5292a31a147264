import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/calendar';
import { buildDeletion, buildEntry, postSync } from '../factories/records';
import { createPatient } from '../factories/users';
import { clock } from '../support/testServer';

async function createSyncedEntry() {
  const patient = await createPatient();
  const entry = buildEntry({ value: 100 });
  await postSync(patient, { entries: [entry] });
  return { patient, entry };
}

describe('last write wins', () => {
  it.each([
    { title: 'applies a later updatedAt', offsetMs: SECOND_MS, expectedValue: 200 },
    { title: 'applies an equal updatedAt', offsetMs: 0, expectedValue: 200 },
    { title: 'ignores an earlier updatedAt', offsetMs: -SECOND_MS, expectedValue: 100 },
  ])('$title', async ({ offsetMs, expectedValue }) => {
    const { patient, entry } = await createSyncedEntry();
    const edit = { ...entry, value: 200, updatedAt: clock.getTimestamp(offsetMs) };
    clock.advance(MINUTE_MS);

    const result = await postSync(patient, { entries: [edit] });

    expect(result.entries).toMatchObject([{ value: expectedValue }]);
  });

  it('applies an edit with an earlier updatedAt than the version it was made from', async () => {
    const { patient, entry } = await createSyncedEntry();
    const edit = {
      ...entry,
      value: 200,
      updatedAt: clock.getTimestamp(-HOUR_MS),
      baseVersions: [entry.updatedAt],
    };

    const result = await postSync(patient, { entries: [edit] });

    expect(result.entries).toMatchObject([{ value: 200 }]);
  });

  it('keeps the latest of two versions in one request', async () => {
    const entry = buildEntry({ value: 200 });
    const olderVersion = { ...entry, value: 100, updatedAt: clock.getTimestamp(-MINUTE_MS) };

    const result = await postSync(await createPatient(), { entries: [entry, olderVersion] });

    expect(result.entries).toMatchObject([{ value: 200 }]);
  });

  it('never stores an updatedAt in the future', async () => {
    const result = await postSync(await createPatient(), {
      entries: [buildEntry({ updatedAt: clock.getTimestamp(HOUR_MS) })],
    });

    expect(result.entries).toMatchObject([{ updatedAt: clock.getTimestamp() }]);
  });
});

describe.each([0, HOUR_MS, -HOUR_MS])('with a client clock skew of %i ms', (skewMs) => {
  function buildSkewedRequest() {
    const entry = buildEntry({ updatedAt: clock.getTimestamp(skewMs - SECOND_MS) });
    return { entry, request: { clientTime: clock.getTimestamp(skewMs), entries: [entry] } };
  }

  it('stores updatedAt in server time', async () => {
    const result = await postSync(await createPatient(), buildSkewedRequest().request);

    expect(result.entries).toMatchObject([{ updatedAt: clock.getTimestamp(-SECOND_MS) }]);
  });

  it('creates no duplicate on a retry', async () => {
    const patient = await createPatient();
    const { request } = buildSkewedRequest();
    await postSync(patient, request);

    const result = await postSync(patient, request);

    expect(result.entries).toHaveLength(1);
  });

  it('keeps an edit made between a request and its delayed retry', async () => {
    const patient = await createPatient();
    const { entry, request } = buildSkewedRequest();
    await postSync(patient, request);
    await postSync(patient, { entries: [{ ...entry, value: 200, updatedAt: clock.getTimestamp() }] });
    clock.advance(MINUTE_MS);

    const result = await postSync(patient, request);

    expect(result.entries).toMatchObject([{ value: 200 }]);
  });

  it('keeps a later edit when a request that lost against it is retried', async () => {
    const patient = await createPatient();
    const { entry, request } = buildSkewedRequest();
    await postSync(patient, { entries: [{ ...entry, value: 200, updatedAt: clock.getTimestamp() }] });
    await postSync(patient, request);
    clock.advance(MINUTE_MS);

    const result = await postSync(patient, request);

    expect(result.entries).toMatchObject([{ value: 200 }]);
  });

  it('keeps a deletion made between a request and its delayed retry', async () => {
    const patient = await createPatient();
    const { entry, request } = buildSkewedRequest();
    const deletion = buildDeletion(entry.id);
    await postSync(patient, request);
    await postSync(patient, { entries: [deletion] });
    clock.advance(MINUTE_MS);

    const result = await postSync(patient, request);

    expect(result.entries).toEqual([deletion]);
  });
});

describe('deletion', () => {
  async function createDeletedEntry() {
    const { patient, entry } = await createSyncedEntry();
    clock.advance(MINUTE_MS);
    const deletion = buildDeletion(entry.id);
    await postSync(patient, { entries: [{ ...entry, ...deletion }] });
    return { patient, entry, deletion };
  }

  it('leaves a tombstone without health values', async () => {
    const { patient, deletion } = await createDeletedEntry();

    expect((await postSync(patient)).entries).toEqual([deletion]);
  });

  it('wins over an older edit from another phone', async () => {
    const { patient, entry, deletion } = await createDeletedEntry();

    const result = await postSync(patient, {
      entries: [{ ...entry, updatedAt: clock.getTimestamp(-SECOND_MS) }],
    });

    expect(result.entries).toEqual([deletion]);
  });

  it('is undone by a later version with the same ID', async () => {
    const { patient, entry } = await createDeletedEntry();
    clock.advance(SECOND_MS);

    const result = await postSync(patient, { entries: [{ ...entry, updatedAt: clock.getTimestamp() }] });

    expect(result.entries).toMatchObject([{ id: entry.id, value: 100 }]);
  });
});

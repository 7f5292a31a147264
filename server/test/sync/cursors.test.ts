import { describe, expect, it } from 'vitest';
import { SYNC_PAGE_SIZE } from '../../src/modules/sync/service';
import { buildEntry, buildMoodLog, postSync } from '../factories/records';
import { createPatient } from '../factories/users';

async function createHistory(entryCount: number) {
  const patient = await createPatient();
  const entries = Array.from({ length: entryCount }, () => buildEntry());
  const { cursor } = await postSync(patient, { entries });
  return { patient, entries, cursor };
}

describe('the cursor', () => {
  it('returns nothing when it is current', async () => {
    const { patient, cursor } = await createHistory(2);

    expect(await postSync(patient, { cursor })).toMatchObject({ cursor, hasMore: false, entries: [] });
  });

  it('returns a later upload whose timestamps are older', async () => {
    const { patient, cursor } = await createHistory(2);
    const timestamp = '2026-01-01T00:00:00.000Z';
    const offlineEntry = buildEntry({ occurredAt: timestamp, updatedAt: timestamp });
    await postSync(patient, { entries: [offlineEntry] });

    expect((await postSync(patient, { cursor })).entries).toMatchObject([offlineEntry]);
  });

  it("returns another phone's change together with the upload", async () => {
    const { patient, cursor } = await createHistory(1);
    const [moodLog, entry] = [buildMoodLog(), buildEntry()];
    await postSync(patient, { moodLogs: [moodLog] });

    expect(await postSync(patient, { cursor, entries: [entry] })).toMatchObject({
      entries: [entry],
      moodLogs: [moodLog],
    });
  });

  it('returns the whole history when it is ahead of the server', async () => {
    const { patient, cursor, entries } = await createHistory(1);

    expect(await postSync(patient, { cursor: cursor + 1 })).toMatchObject({ cursor, entries });
  });
});

describe('paging', () => {
  it.each([
    { entryCount: SYNC_PAGE_SIZE, hasMore: false },
    { entryCount: SYNC_PAGE_SIZE + 1, hasMore: true },
  ])('sets hasMore to $hasMore for $entryCount entries', async ({ entryCount, hasMore }) => {
    const { patient } = await createHistory(entryCount);

    expect((await postSync(patient)).hasMore).toBe(hasMore);
  });

  it('returns each entry once when all timestamps are equal', async () => {
    const { patient, entries } = await createHistory(SYNC_PAGE_SIZE + 1);

    const firstPage = await postSync(patient);
    const secondPage = await postSync(patient, { cursor: firstPage.cursor });

    const receivedIds = [...firstPage.entries, ...secondPage.entries].map((entry) => entry.id);
    expect(receivedIds.toSorted()).toEqual(entries.map((entry) => entry.id).toSorted());
  });

  it('returns an entry of the first page again after an edit between pages', async () => {
    const { patient } = await createHistory(SYNC_PAGE_SIZE + 1);
    const firstPage = await postSync(patient);
    const edit = { ...firstPage.entries[0], value: 200 };
    await postSync(patient, { entries: [edit] });

    expect((await postSync(patient, { cursor: firstPage.cursor })).entries).toContainEqual(edit);
  });
});

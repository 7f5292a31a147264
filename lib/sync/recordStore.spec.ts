import initSqlJs from 'sql.js';
import type { SyncRequest, SyncResult } from '@/lib/api/generated';
import { buildEntry, buildSyncResult } from '@/test/factories/records';
import { createMemorySqlite } from '@/test/fakes/memorySqlite';
import { createMemoryStorage } from '@/test/fakes/memoryStorage';
import { listRecords } from './recordQueries';
import { openRecordStore, UPLOAD_BATCH_SIZE } from './recordStore';

async function openTestStore() {
  const postSync = jest.fn<Promise<SyncResult>, [SyncRequest]>().mockResolvedValue(buildSyncResult());
  const sqlite = createMemorySqlite(await initSqlJs());
  const store = await openRecordStore({
    userId: 'user-1',
    keyValueStorage: createMemoryStorage(),
    sqlite,
    postSync,
    getNowMs: () => 0,
  });
  const listUploads = () => postSync.mock.calls.map(([request]) => request.entries);
  return { store, postSync, listUploads };
}

it('uploads an edit that was made while a sync was in flight', async () => {
  const { store, postSync, listUploads } = await openTestStore();
  const entry = buildEntry({ value: 100 });
  await store.saveRecords('entries', [entry]);
  postSync.mockImplementationOnce(() =>
    store.saveRecords('entries', [{ ...entry, value: 200 }]).then(() => buildSyncResult()),
  );

  await store.sync();

  expect(listUploads()).toMatchObject([[{ value: 100 }], [{ value: 200 }]]);
});

it('keeps only the rejected record in the queue', async () => {
  const { store, postSync } = await openTestStore();
  const rejectedEntry = buildEntry();
  await store.saveRecords('entries', [rejectedEntry, buildEntry()]);
  postSync.mockResolvedValueOnce(
    buildSyncResult({
      rejectedRecords: [{ id: rejectedEntry.id, code: 'invalid_record' }],
    }),
  );

  await store.sync();

  expect(Object.keys(store.state.getState().queue)).toEqual([rejectedEntry.id]);
});

it('uploads a long queue in batches', async () => {
  const { store, listUploads } = await openTestStore();
  await store.saveRecords(
    'entries',
    Array.from({ length: UPLOAD_BATCH_SIZE + 1 }, () => buildEntry()),
  );

  await store.sync();

  expect(listUploads().map((entries) => entries?.length)).toEqual([UPLOAD_BATCH_SIZE, 1]);
});

it('resumes an interrupted download from the last stored page', async () => {
  const { store, postSync } = await openTestStore();
  postSync
    .mockResolvedValueOnce(buildSyncResult({ cursor: 7, hasMore: true }))
    .mockRejectedValueOnce(new Error('Timeout'));
  await Promise.allSettled([store.sync()]);

  await store.sync();

  expect(postSync.mock.calls.map(([request]) => request.cursor)).toEqual([null, 7, 7]);
});

it('asks for the recent entries on the first page only', async () => {
  const { store, postSync } = await openTestStore();
  postSync.mockResolvedValueOnce(buildSyncResult({ hasMore: true }));

  await store.sync();

  expect(postSync.mock.calls.map(([request]) => request.includeRecentEntries)).toEqual([true, false]);
});

it('hides the synced version of an entry that a pending edit moved out of the window', async () => {
  const { store, postSync } = await openTestStore();
  const entry = buildEntry({ occurredAt: '2027-01-08T10:00:00.000Z' });
  postSync.mockResolvedValueOnce(buildSyncResult({ entries: [entry] }));
  await store.sync();

  await store.saveRecords('entries', [{ ...entry, occurredAt: '2027-01-01T10:00:00.000Z' }]);

  expect(await listRecords(store, 'entries', { startMs: Date.parse('2027-01-08') })).toEqual([]);
});

it('sends nothing after it is closed', async () => {
  const { store, postSync } = await openTestStore();
  await store.saveRecords('entries', [buildEntry()]);
  await store.close();

  await Promise.allSettled([store.sync()]);

  expect(postSync).not.toHaveBeenCalled();
});

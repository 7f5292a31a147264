import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/sync';
import type { SyncRequest, SyncResult } from '@/lib/api/generated';
import type { DeviceServices } from '@/lib/device/deviceServices';
import type { SqlDatabase } from '@/lib/device/sqlite';
import { openRecordCache } from '@/lib/storage/recordCache';
import { createStoredValue, getUserStorageKey } from '@/lib/storage/storedValue';
import {
  acknowledgeChanges,
  addChanges,
  createChange,
  listPendingChanges,
  QUEUE_STORAGE_NAME,
  selectUploads,
  type QueuedChange,
  type RecordTypes,
  type SyncQueue,
} from './syncQueue';

export const UPLOAD_BATCH_SIZE = 200;

export interface SyncState {
  queue: SyncQueue;
  /** Increments whenever a query could return different rows. */
  dataVersion: number;
  /** False until the whole history has reached this phone once. */
  hasCompletedSync: boolean;
  /** The failure of the latest sync, or null. */
  syncError: unknown;
}

/** Receives the number of entries downloaded so far, before each further page is requested. */
type SyncProgressListener = (downloadedEntryCount: number) => void;

/** One patient's entries, mood logs and reminders on this phone. */
export interface RecordStore {
  state: StoreApi<SyncState>;
  /** Resolves once the queue is stored. Pass an edited record with its `updatedAt` unchanged. */
  saveRecords: <Name extends CollectionName>(collection: Name, records: RecordTypes[Name][]) => Promise<void>;
  /** Resolves with a function that restores the record under the same ID. */
  deleteRecord: <Name extends CollectionName>(
    collection: Name,
    record: RecordTypes[Name],
  ) => Promise<() => Promise<void>>;
  /** Queries the `records` view, which includes pending changes. */
  selectRows: SqlDatabase['selectRows'];
  /** Uploads the queue and downloads every change. */
  sync: (onProgress?: SyncProgressListener) => Promise<void>;
  close: () => Promise<void>;
}

interface RecordStoreOptions extends Pick<DeviceServices, 'keyValueStorage' | 'sqlite'> {
  userId: string;
  postSync: (request: SyncRequest) => Promise<SyncResult>;
  getNowMs: () => number;
}

export async function openRecordStore({
  userId,
  keyValueStorage,
  sqlite,
  postSync,
  getNowMs,
}: RecordStoreOptions): Promise<RecordStore> {
  const storedQueue = createStoredValue<SyncQueue>(
    keyValueStorage,
    getUserStorageKey(userId, QUEUE_STORAGE_NAME),
  );
  const cache = await openRecordCache(sqlite, userId);
  const [initialQueue, { hasCompletedSync }] = await Promise.all([storedQueue.read(), cache.readSyncState()]);
  const state = createStore<SyncState>(() => ({
    queue: initialQueue ?? {},
    dataVersion: 0,
    hasCompletedSync,
    syncError: null,
  }));
  const queueMutex = new Mutex();
  const syncMutex = new Mutex();
  let isClosed = false;

  // After sign-out, a late response must not rewrite the queue, nor may the queue upload to the next account.
  function requireOpenStore(): void {
    if (isClosed) throw new Error(`The record store of user ${userId} is closed`);
  }

  function updateQueue(transformQueue: (queue: SyncQueue) => SyncQueue): Promise<SyncQueue> {
    return queueMutex.runExclusive(async () => {
      requireOpenStore();
      const queue = transformQueue(state.getState().queue);
      await storedQueue.write(queue);
      state.setState(({ dataVersion }) => ({ queue, dataVersion: dataVersion + 1 }));
      return queue;
    });
  }

  function enqueueRecords(collection: CollectionName, records: QueuedChange['record'][]): Promise<SyncQueue> {
    return updateQueue((queue) =>
      addChanges(
        queue,
        records.map((record) => createChange(queue, collection, record, getNowMs())),
      ),
    );
  }

  async function exchangePage(changes: QueuedChange[]): Promise<SyncResult> {
    const { cursor } = await cache.readSyncState();
    requireOpenStore();
    const result = await postSync({
      cursor,
      includeRecentEntries: cursor === null,
      clientTime: new Date(getNowMs()).toISOString(),
      entries: selectUploads(changes, 'entries'),
      moodLogs: selectUploads(changes, 'moodLogs'),
      reminders: selectUploads(changes, 'reminders'),
    });
    await cache.applySyncResult(result);
    return result;
  }

  function incrementDataVersion(): void {
    state.setState(({ dataVersion }) => ({ dataVersion: dataVersion + 1 }));
  }

  async function downloadRemainingPages(
    firstPage: SyncResult,
    onProgress?: SyncProgressListener,
  ): Promise<void> {
    let downloadedEntryCount = 0;
    for (let page = firstPage; page.hasMore; page = await exchangePage([])) {
      downloadedEntryCount += page.entries.length;
      onProgress?.(downloadedEntryCount);
    }
  }

  async function syncBatch(onProgress?: SyncProgressListener): Promise<void> {
    const changes = listPendingChanges(state.getState().queue).slice(0, UPLOAD_BATCH_SIZE);
    const firstPage = await exchangePage(changes);
    if (firstPage.hasMore) {
      // Queries run again after the first and the last page only, which keeps a long download fast.
      incrementDataVersion();
      await downloadRemainingPages(firstPage, onProgress).finally(incrementDataVersion);
    }

    // Changes leave the queue only now: the cache receives their stored versions with the last page.
    if (changes.length > 0) {
      await updateQueue((queue) => acknowledgeChanges(queue, changes, firstPage.rejectedRecords));
    } else if (COLLECTION_NAMES.some((collection) => firstPage[collection].length > 0)) {
      incrementDataVersion();
    }
  }

  return {
    state,
    async saveRecords(collection, records) {
      await enqueueRecords(collection, records);
    },
    async deleteRecord(collection, record) {
      const { id, updatedAt } = record;
      const queue = await enqueueRecords(collection, [
        { id, updatedAt, deletedAt: new Date(getNowMs()).toISOString() },
      ]);
      return async () => {
        await enqueueRecords(collection, [
          { ...record, updatedAt: queue[id]?.record.updatedAt ?? updatedAt },
        ]);
      };
    },
    selectRows: (statement) => cache.selectRows(statement, state.getState().queue),
    sync: (onProgress) =>
      syncMutex.runExclusive(async () => {
        try {
          do await syncBatch(onProgress);
          while (listPendingChanges(state.getState().queue).length > 0);
          state.setState({ hasCompletedSync: true, syncError: null });
        } catch (syncError) {
          state.setState({ syncError });
          throw syncError;
        }
      }),
    async close() {
      await queueMutex.runExclusive(() => (isClosed = true));
      await cache.close();
    },
  };
}

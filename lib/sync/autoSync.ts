import { focusManager, onlineManager } from '@tanstack/react-query';
import { getRetryDelayMs } from '@/lib/api/retryDelay';
import type { RecordStore } from './recordStore';
import { listPendingChanges } from './syncQueue';

/** Syncs now, after a save, on reconnect, on foreground, and with backoff after a failure. Returns a stop function. */
export function startAutoSync(recordStore: RecordStore): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSyncing = false;
  let isStopped = false;

  async function runSync(): Promise<void> {
    // A running sync uploads changes that are saved in the meantime.
    if (isSyncing || isStopped || !onlineManager.isOnline()) return;
    clearTimeout(retryTimer);
    isSyncing = true;
    try {
      await recordStore.sync();
      failureCount = 0;
    } catch {
      // Screens show the failure from `syncError`.
      retryTimer = setTimeout(() => void runSync(), getRetryDelayMs(failureCount));
      failureCount += 1;
    } finally {
      isSyncing = false;
    }
  }

  const syncWhen = (shouldSync: boolean): void => {
    if (shouldSync) void runSync();
  };
  const unsubscribeCallbacks = [
    onlineManager.subscribe(syncWhen),
    focusManager.subscribe(syncWhen),
    recordStore.state.subscribe(({ queue }, previous) =>
      syncWhen(queue !== previous.queue && listPendingChanges(queue).length > 0),
    ),
    // A sync that a screen started has failed, and needs the same backoff.
    recordStore.state.subscribe(({ syncError }, previous) =>
      syncWhen(syncError !== null && previous.syncError === null),
    ),
  ];
  void runSync();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
  };
}

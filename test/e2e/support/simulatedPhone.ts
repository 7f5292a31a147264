import type { SqlJsStatic } from 'sql.js';
import type { Entry, SyncRequest, SyncResult } from '@/lib/api/generated';
import { listRecords } from '@/lib/sync/recordQueries';
import { openRecordStore, type RecordStore } from '@/lib/sync/recordStore';
import { createMemorySqlite } from '@/test/fakes/memorySqlite';
import { createMemoryStorage } from '@/test/fakes/memoryStorage';
import { postSync, type Account } from './accounts';

export const NETWORK_FAULTS = ['none', 'lostRequest', 'lostResponse'] as const;
type NetworkFault = (typeof NETWORK_FAULTS)[number];

export interface SimulatedPhone {
  store: RecordStore;
  /** Sorted by value, so that the order does not depend on random IDs. */
  listEntries: () => Promise<Entry[]>;
  sync: (fault: NetworkFault) => Promise<void>;
  restart: () => Promise<void>;
}

class InjectedFaultError extends Error {}

/** Runs the app's record store without its screens, against the real server. */
export async function createSimulatedPhone(
  account: Account,
  sqlJs: SqlJsStatic,
  clockSkewMs = 0,
): Promise<SimulatedPhone> {
  let currentFault: NetworkFault = 'none';

  async function postSyncWithFault(request: SyncRequest): Promise<SyncResult> {
    if (currentFault === 'lostRequest') throw new InjectedFaultError();
    const result = await postSync(account, request);
    if (currentFault === 'lostResponse') throw new InjectedFaultError();
    return result;
  }

  const storeOptions = {
    userId: account.user.id,
    keyValueStorage: createMemoryStorage(),
    sqlite: createMemorySqlite(sqlJs),
    postSync: postSyncWithFault,
    getNowMs: () => Date.now() + clockSkewMs,
  };

  const phone: SimulatedPhone = {
    store: await openRecordStore(storeOptions),
    listEntries: async () =>
      (await listRecords(phone.store, 'entries')).sort((left, right) => left.value - right.value),
    async sync(fault) {
      currentFault = fault;
      await phone.store.sync().catch((error: unknown) => {
        if (!(error instanceof InjectedFaultError)) throw error;
      });
    },
    async restart() {
      await phone.store.close();
      phone.store = await openRecordStore(storeOptions);
    },
  };
  return phone;
}

import type { QueryClient } from '@tanstack/react-query';
import { syncRecords, type User } from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { restartQueries } from '@/lib/api/restartQueries';
import { createSocketClient, type SocketClient } from '@/lib/api/socketClient';
import type { DeviceServices } from '@/lib/device/deviceServices';
import { startAutoSync } from '@/lib/sync/autoSync';
import { RECORDS_QUERY_KEY } from '@/lib/sync/recordQueries';
import { openRecordStore, type RecordStore } from '@/lib/sync/recordStore';

/** The signed-in user and the resources that exist for them. */
export interface Session {
  user: User;
  /** Null unless the user is a patient, so a clinician's phone stores no health data. */
  recordStore: RecordStore | null;
  /** Null before onboarding. */
  socket: SocketClient | null;
  getAccessToken: () => string;
  /** Aborts when the session closes, so that a long transfer cannot finish after sign-out. */
  signal: AbortSignal;
  close: () => Promise<void>;
}

async function openPatientRecords(
  device: DeviceServices,
  queryClient: QueryClient,
  userId: string,
): Promise<RecordStore> {
  const recordStore = await openRecordStore({
    ...device,
    userId,
    postSync: (body) => getData(syncRecords({ body })),
    getNowMs: () => Date.now(),
  });
  recordStore.state.subscribe(({ dataVersion }, previous) => {
    if (dataVersion === previous.dataVersion) return;
    void restartQueries(queryClient, [RECORDS_QUERY_KEY]);
  });
  return recordStore;
}

function connectSocket(apiUrl: string, queryClient: QueryClient, getAccessToken: () => string): SocketClient {
  const socket = createSocketClient(apiUrl, getAccessToken);
  // Refetching catches up on the events that were emitted before the socket connected or while it was down.
  socket.status.subscribe((status) => {
    if (status !== 'connected') return;
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== RECORDS_QUERY_KEY });
  });
  return socket;
}

export async function openSession(
  device: DeviceServices,
  queryClient: QueryClient,
  user: User,
  getAccessToken: () => string,
): Promise<Session> {
  const recordStore = user.role === 'patient' ? await openPatientRecords(device, queryClient, user.id) : null;
  const stopAutoSync = recordStore && startAutoSync(recordStore);
  const socket = user.role && connectSocket(device.apiUrl, queryClient, getAccessToken);
  const abortController = new AbortController();
  return {
    user,
    recordStore,
    socket,
    getAccessToken,
    signal: abortController.signal,
    async close() {
      abortController.abort();
      socket?.close();
      stopAutoSync?.();
      await recordStore?.close();
    },
  };
}

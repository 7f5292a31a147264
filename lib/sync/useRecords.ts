import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { CollectionName } from '@/domain/sync';
import { showErrorToast, showSuccessToast } from '@/lib/feedback/toasts';
import { useSession } from '@/lib/session/useSession';
import { RECORDS_QUERY_KEY } from './recordQueries';
import type { RecordStore, SyncState } from './recordStore';
import type { RecordTypes, SyncQueue } from './syncQueue';

export type SyncStatus = 'synced' | 'pending' | 'rejected';

/** Record queries run offline and are refetched only when the store changes. */
export const RECORD_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  structuralSharing: false,
  placeholderData: keepPreviousData,
} as const;

export function useRecordStore(): RecordStore {
  const { recordStore } = useSession();
  if (!recordStore) throw new Error('useRecordStore requires a patient session');
  return recordStore;
}

export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useRecordStore().state, selectValue);
}

export function getSyncStatus(queue: SyncQueue, recordId: string): SyncStatus {
  const change = queue[recordId];
  if (!change) return 'synced';
  return change.rejectionCode ? 'rejected' : 'pending';
}

export function useSyncStatus(recordId: string): SyncStatus {
  return useSyncState(({ queue }) => getSyncStatus(queue, recordId));
}

export function useRecordQuery<Data>(
  key: unknown[],
  loadData: (recordStore: RecordStore) => Promise<Data>,
): UseQueryResult<Data> {
  const recordStore = useRecordStore();
  return useQuery({
    ...RECORD_QUERY_OPTIONS,
    queryKey: [RECORDS_QUERY_KEY, ...key],
    queryFn: () => loadData(recordStore),
  });
}

/** Deletes a record and shows `successMessage` with Undo. */
export function useDeleteRecord<Name extends CollectionName>(
  collection: Name,
  successMessage: string,
): UseMutationResult<void, Error, RecordTypes[Name]> {
  const { t } = useTranslation();
  const recordStore = useRecordStore();
  return useMutation({
    async mutationFn(record) {
      const restoreRecord = await recordStore.deleteRecord(collection, record);
      showSuccessToast(successMessage, {
        label: t('common.undo'),
        onPress: () => void restoreRecord().catch(showErrorToast),
      });
    },
  });
}

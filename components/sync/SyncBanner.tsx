import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { showErrorToast } from '@/lib/feedback/toasts';
import { useRecordStore, useSyncState } from '@/lib/sync/useRecords';

/** Explains why entries or mood check-ins are not reaching the server. It renders nothing while sync works. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const recordStore = useRecordStore();
  const hasSyncError = useSyncState((state) => state.syncError !== null);
  const rejectedChange = useSyncState(({ queue }) =>
    Object.values(queue).find((change) => change.collection !== 'reminders' && change.rejectionCode),
  );

  if (rejectedChange) {
    const { collection, record } = rejectedChange;
    const action = {
      label: t('sync.fix'),
      onPress: () => router.push(collection === 'moodLogs' ? `/moods/${record.id}` : `/entries/${record.id}`),
    };
    return <Banner tone="danger" icon="alert-circle" message={t('sync.rejectedBanner')} action={action} />;
  }
  if (!isOnline) return <Banner icon="cloud-offline-outline" message={t('sync.offlineBanner')} />;
  if (!hasSyncError) return null;
  const action = { label: t('common.retry'), onPress: () => void recordStore.sync().catch(showErrorToast) };
  return (
    <Banner tone="warning" icon="cloud-offline-outline" message={t('sync.failedBanner')} action={action} />
  );
}

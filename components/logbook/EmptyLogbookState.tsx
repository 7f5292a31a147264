import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '@/components/entries/entryIcons';
import { HistoryPendingState } from '@/components/sync/HistoryPendingState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { EntryType } from '@/domain/entries';
import { useSyncState } from '@/lib/sync/useRecords';

export function EmptyLogbookState({ type }: { type: EntryType | undefined }): ReactNode {
  const { t } = useTranslation();
  const hasCompletedSync = useSyncState((state) => state.hasCompletedSync);
  if (!hasCompletedSync) return <HistoryPendingState />;
  return (
    <EmptyState
      icon={type ? ENTRY_ICONS[type].icon : 'book-outline'}
      title={t(type ? 'logbook.emptyFilterTitle' : 'logbook.emptyTitle')}
      message={t('logbook.emptyMessage')}
    >
      <Button
        label={t('entries.addTitle')}
        icon="add"
        onPress={() => router.push({ pathname: '/entries/new', params: { type } })}
      />
    </EmptyState>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LogActions } from '@/components/home/LogActions';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces an empty state until the first sync has shown whether the account has any entries. */
export function HistoryPendingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('sync.firstSyncTitle')}
      message={t('sync.firstSyncMessage')}
    >
      <LogActions />
    </EmptyState>
  );
}

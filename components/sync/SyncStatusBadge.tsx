import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { SyncStatus } from '@/lib/sync/useRecords';

export function SyncStatusBadge({ status }: { status: SyncStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'synced') return null;
  return status === 'pending' ? (
    <Badge icon="cloud-upload-outline" label={t('sync.pending')} />
  ) : (
    <Badge icon="alert-circle" tone="danger" label={t('sync.rejected')} />
  );
}

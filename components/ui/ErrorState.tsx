import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/lib/api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(error, t)}
    >
      <Button label={t('common.retry')} icon="refresh" variant="tonal" onPress={onRetry} />
    </EmptyState>
  );
}

export function OfflineState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('common.offline')}
      message={t('common.offlineMessage')}
    />
  );
}

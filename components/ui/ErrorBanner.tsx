import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isConnectionError } from '@/lib/api/errors';
import { Banner } from './Banner';

interface ErrorBannerProps {
  /** Nothing is rendered while this is null. */
  error: unknown;
  /** Offered for connection failures, which are the ones that a retry can fix. */
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const action =
    onRetry && isConnectionError(error) ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return <Banner tone="danger" icon="alert-circle" message={getErrorMessage(error, t)} action={action} />;
}

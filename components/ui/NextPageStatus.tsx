import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { fetchNextPage } from '@/lib/api/fetchNextPage';
import { useTheme } from '@/lib/theme/useTheme';
import { ErrorBanner } from './ErrorBanner';

/** For the end of a paged list: a spinner while the next page loads, or its error with Retry. */
export function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
  }
  return (
    query.isFetchNextPageError && (
      <ErrorBanner error={query.error} onRetry={() => void fetchNextPage(query)} />
    )
  );
}

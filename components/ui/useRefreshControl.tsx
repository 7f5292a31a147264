import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { RequestError } from '@/lib/api/errors';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { showErrorToast } from '@/lib/feedback/toasts';
import { useTheme } from '@/lib/theme/useTheme';

/** Reports a failure by rejecting, or in `error`, as a query's `refetch` does. */
export type RefreshHandler = () => Promise<void> | Promise<{ error: Error | null }>;

/** Returns the `refreshControl` of a scroll view or list. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = async (): Promise<void> => {
    // A refetch that starts offline stays pending until the connection returns.
    if (!isOnline) throw new RequestError('unreachable');
    const result = await onRefresh();
    if (result?.error) throw result.error;
  };

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void refreshContent()
      .catch(showErrorToast)
      .finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}

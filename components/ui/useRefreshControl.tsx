import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { RequestError } from '@/lib/api/errors';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { showErrorToast } from '@/lib/feedback/toasts';
import { useTheme } from '@/lib/theme/useTheme';

/** Returns the `refreshControl` of a scroll view or list. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    // A refetch that starts offline stays pending until the connection returns.
    const refresh = isOnline ? onRefresh() : Promise.reject(new RequestError('unreachable'));
    void refresh.catch(showErrorToast).finally(() => setIsRefreshing(false));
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

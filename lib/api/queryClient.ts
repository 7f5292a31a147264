import { focusManager, MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SECOND_MS } from '@/domain/calendar';
import type { NetworkMonitor } from '@/lib/device/networkMonitor';
import { showErrorToast } from '@/lib/feedback/toasts';
import { hasErrorCode, isConnectionError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** A failed mutation shows an error toast unless its screen shows the error itself. */
    mutationMeta: { showsErrorInline?: boolean };
  }
}

const RECOVERY_INTERVAL_MS = 15 * SECOND_MS;

/** Screens show cached data after a connection failure, so such a failure must not replace a 403 or 404. */
function createQueryCache(): QueryCache {
  const accessErrorsByQuery = new WeakMap<object, Error>();
  return new QueryCache({
    onSuccess: (_data, query) => void accessErrorsByQuery.delete(query),
    onError(error, query) {
      const accessError = accessErrorsByQuery.get(query);
      if (accessError && isConnectionError(error)) query.setState({ error: accessError });
      if (hasErrorCode(error, 'not_found', 'forbidden')) accessErrorsByQuery.set(query, error);
    },
  });
}

export function createQueryClient(networkMonitor: NetworkMonitor): QueryClient {
  onlineManager.setEventListener(networkMonitor.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => setFocused(status === 'active'));
    return () => subscription.remove();
  });

  return new QueryClient({
    defaultOptions: {
      // A failure is shown at once with Retry, and a connection failure also recovers unprompted.
      queries: {
        retry: false,
        refetchInterval: ({ state }) => isConnectionError(state.error) && RECOVERY_INTERVAL_MS,
      },
      // Online-only actions fail while offline instead of being queued.
      mutations: { networkMode: 'always' },
    },
    queryCache: createQueryCache(),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.showsErrorInline) showErrorToast(error);
      },
    }),
  });
}

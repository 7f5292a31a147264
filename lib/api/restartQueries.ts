import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Refetches after a change. Invalidation alone reuses a query's first fetch, which may predate the change. */
export function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  void queryClient.cancelQueries({ queryKey });
  return queryClient.invalidateQueries({ queryKey });
}

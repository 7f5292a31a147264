interface PagedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isRefetching: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

/** For a list's `onEndReached`. It waits for a running refetch, since cancelling that would keep stale pages. */
export async function fetchNextPage(query: PagedQuery): Promise<void> {
  if (!query.hasNextPage || query.isFetchingNextPage) return;
  // During a refetch, the first call only joins it.
  if (query.isRefetching) await query.fetchNextPage({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import { getData } from './httpClient';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | undefined;

function selectItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** The `useInfiniteQuery` options for a cursor-paged operation. The query's data is the items of all loaded pages. */
export function createPagedQueryOptions<Item>(
  queryKey: QueryKey,
  requestPage: (cursor: Cursor) => Promise<{ data: Page<Item> }>,
): UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => getData(requestPage(pageParam)),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
  };
}

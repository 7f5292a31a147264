import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import {
  listAccessEvents,
  listConsentEvents,
  type AccessEvent,
  type ConsentEvent,
} from '@/lib/api/generated';
import { createPagedQueryOptions } from '@/lib/api/pagedQuery';
import { CARE_LINKS_QUERY_KEY } from './careLinkCache';

export function useConsentLog(): UseInfiniteQueryResult<ConsentEvent[]> {
  return useInfiniteQuery(
    createPagedQueryOptions([...CARE_LINKS_QUERY_KEY, 'consentLog'], (cursor) =>
      listConsentEvents({ query: { cursor } }),
    ),
  );
}

export function useAccessLog(): UseInfiniteQueryResult<AccessEvent[]> {
  return useInfiniteQuery(
    createPagedQueryOptions([...CARE_LINKS_QUERY_KEY, 'accessLog'], (cursor) =>
      listAccessEvents({ query: { cursor } }),
    ),
  );
}

import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { createPagedQueryOptions } from '@/lib/api/pagedQuery';
import {
  listAccessEvents,
  listConsentEvents,
  type AccessEvent,
  type ConsentEvent,
} from '@/lib/api/generated';
import { CARE_LINKS_QUERY_KEY } from './useCareTeam';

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

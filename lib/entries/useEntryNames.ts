import { useQuery } from '@tanstack/react-query';
import { searchInsulins } from '@/domain/insulins';
import { searchDrugs, type Drug } from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { listRecords } from '@/lib/sync/recordQueries';
import { useRecordQuery } from '@/lib/sync/useRecords';

const SCANNED_ENTRY_COUNT = 100;
const MAX_RECENT_NAME_COUNT = 6;
const MAX_SEARCH_RESULT_COUNT = 8;

export function useRecentNames(type: 'insulin' | 'medication'): string[] {
  const { data = [] } = useRecordQuery(['recentNames', type], async (recordStore) => {
    const entries = await listRecords(recordStore, 'entries', { type, limit: SCANNED_ENTRY_COUNT });
    const names = entries.flatMap((entry) => entry.insulinName ?? entry.medicationName ?? []);
    return [...new Set(names)].slice(0, MAX_RECENT_NAME_COUNT);
  });
  return data;
}

/** The server's list can be newer than the app's. The bundled one answers until it responds, and when it fails. */
export function useInsulinSearch(searchText: string): Drug[] {
  const searchTerm = searchText.trim();
  const { data } = useQuery({
    queryKey: ['drugs', searchTerm],
    queryFn: ({ signal }) => getData(searchDrugs({ query: { q: searchTerm }, signal })),
    enabled: searchTerm !== '',
    staleTime: Infinity,
  });
  return searchTerm === ''
    ? []
    : (data?.items ?? searchInsulins(searchTerm)).slice(0, MAX_SEARCH_RESULT_COUNT);
}

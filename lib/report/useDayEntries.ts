import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getDateWindow, type LocalDate } from '@/domain/calendar';
import type { Entry } from '@/lib/api/generated';
import { listRecords, RECORDS_QUERY_KEY } from '@/lib/sync/recordQueries';
import { RECORD_QUERY_OPTIONS, useRecordStore } from '@/lib/sync/useRecords';

const PAGE_DAY_COUNT = 5;

function selectEntries({ pages }: InfiniteData<Entry[][]>): Entry[] {
  return pages.flat(2);
}

/** Pages through the entries of `dates`, newest first. */
export function useDayEntries(dates: LocalDate[], timeZone: string): UseInfiniteQueryResult<Entry[]> {
  const recordStore = useRecordStore();
  const sortedDates = [...dates].sort().reverse();
  const listDayEntries = (date: LocalDate): Promise<Entry[]> =>
    listRecords(recordStore, 'entries', getDateWindow(date, date, timeZone));
  return useInfiniteQuery({
    ...RECORD_QUERY_OPTIONS,
    queryKey: [RECORDS_QUERY_KEY, 'dayEntries', sortedDates, timeZone],
    queryFn: ({ pageParam: offset }) =>
      Promise.all(sortedDates.slice(offset, offset + PAGE_DAY_COUNT).map(listDayEntries)),
    initialPageParam: 0,
    getNextPageParam: (_page: Entry[][], _pages, offset) =>
      offset + PAGE_DAY_COUNT < dates.length ? offset + PAGE_DAY_COUNT : null,
    select: selectEntries,
  });
}

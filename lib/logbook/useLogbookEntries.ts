import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getLocalDate, resolveLocalTime } from '@/domain/calendar';
import type { EntryType } from '@/domain/entries';
import type { Entry } from '@/lib/api/generated';
import { listRecords, RECORDS_QUERY_KEY } from '@/lib/sync/recordQueries';
import type { RecordStore } from '@/lib/sync/recordStore';
import { RECORD_QUERY_OPTIONS, useRecordStore } from '@/lib/sync/useRecords';

interface LogbookPage {
  entries: Entry[];
  /** The exclusive end of the next page, or null on the last page. */
  nextEndMs: number | null;
}

const MIN_PAGE_SIZE = 400;

/** A page extends to the start of its oldest day, so that the totals of every loaded day are complete. */
async function loadLogbookPage(
  recordStore: RecordStore,
  type: EntryType | undefined,
  endMs: number,
  timeZone: string,
): Promise<LogbookPage> {
  const entries = await listRecords(recordStore, 'entries', { type, endMs, limit: MIN_PAGE_SIZE });
  const oldestEntry = entries[MIN_PAGE_SIZE - 1];
  if (!oldestEntry) return { entries, nextEndMs: null };

  const startMs = resolveLocalTime(getLocalDate(Date.parse(oldestEntry.occurredAt), timeZone), 0, timeZone);
  return { entries: await listRecords(recordStore, 'entries', { type, startMs, endMs }), nextEndMs: startMs };
}

function selectEntries({ pages }: InfiniteData<LogbookPage>): Entry[] {
  return pages.flatMap((page) => page.entries);
}

export function useLogbookEntries(
  type: EntryType | undefined,
  timeZone: string,
): UseInfiniteQueryResult<Entry[]> {
  const recordStore = useRecordStore();
  return useInfiniteQuery({
    ...RECORD_QUERY_OPTIONS,
    queryKey: [RECORDS_QUERY_KEY, 'logbook', type, timeZone],
    queryFn: ({ pageParam }) => loadLogbookPage(recordStore, type, pageParam, timeZone),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: (page: LogbookPage) => page.nextEndMs,
    select: selectEntries,
  });
}

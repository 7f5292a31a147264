import type { UseQueryResult } from '@tanstack/react-query';
import { DAY_MS, getDateWindow, getLocalDate } from '@/domain/calendar';
import type { Entry } from '@/lib/api/generated';
import { findLatestRecord, listRecords } from '@/lib/sync/recordQueries';
import { useRecordQuery, useSyncState } from '@/lib/sync/useRecords';

interface HomeData {
  /** False while the server may have entries that have not reached the cache. */
  isComplete: boolean;
  lastReading: Entry | null;
  lastDose: Entry | null;
  todayValuesMgdl: number[];
  /** Today and the 24 hours before it, newest first. */
  recentEntries: Entry[];
}

export function useHomeData(nowMs: number, timeZone: string): UseQueryResult<HomeData> {
  const today = getLocalDate(nowMs, timeZone);
  const { startMs, endMs } = getDateWindow(today, today, timeZone);
  const isComplete = useSyncState((state) => state.hasCompletedSync);
  return useRecordQuery(['home', startMs, endMs, isComplete], async (recordStore) => {
    const recentWindow = { startMs: startMs - DAY_MS, endMs };
    // The first sync starts with the recent entries, so an older entry in the cache may not be the latest one yet.
    const searchWindow = isComplete ? { endMs } : recentWindow;
    const [lastReading, lastDose, recentEntries] = await Promise.all([
      findLatestRecord(recordStore, 'entries', { type: 'glucose', ...searchWindow }),
      findLatestRecord(recordStore, 'entries', { type: 'insulin', ...searchWindow }),
      listRecords(recordStore, 'entries', recentWindow),
    ]);
    const todayValuesMgdl = recentEntries
      .filter((entry) => entry.type === 'glucose' && Date.parse(entry.occurredAt) >= startMs)
      .map((entry) => entry.value);
    return { isComplete, lastReading, lastDose, todayValuesMgdl, recentEntries };
  });
}

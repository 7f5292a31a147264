import type { UseQueryResult } from '@tanstack/react-query';
import { DAY_MS, getDateWindow, getLocalDate } from '@/domain/calendar';
import type { Entry } from '@/lib/api/generated';
import { findLatestRecord, listRecords } from '@/lib/sync/recordQueries';
import { useRecordQuery } from '@/lib/sync/useRecords';

export interface HomeData {
  lastReading: Entry | null;
  lastDose: Entry | null;
  todayValuesMgdl: number[];
  /** Today and the 24 hours before it, newest first. */
  recentEntries: Entry[];
}

export function useHomeData(nowMs: number, timeZone: string): UseQueryResult<HomeData> {
  const today = getLocalDate(nowMs, timeZone);
  const { startMs, endMs } = getDateWindow(today, today, timeZone);
  return useRecordQuery(['home', startMs, endMs], async (recordStore) => {
    const [lastReading, lastDose, recentEntries] = await Promise.all([
      findLatestRecord(recordStore, 'entries', { type: 'glucose', endMs }),
      findLatestRecord(recordStore, 'entries', { type: 'insulin', endMs }),
      listRecords(recordStore, 'entries', { startMs: startMs - DAY_MS, endMs }),
    ]);
    const todayValuesMgdl = recentEntries
      .filter((entry) => entry.type === 'glucose' && Date.parse(entry.occurredAt) >= startMs)
      .map((entry) => entry.value);
    return { lastReading, lastDose, todayValuesMgdl, recentEntries };
  });
}

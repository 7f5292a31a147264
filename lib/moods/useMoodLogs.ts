import type { UseQueryResult } from '@tanstack/react-query';
import { addLocalDays, getDateWindow, getLocalDate, listLocalDates } from '@/domain/calendar';
import type { MoodLog } from '@/lib/api/generated';
import { useNow } from '@/lib/format/useNow';
import { useUser } from '@/lib/session/useSession';
import { findLatestRecord, listRecords } from '@/lib/sync/recordQueries';
import { useRecordQuery } from '@/lib/sync/useRecords';
import { summarizeMoods, type MoodSummary } from './moodSummary';

export const WEEK_DAY_COUNT = 7;
export const MOOD_DAY_COUNTS = [WEEK_DAY_COUNT, 30];

/** Summarizes the last `dayCount` calendar days, today included. */
export function useMoodSummary(dayCount: number): UseQueryResult<MoodSummary> {
  const { timezone } = useUser();
  const today = getLocalDate(useNow(), timezone);
  return useRecordQuery(['moodSummary', today, dayCount, timezone], async (recordStore) => {
    const timeWindow = getDateWindow(addLocalDays(today, 1 - dayCount), today, timezone);
    const moodLogs = await listRecords(recordStore, 'moodLogs', timeWindow);
    return summarizeMoods(moodLogs, listLocalDates(today, dayCount), timezone);
  });
}

/** The latest check-in of today, or null. */
export function useTodayMoodLog(): UseQueryResult<MoodLog | null> {
  const { timezone } = useUser();
  const today = getLocalDate(useNow(), timezone);
  return useRecordQuery(['todayMoodLog', today, timezone], (recordStore) =>
    findLatestRecord(recordStore, 'moodLogs', getDateWindow(today, today, timezone)),
  );
}

export function useRecentMoodLogs(limit: number): UseQueryResult<MoodLog[]> {
  return useRecordQuery(['moodLogs', limit], (recordStore) =>
    listRecords(recordStore, 'moodLogs', { limit }),
  );
}

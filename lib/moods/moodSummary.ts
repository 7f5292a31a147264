import { getLocalDate, type LocalDate } from '@/domain/calendar';
import { MOOD_SCORES, type MoodScore } from '@/domain/moods';
import { calculateSum } from '@/domain/numbers';
import type { MoodLog } from '@/lib/api/generated';

export interface MoodDay {
  date: LocalDate;
  /** Null for a day without a check-in. */
  averageScore: number | null;
}

interface TagCount {
  tag: string;
  count: number;
}

export interface MoodSummary {
  days: MoodDay[];
  checkInCount: number;
  /** The score of more than half of the check-ins, if there is one. */
  majorityScore: MoodScore | null;
  /** Most frequent first. */
  frequentTags: TagCount[];
}

const MAX_FREQUENT_TAG_COUNT = 5;

function calculateAverageScore(moodLogs: MoodLog[]): number | null {
  return moodLogs.length > 0 ? calculateSum(moodLogs.map(({ score }) => score)) / moodLogs.length : null;
}

function findMajorityScore(moodLogs: MoodLog[]): MoodScore | null {
  const hasMajority = (score: MoodScore): boolean =>
    moodLogs.filter((moodLog) => moodLog.score === score).length > moodLogs.length / 2;
  return MOOD_SCORES.find(hasMajority) ?? null;
}

function listFrequentTags(moodLogs: MoodLog[]): TagCount[] {
  return [...new Set(moodLogs.flatMap(({ tags }) => tags))]
    .map((tag) => ({ tag, count: moodLogs.filter(({ tags }) => tags.includes(tag)).length }))
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_FREQUENT_TAG_COUNT);
}

/** Every one of `moodLogs` must fall on one of `dates` in `timeZone`. */
export function summarizeMoods(moodLogs: MoodLog[], dates: LocalDate[], timeZone: string): MoodSummary {
  const days = dates.map((date) => {
    const dayLogs = moodLogs.filter(
      ({ occurredAt }) => getLocalDate(Date.parse(occurredAt), timeZone) === date,
    );
    return { date, averageScore: calculateAverageScore(dayLogs) };
  });
  return {
    days,
    checkInCount: moodLogs.length,
    majorityScore: findMajorityScore(moodLogs),
    frequentTags: listFrequentTags(moodLogs),
  };
}

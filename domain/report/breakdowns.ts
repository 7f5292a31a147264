import { GLUCOSE_CONTEXTS, type GlucoseContext } from '../entries';
import { MOOD_SCORES, type MoodScore } from '../moods';
import type { LocalDay, LocalReading } from './localDays';
import { calculateAverageMgdl } from './statistics';

export interface ContextAverage {
  glucoseContext: GlucoseContext;
  readingCount: number;
  averageMgdl: number;
}

export interface MoodCount {
  score: MoodScore;
  count: number;
}

/** Lists only the contexts that have readings. */
export function calculateContextAverages(readings: LocalReading[]): ContextAverage[] {
  const readingsWithContext = readings.filter((reading) => reading.glucoseContext !== null);
  return GLUCOSE_CONTEXTS.flatMap((glucoseContext) => {
    const matches = readingsWithContext.filter((reading) => reading.glucoseContext === glucoseContext);
    if (matches.length === 0) return [];
    return { glucoseContext, readingCount: matches.length, averageMgdl: calculateAverageMgdl(matches) };
  });
}

/** Lists all five scores, lowest first. */
export function countMoods(days: LocalDay[]): MoodCount[] {
  const moodLogs = days.flatMap((day) => day.moodLogs);
  return MOOD_SCORES.map((score) => ({
    score,
    count: moodLogs.filter((moodLog) => moodLog.score === score).length,
  }));
}

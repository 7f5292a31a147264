import type { TargetRange } from '../../glucose';
import type { DaySummary } from '../dailySummaries';
import type { LocalDay } from '../localDays';
import { findActivityDifference, type ActivityFinding } from './activity';
import { findDayPartPatterns, getDayPart, type DayPartFinding } from './dayParts';
import { sortByFrequency } from './evidence';
import { findHighsAfterMeals, type MealFinding } from './meals';

const MAX_FINDING_COUNT = 3;

export type Finding = DayPartFinding | MealFinding | ActivityFinding;

/** Lists lows, then highs, then the activity comparison. */
export function listFindings(
  days: LocalDay[],
  daySummaries: DaySummary[],
  targetRange: TargetRange,
): Finding[] {
  const dayPartFindings = findDayPartPatterns(days, targetRange);
  const mealHighs = findHighsAfterMeals(days, targetRange);
  const lows = dayPartFindings.filter(({ kind }) => kind === 'recurring_lows');
  // A meal finding already describes the highs of the day part in which it peaks.
  const mealDayParts = mealHighs.map((finding) => getDayPart(finding.peakMinuteOfDay));
  const otherHighs = dayPartFindings.filter(
    ({ kind, dayPart }) => kind === 'recurring_highs' && !mealDayParts.includes(dayPart),
  );
  return [
    ...sortByFrequency(lows),
    ...sortByFrequency([...mealHighs, ...otherHighs]),
    findActivityDifference(daySummaries),
  ]
    .filter((finding) => finding !== null)
    .slice(0, MAX_FINDING_COUNT);
}

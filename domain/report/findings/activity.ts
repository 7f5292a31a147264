import type { DaySummary } from '../dailySummaries';
import { calculateAverageMgdl } from '../statistics';
import type { Evidence } from './evidence';

const MIN_GROUP_DAY_COUNT = 3;
const MIN_DIFFERENCE_MGDL = 10;

/** `dates` are the days with activity. Either average can be the higher one. */
export interface ActivityFinding extends Evidence {
  kind: 'activity_difference';
  activeAverageMgdl: number;
  inactiveAverageMgdl: number;
}

/** Compares daily averages, so that a day with a sensor does not outweigh the days with a meter. */
export function findActivityDifference(days: DaySummary[]): ActivityFinding | null {
  const observedDays = days.flatMap(({ date, averageMgdl, activityMinutes }) =>
    averageMgdl === null ? [] : { date, valueMgdl: averageMgdl, isActive: activityMinutes !== null },
  );
  const activeDays = observedDays.filter((day) => day.isActive);
  const inactiveDays = observedDays.filter((day) => !day.isActive);
  if (activeDays.length < MIN_GROUP_DAY_COUNT || inactiveDays.length < MIN_GROUP_DAY_COUNT) return null;

  const activeAverageMgdl = calculateAverageMgdl(activeDays);
  const inactiveAverageMgdl = calculateAverageMgdl(inactiveDays);
  if (Math.abs(activeAverageMgdl - inactiveAverageMgdl) < MIN_DIFFERENCE_MGDL) return null;
  return {
    kind: 'activity_difference',
    activeAverageMgdl,
    inactiveAverageMgdl,
    dates: activeDays.map((day) => day.date),
    observedDayCount: observedDays.length,
  };
}

import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../calendar';
import type { TargetRange } from '../../glucose';
import { filterByTimeOfDay, type LocalDay, type LocalReading } from '../localDays';
import { calculatePercentile } from '../statistics';
import { HIGH_RECURRENCE, isRecurring, type Evidence } from './evidence';

export const MEALS = ['breakfast', 'lunch', 'dinner'] as const;
export type Meal = (typeof MEALS)[number];

export interface MealFinding extends Evidence {
  kind: 'highs_after_meal';
  meal: Meal;
  /** The median time of the highest reading after the meal, on `dates`. */
  peakMinuteOfDay: number;
}

const MEAL_HOURS: Record<Meal, { startHour: number; endHour: number }> = {
  breakfast: { startHour: 5, endHour: 11 },
  lunch: { startHour: 11, endHour: 16 },
  dinner: { startHour: 16, endHour: 23 },
};
const POST_MEAL_START_MINUTES = 60;
const POST_MEAL_END_MINUTES = 180;

/**
 * The meal is the largest carbs entry in its hours. Without one, readings with the context `after_meal` are used.
 * A reading after midnight is returned with a `minuteOfDay` of MINUTES_PER_DAY or more.
 */
function listPostMealReadings(meal: Meal, day: LocalDay, nextDay: LocalDay | undefined): LocalReading[] {
  const earliestMinute = MEAL_HOURS[meal].startHour * MINUTES_PER_HOUR;
  const latestMinute = MEAL_HOURS[meal].endHour * MINUTES_PER_HOUR;
  const [mealEntry] = filterByTimeOfDay(day.entries, earliestMinute, latestMinute)
    .filter((entry) => entry.type === 'carbs')
    .sort((left, right) => right.value - left.value || left.minuteOfDay - right.minuteOfDay);
  if (!mealEntry) {
    return filterByTimeOfDay(
      day.readings.filter((reading) => reading.glucoseContext === 'after_meal'),
      earliestMinute + POST_MEAL_START_MINUTES,
      latestMinute + POST_MEAL_START_MINUTES,
    );
  }

  const startMinute = mealEntry.minuteOfDay + POST_MEAL_START_MINUTES;
  const endMinute = mealEntry.minuteOfDay + POST_MEAL_END_MINUTES;
  const sameDayReadings = filterByTimeOfDay(day.readings, startMinute, endMinute);
  if (!nextDay || endMinute <= MINUTES_PER_DAY) return sameDayReadings;
  const nextDayReadings = filterByTimeOfDay(nextDay.readings, 0, endMinute - MINUTES_PER_DAY).map(
    (reading) => ({
      ...reading,
      minuteOfDay: reading.minuteOfDay + MINUTES_PER_DAY,
    }),
  );
  return [...sameDayReadings, ...nextDayReadings];
}

/** Returns the earliest of the highest readings. `readings` must not be empty. */
function findPeak(readings: LocalReading[]): LocalReading {
  return readings.reduce((peak, reading) => {
    if (reading.valueMgdl === peak.valueMgdl) return reading.minuteOfDay < peak.minuteOfDay ? reading : peak;
    return reading.valueMgdl > peak.valueMgdl ? reading : peak;
  });
}

export function findHighsAfterMeals(days: LocalDay[], { rangeHigh }: TargetRange): MealFinding[] {
  return MEALS.flatMap((meal) => {
    const observedDays = days.flatMap((day, index) => {
      const readings = listPostMealReadings(meal, day, days[index + 1]);
      return readings.length > 0 ? { date: day.date, peak: findPeak(readings) } : [];
    });
    const highDays = observedDays.filter((day) => day.peak.valueMgdl > rangeHigh);
    const evidence = { dates: highDays.map((day) => day.date), observedDayCount: observedDays.length };
    if (!isRecurring(evidence, HIGH_RECURRENCE)) return [];

    const peakMinutes = highDays.map((day) => day.peak.minuteOfDay).sort((left, right) => left - right);
    const peakMinuteOfDay = Math.round(calculatePercentile(peakMinutes, 50)) % MINUTES_PER_DAY;
    return { kind: 'highs_after_meal', meal, peakMinuteOfDay, ...evidence };
  });
}

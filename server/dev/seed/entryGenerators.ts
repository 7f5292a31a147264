import type { LocalDate } from '@domain/calendar';
import { UNITS_BY_ENTRY_TYPE, type EntryType } from '@domain/entries';
import { calculateSum } from '@domain/numbers';
import type { RandomSource } from './random';
import type { DailyRecord } from './records';

const MINUTES_PER_DAY = 1440;
const SENSOR_INTERVAL_MINUTES = 5;

/** A bell-shaped rise or fall in glucose. */
interface GlucoseEffect {
  peakMinute: number;
  widthMinutes: number;
  changeMgdl: number;
}

const MEALS = [
  { minuteOfDay: 450, carbsGrams: 42, riseMgdl: 72, note: 'Oatmeal and berries' },
  { minuteOfDay: 735, carbsGrams: 55, riseMgdl: 62, note: null },
  { minuteOfDay: 1125, carbsGrams: 74, riseMgdl: 104, note: 'Dinner at home' },
];

function createEntry(type: EntryType, minuteOfDay: number, value: number, fields: object = {}): DailyRecord {
  return {
    type,
    minuteOfDay,
    value: Math.round(value),
    unit: UNITS_BY_ENTRY_TYPE[type][0],
    source: 'manual',
    ...fields,
  };
}

function generateSensorReadings(
  getRandom: RandomSource,
  baselineMgdl: number,
  effects: GlucoseEffect[],
): DailyRecord[] {
  let noiseMgdl = 0;
  return Array.from({ length: MINUTES_PER_DAY / SENSOR_INTERVAL_MINUTES }, (_, index) => {
    const minuteOfDay = index * SENSOR_INTERVAL_MINUTES + 2;
    noiseMgdl = noiseMgdl * 0.9 + getRandom(-4, 4);
    const effectMgdl = calculateSum(
      effects.map(
        ({ peakMinute, widthMinutes, changeMgdl }) =>
          changeMgdl * Math.exp(-(((minuteOfDay - peakMinute) / widthMinutes) ** 2)),
      ),
    );
    return createEntry('glucose', minuteOfDay, Math.max(42, baselineMgdl + effectMgdl + noiseMgdl), {
      source: 'import',
    });
  });
}

/** One lab result in each calendar quarter. */
function generateLabResults(date: LocalDate, a1cPercent: number): DailyRecord[] {
  return /-(03|06|09|12)-15$/.test(date) ? [{ ...createEntry('a1c', 600, 0), value: a1cPercent }] : [];
}

/** A type 1 day on injections, with frequent highs after dinner and occasional night lows. */
export function generateSensorDay(
  getRandom: RandomSource,
  date: LocalDate,
  baselineMgdl = 124,
): DailyRecord[] {
  const records = [createEntry('insulin', getRandom(1310, 1345), 18, { insulinName: 'Lantus' })];
  const effects: GlucoseEffect[] = [
    { peakMinute: getRandom(600, 900), widthMinutes: 260, changeMgdl: getRandom(-25, 40) },
  ];

  for (const meal of MEALS) {
    const minuteOfDay = meal.minuteOfDay + getRandom(-30, 30);
    const carbsGrams = meal.carbsGrams * getRandom(0.75, 1.25);
    const source = getRandom(0, 1) < 0.4 ? 'voice' : 'manual';
    records.push(
      createEntry('carbs', minuteOfDay, carbsGrams, { source, note: source === 'manual' ? meal.note : null }),
      createEntry('insulin', minuteOfDay - 6, carbsGrams / 9, { source, insulinName: 'Humalog' }),
    );
    effects.push({
      peakMinute: minuteOfDay + 85,
      widthMinutes: getRandom(55, 90),
      changeMgdl: meal.riseMgdl * getRandom(0.35, 1.5),
    });
  }
  if (getRandom(0, 1) < 0.5) {
    const minuteOfDay = getRandom(900, 990);
    records.push(
      createEntry('activity', minuteOfDay, 5 * Math.round(getRandom(4, 10)), {
        activityKind: getRandom(0, 1) < 0.7 ? 'walk' : 'cycle',
      }),
    );
    effects.push({ peakMinute: minuteOfDay + 70, widthMinutes: 150, changeMgdl: getRandom(-48, -20) });
  }
  const hasNightLow = getRandom(0, 1) < 0.3;
  const nightMinute = getRandom(160, 200);
  effects.push({
    peakMinute: nightMinute,
    widthMinutes: 85,
    changeMgdl: hasNightLow ? getRandom(-76, -60) : getRandom(-35, 30),
  });
  if (hasNightLow) records.push(createEntry('carbs', nightMinute, 15, { note: 'Woke up shaky, had juice' }));

  return [
    ...records,
    ...generateSensorReadings(getRandom, baselineMgdl, effects),
    ...generateLabResults(date, 6.8),
  ];
}

/** A type 2 day on metformin and basal insulin, with four meter readings. */
export function generateFingerStickDay(getRandom: RandomSource, date: LocalDate): DailyRecord[] {
  const hasWalk = getRandom(0, 1) < 0.55;
  const walkEffectMgdl = hasWalk ? -24 : 0;
  const metforminFields = { medicationName: 'Metformin' };
  return [
    createEntry('glucose', getRandom(390, 450), getRandom(98, 152), { glucoseContext: 'fasting' }),
    createEntry('medication', getRandom(455, 470), 1000, metforminFields),
    createEntry('carbs', getRandom(470, 490), getRandom(28, 48)),
    createEntry('glucose', getRandom(700, 760), getRandom(108, 168) + walkEffectMgdl, {
      glucoseContext: 'before_meal',
    }),
    createEntry('carbs', getRandom(765, 790), getRandom(40, 65), { source: 'voice' }),
    createEntry('carbs', getRandom(1080, 1110), getRandom(55, 85), { note: 'Rice and dal' }),
    createEntry('medication', getRandom(1110, 1125), 1000, metforminFields),
    createEntry('glucose', getRandom(1190, 1240), getRandom(160, 248) + walkEffectMgdl, {
      glucoseContext: 'after_meal',
    }),
    createEntry('glucose', getRandom(1320, 1370), getRandom(128, 196) + walkEffectMgdl, {
      glucoseContext: 'bedtime',
    }),
    createEntry('insulin', getRandom(1370, 1385), 14, { insulinName: 'Tresiba' }),
    ...(hasWalk ? [createEntry('activity', getRandom(570, 630), 30, { activityKind: 'walk' })] : []),
    ...generateLabResults(date, 7.2),
  ];
}

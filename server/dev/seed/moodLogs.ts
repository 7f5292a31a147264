import type { AppContext } from '../../src/context';
import type { RandomSource } from './random';
import { seedDailyRecords, type DailyRecord } from './records';
import { FINGER_STICK_PATIENT, SENSOR_PATIENT } from './testLogins';

const CHECK_IN_PROBABILITY = 0.8;
const NOTE_PROBABILITY = 0.35;

const CHECK_INS = [
  { score: 1, tags: ['burned_out', 'lonely'], note: 'Tired of thinking about numbers all day' },
  { score: 2, tags: ['frustrated'], note: 'Did everything right and still ran high' },
  { score: 2, tags: ['stressed', 'anxious'], note: 'Deadline at work, ate at my desk' },
  { score: 3, tags: ['tired'], note: 'Slept badly' },
  { score: 3, tags: ['stressed'], note: 'Busy day, but I kept up' },
  { score: 3, tags: [], note: null },
  { score: 4, tags: ['calm'], note: 'Quiet evening with a book' },
  { score: 4, tags: ['calm'], note: null },
  { score: 4, tags: ['grateful'], note: 'Long call with my sister' },
  { score: 4, tags: ['energized'], note: 'Got some fresh air at lunch' },
  { score: 5, tags: ['proud', 'energized'], note: 'Tried a new recipe and it worked' },
  { score: 5, tags: ['grateful', 'calm'], note: 'Dinner with friends' },
];

/** At most one evening check-in a day. */
function generateMoodDay(getRandom: RandomSource): DailyRecord[] {
  const checkIn = CHECK_INS[Math.floor(getRandom(0, CHECK_INS.length))];
  if (!checkIn || getRandom(0, 1) >= CHECK_IN_PROBABILITY) return [];
  const note = getRandom(0, 1) < NOTE_PROBABILITY ? checkIn.note : null;
  return [{ ...checkIn, note, minuteOfDay: getRandom(1200, 1320) }];
}

export async function seedMoodLogs(context: AppContext, dayCount: number): Promise<void> {
  for (const patient of [SENSOR_PATIENT, FINGER_STICK_PATIENT]) {
    await seedDailyRecords(context, patient, 'moodLogs', dayCount, generateMoodDay);
  }
}

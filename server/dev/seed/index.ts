import { eq } from 'drizzle-orm';
import type { AppContext } from '../../src/context';
import { users } from '../../src/database/schema/users';
import { createSeedId, seedAccount } from './accounts';
import { seedAppointments } from './appointments';
import { seedCareLinks } from './careLinks';
import { seedCommunity } from './community';
import { generateFingerStickDay, generateSensorDay } from './entryGenerators';
import { seedMessages } from './messages';
import { seedMoodLogs } from './moodLogs';
import { seedDailyRecords } from './records';
import { seedReminders } from './reminders';
import { FINGER_STICK_PATIENT, SENSOR_PATIENT, TEST_LOGINS } from './testLogins';

const HISTORY_DAY_COUNT = 90;

/** A user row that marks the database as seeded, even after a tester deletes the test logins. */
const MARKER_USER = { id: createSeedId('marker'), email: 'seed-marker@evenday.invalid' };

/** Idempotent: a later run adds the days since the previous one. Returns false for a database with other users. */
export async function seedDatabase(context: AppContext): Promise<boolean> {
  const { database } = context;
  if ((await database.$count(users)) === 0) {
    await database.insert(users).values({ ...MARKER_USER, createdAt: context.getNow() });
  }
  if ((await database.$count(users, eq(users.id, MARKER_USER.id))) === 0) return false;

  for (const account of TEST_LOGINS) await seedAccount(context, account);
  await seedCareLinks(context);
  await seedDailyRecords(context, SENSOR_PATIENT, 'entries', HISTORY_DAY_COUNT, generateSensorDay);
  await seedDailyRecords(context, FINGER_STICK_PATIENT, 'entries', HISTORY_DAY_COUNT, generateFingerStickDay);
  await seedMoodLogs(context, HISTORY_DAY_COUNT);
  await seedReminders(context);
  await seedCommunity(context);
  await seedAppointments(context);
  await seedMessages(context);
  return true;
}

import { eq } from 'drizzle-orm';
import type { AppContext } from '../../src/context';
import { reminders } from '../../src/database/schema/records';
import type { Reminder } from '../../src/modules/sync/recordSchemas';
import { syncRecords } from '../../src/modules/sync/service';
import { createSeedId, type SeedAccount } from './accounts';
import { FINGER_STICK_PATIENT, SENSOR_PATIENT } from './testLogins';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

async function seedPatientReminders(
  context: AppContext,
  { id: patientId }: SeedAccount,
  fieldSets: Partial<Reminder>[],
): Promise<void> {
  if ((await context.database.$count(reminders, eq(reminders.patientId, patientId))) > 0) return;
  await syncRecords(context, patientId, {
    cursor: null,
    entries: [],
    moodLogs: [],
    reminders: fieldSets.map((fields, index) => ({
      weekdays: EVERY_DAY,
      enabled: true,
      ...fields,
      id: createSeedId(`${patientId}:reminders:${index}`),
      updatedAt: context.getNow().toISOString(),
    })),
  });
}

export async function seedReminders(context: AppContext): Promise<void> {
  await seedPatientReminders(context, SENSOR_PATIENT, [
    { type: 'glucose_check', label: '', time: '14:30' },
    { type: 'activity', label: 'Run after work', time: '17:30', weekdays: [1, 3, 5], enabled: false },
    { type: 'insulin', label: 'Bedtime insulin', time: '22:00' },
  ]);
  await seedPatientReminders(context, FINGER_STICK_PATIENT, [
    { type: 'glucose_check', label: 'Morning check', time: '07:00' },
    { type: 'medication', label: 'Breakfast tablets', time: '07:40' },
    { type: 'custom', label: 'Check my feet', time: '20:00', weekdays: [0] },
  ]);
}

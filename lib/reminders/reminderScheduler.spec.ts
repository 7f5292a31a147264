import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { buildNotification, buildReminder } from '@/test/factories/reminders';
import { phoneLocale, resetPhoneLocale } from '@/test/fakes/localization';
import { createMemoryStorage } from '@/test/fakes/memoryStorage';
import { createFakeNotifications } from '@/test/fakes/notifications';
import { addOneOffReminder, createSnooze } from './oneOffReminders';
import { createReminderScheduler, type ReminderSchedule } from './reminderScheduler';

const NOW_MS = Date.parse('2027-01-08T14:00Z');
const USER_ID = 'user-1';
const FORMAT_OPTIONS = {
  language: 'en',
  regionCode: 'US',
  decimalSeparator: '.',
  uses24HourClock: false,
  timeZone: 'UTC',
} as const;

const reminders = [buildReminder()];
const appointments = [{ id: 'visit', startMs: NOW_MS + 2 * DAY_MS }];
const snooze = createSnooze(buildNotification(), NOW_MS);

async function startScheduler(sources: Partial<ReminderSchedule>) {
  const device = { keyValueStorage: createMemoryStorage(), notifications: createFakeNotifications() };
  const scheduler = createReminderScheduler(device);
  await scheduler.setUser(USER_ID);
  await scheduler.updateSchedule(USER_ID, () => ({ formatOptions: FORMAT_OPTIONS, ...sources }));
  return { ...device, scheduler };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  resetPhoneLocale();
});

it('creates nothing on a second reconciliation', async () => {
  const { scheduler, notifications } = await startScheduler({
    reminders,
    appointments,
    oneOffReminders: [snooze],
  });

  await scheduler.reconcile();

  expect(notifications.createTriggers).toHaveBeenLastCalledWith([]);
});

it('creates every stored trigger again after a launch', async () => {
  const device = await startScheduler({ reminders, appointments, oneOffReminders: [snooze] });
  device.notifications.createTriggers.mockClear();

  await createReminderScheduler(device).reconcile();

  expect(device.notifications.createTriggers.mock.lastCall?.[0]).toHaveLength(4);
});

it('leaves no trigger in the past after a long absence', async () => {
  const { scheduler, notifications } = await startScheduler({
    reminders,
    appointments,
    oneOffReminders: [snooze],
  });
  jest.setSystemTime(Date.parse('2027-02-01T12:00Z'));

  await scheduler.reconcile();

  expect(notifications.getTriggers()).toMatchObject([{ timestampMs: Date.parse('2027-02-02T09:00Z') }]);
});

it('does not cancel a trigger that is due but not yet delivered', async () => {
  const { scheduler, notifications } = await startScheduler({ oneOffReminders: [snooze] });
  jest.setSystemTime(snooze.timestampMs + MINUTE_MS);

  await scheduler.reconcile();

  expect(notifications.getTriggers()).toMatchObject([snooze]);
});

it('moves a reminder to the wall clock of a new zone', async () => {
  const { scheduler, notifications } = await startScheduler({ reminders });
  phoneLocale.timeZone = 'America/Los_Angeles';

  await scheduler.reconcile();

  expect(notifications.getTriggers()).toMatchObject([{ timestampMs: NOW_MS + 3 * HOUR_MS }]);
});

it('creates a one-off trigger again for the same instant in a new zone', async () => {
  const { scheduler, notifications } = await startScheduler({ oneOffReminders: [snooze] });
  phoneLocale.timeZone = 'Asia/Tokyo';

  await scheduler.reconcile();

  expect(notifications.getTriggers()).toMatchObject([{ ...snooze, timeZone: 'Asia/Tokyo' }]);
});

it('switches to inexact triggers while exact alarms are denied', async () => {
  const { scheduler, notifications } = await startScheduler({ reminders });
  notifications.restrictions.add('exactAlarms');

  await scheduler.reconcile();

  expect(notifications.getTriggers()).toMatchObject([{ isExact: false }]);
});

it('rewrites pending notifications in a new language', async () => {
  const { scheduler, notifications } = await startScheduler({ reminders });

  await scheduler.updateSchedule(USER_ID, () => ({ formatOptions: { ...FORMAT_OPTIONS, language: 'es' } }));

  expect(notifications.getTriggers()).toMatchObject([{ notification: { title: 'Medir la glucosa' } }]);
});

it('leaves no trigger when a sign-out overlaps a reconciliation', async () => {
  const { scheduler, notifications } = await startScheduler({});

  await Promise.all([
    scheduler.updateSchedule(USER_ID, () => ({ reminders })),
    scheduler.setUser(null),
    scheduler.reconcile(),
  ]);

  expect(notifications.getTriggers()).toEqual([]);
});

it('removes the stored schedule on sign-out', async () => {
  const { scheduler, keyValueStorage } = await startScheduler({ reminders });

  await scheduler.setUser(null);

  expect(await keyValueStorage.getAllKeys()).toEqual([]);
});

it("ignores a snooze of another account's notification", async () => {
  const { scheduler, notifications } = await startScheduler({});

  await addOneOffReminder(scheduler, createSnooze(buildNotification({ userId: 'user-2' }), NOW_MS));

  expect(notifications.getTriggers()).toEqual([]);
});

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { i18n } from '@/lib/i18n/i18n';
import type { NotificationTrigger } from '@/lib/notifications/notificationService';
import { buildNotification, buildReminder, buildReminders } from '@/test/factories/reminders';
import { canScheduleReminders, planTriggers, type PlanOptions, type ReminderSources } from './planTriggers';

/** A Friday. */
const NOW_MS = Date.parse('2027-01-08T14:00Z');

function buildPlan(sources: Partial<ReminderSources>, options: Partial<PlanOptions> = {}) {
  return planTriggers(
    { userId: 'user-1', reminders: [], appointments: [], oneOffReminders: [], ...sources },
    {
      nowMs: NOW_MS,
      timeZone: 'Europe/London',
      isExact: true,
      repeatMode: 'fixedInterval',
      t: i18n.t,
      formatTime: String,
      ...options,
    },
  ).sort((first, second) => first.timestampMs - second.timestampMs);
}

function listTimes(triggers: NotificationTrigger[]) {
  return triggers.map(({ timestampMs }) => new Date(timestampMs).toISOString().replace(':00.000', ''));
}

function buildAppointments(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: `visit-${index}`,
    startMs: NOW_MS + (index + 1) * 2 * DAY_MS,
  }));
}

describe('with fixed-interval repeats (Android)', () => {
  it.each([
    ['the clocks go back', '09:00', '2027-10-29T12:00Z', ['2027-10-30T08:00Z', '2027-10-31T09:00Z']],
    ['the clocks go forward', '09:00', '2027-03-26T12:00Z', ['2027-03-27T09:00Z', '2027-03-28T08:00Z']],
    ['its time is repeated', '01:30', '2027-10-30T12:00Z', ['2027-10-31T00:30Z', '2027-11-01T01:30Z']],
    [
      'its repeated time has passed once',
      '01:30',
      '2027-10-31T00:45Z',
      ['2027-11-01T01:30Z', '2027-11-02T01:30Z'],
    ],
    ['its time is skipped', '01:30', '2027-03-27T12:00Z', ['2027-03-28T01:30Z', '2027-03-29T00:30Z']],
  ])('fires a reminder once a day when %s', (_description, time, now, expectedTimes) => {
    const triggers = buildPlan({ reminders: [buildReminder({ time })] }, { nowMs: Date.parse(now) });

    expect(listTimes(triggers).slice(0, 2)).toEqual(expectedTimes);
  });

  it('follows two weeks of one-off triggers with a repeating one', () => {
    const triggers = buildPlan({ reminders: [buildReminder({ weekdays: [1] })] });

    expect(triggers.map(({ timestampMs, repeatFrequency }) => [timestampMs, repeatFrequency])).toEqual([
      [Date.parse('2027-01-11T09:00Z'), 'none'],
      [Date.parse('2027-01-18T09:00Z'), 'none'],
      [Date.parse('2027-01-25T09:00Z'), 'weekly'],
    ]);
  });

  it('leaves no gap or overlap when the limit splits reminders that share a time', () => {
    const reminders = buildReminders(12);

    const triggers = buildPlan({ reminders });

    for (const { id } of reminders) {
      const timestamps = triggers
        .filter(({ notification }) => notification.id.includes(id))
        .map(({ timestampMs }) => timestampMs);
      expect(timestamps.slice(0, 4)).toEqual(
        [0, 1, 2, 3].map((index) => Date.parse('2027-01-09T09:00Z') + index * DAY_MS),
      );
    }
  });
});

describe('with wall-clock repeats (iOS)', () => {
  const repeatMode = 'wallClock';

  it.each([
    [[0, 1, 2, 3, 4, 5, 6], ['daily']],
    [
      [1, 3],
      ['weekly', 'weekly'],
    ],
    [[1, 1], ['weekly']],
  ])('gives weekdays %j the triggers %j', (weekdays, expectedFrequencies) => {
    const triggers = buildPlan({ reminders: [buildReminder({ weekdays })] }, { repeatMode });

    expect(triggers.map(({ repeatFrequency }) => repeatFrequency)).toEqual(expectedFrequencies);
  });

  it('does not take the time of day from a skipped occurrence', () => {
    const nowMs = Date.parse('2027-03-27T12:00Z');

    const triggers = buildPlan({ reminders: [buildReminder({ time: '01:30' })] }, { repeatMode, nowMs });

    expect(listTimes(triggers)).toEqual(['2027-03-29T00:30Z']);
  });
});

describe.each(['fixedInterval', 'wallClock'] as const)('the trigger limit with %s repeats', (repeatMode) => {
  const tenReminders = Array.from({ length: 10 }, (_, index) => buildReminder({ time: `0${index}:00` }));

  it('keeps the next occurrence of ten daily reminders beside two appointments', () => {
    const triggers = buildPlan(
      { reminders: tenReminders, appointments: buildAppointments(2) },
      { repeatMode },
    );

    expect(listTimes(triggers)).toEqual(
      expect.arrayContaining(tenReminders.map(({ time }) => `2027-01-09T${time}Z`)),
    );
  });

  it('keeps all four triggers of two appointments beside ten daily reminders', () => {
    const triggers = buildPlan(
      { reminders: tenReminders, appointments: buildAppointments(2) },
      { repeatMode },
    );

    expect(triggers.filter(({ notification }) => notification.channelId === 'visits')).toHaveLength(4);
  });

  it.each([0, 10, 40, 200])('plans 50 triggers for %i reminders and 30 appointments', (reminderCount) => {
    const sources = { reminders: buildReminders(reminderCount), appointments: buildAppointments(30) };

    expect(buildPlan(sources, { repeatMode })).toHaveLength(50);
  });

  it('schedules the nearest of many appointments', () => {
    const triggers = buildPlan({ appointments: buildAppointments(40).reverse() }, { repeatMode });

    expect(triggers.at(-1)?.notification.path).toBe('/appointments/visit-24');
  });

  it('keeps a snooze when reminders and appointments fill the limit', () => {
    const snooze = { notification: buildNotification(), timestampMs: NOW_MS + MINUTE_MS };
    const sources = {
      reminders: buildReminders(60),
      appointments: buildAppointments(30),
      oneOffReminders: [snooze],
    };

    expect(buildPlan(sources, { repeatMode })[0]).toMatchObject(snooze);
  });
});

it.each([
  [2 * DAY_MS, ['2027-01-09T14:00Z', '2027-01-10T13:45Z']],
  [HOUR_MS, ['2027-01-08T14:45Z']],
  [15 * MINUTE_MS, []],
])('reminds of an appointment in %i ms at %j', (delayMs, expectedTimes) => {
  expect(listTimes(buildPlan({ appointments: [{ id: 'visit', startMs: NOW_MS + delayMs }] }))).toEqual(
    expectedTimes,
  );
});

it('plans nothing for a disabled reminder', () => {
  expect(buildPlan({ reminders: [buildReminder({ enabled: false })] })).toEqual([]);
});

it.each([
  ['glucose_check', '/entries/new?type=glucose'],
  ['insulin', '/entries/new?type=insulin'],
  ['meal', '/entries/new?type=carbs'],
  ['activity', '/entries/new?type=activity'],
  ['medication', '/entries/new?type=medication'],
  ['a1c', '/entries/new?type=a1c'],
  ['appointment', '/patient/care?section=visits'],
  ['custom', '/reminders'],
] as const)('links a %s reminder to %s', (type, expectedPath) => {
  expect(buildPlan({ reminders: [buildReminder({ type })] })[0]?.notification.path).toBe(expectedPath);
});

it.each([
  [true, '40 daily', buildReminders(40)],
  [false, '41 daily', buildReminders(41)],
  [false, '9 five-day', buildReminders(9, { weekdays: [1, 2, 3, 4, 5] })],
  [true, '41 disabled', buildReminders(41, { enabled: false })],
])('canScheduleReminders is %s for %s reminders', (expected, _description, reminders) => {
  expect(canScheduleReminders(reminders)).toBe(expected);
});

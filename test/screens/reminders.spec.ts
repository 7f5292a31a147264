// notifee reads its native module when it is imported, so this import must be first.
import { notifeeNativeModule } from '@/test/fakes/notifeeNativeModule';
import { AlarmType, RepeatFrequency, TriggerType } from '@notifee/react-native';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { Reminder } from '@/lib/api/generated';
import { notifications as notifeeAdapter } from '@/lib/device/notifications';
import { deleteRecordCache } from '@/lib/storage/recordCache';
import { buildReminder, buildReminders } from '@/test/factories/reminders';
import { buildPatient } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { listUploadedRecords, serveSync } from '@/test/fakes/syncServer';
import {
  addReading,
  enterText,
  pickDate,
  pressButton,
  pressControl,
  selectOption,
  setOnline,
} from '@/test/support/interactions';
import { device, launchApp, renderApp } from '@/test/support/renderApp';

async function openReminders(reminders: Reminder[] = [], user = buildPatient()) {
  serveSync({ reminders });
  await renderApp('/reminders', user);
}

function getNextTriggerTime() {
  const [trigger] = device.notifications.getTriggers();
  return trigger && new Date(trigger.timestampMs).toISOString().slice(0, 16);
}

it('acceptance 10: offline, a reminder for one minute ahead gives notifee an exact trigger', async () => {
  Object.assign(device.notifications, notifeeAdapter);
  await setOnline(false);
  await renderApp('/reminders/new');

  await pickDate('Time: 8:00 AM', '2027-01-08T14:01Z');
  await pressButton('Save');

  expect(notifeeNativeModule.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Check glucose' }),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse('2027-01-08T14:01Z'),
      repeatFrequency: Platform.OS === 'ios' ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
});

describe('the list', () => {
  it('adds a suggestion with one tap', async () => {
    await openReminders();

    await pressButton(/Bedtime check/);

    expect(screen.getByRole('switch', { name: /Bedtime check/ })).toHaveTextContent(/Next: Today, 10:00 PM/);
  });

  it('shows no empty state before the first sync', async () => {
    fakeApi.setPending('POST /sync');

    await renderApp('/reminders');

    expect(screen.getByText('Fetching your reminders')).toBeOnTheScreen();
  });

  it('cancels the triggers of a reminder that is turned off offline', async () => {
    await openReminders([buildReminder()]);
    await setOnline(false);

    await pressControl('switch', /Check glucose/);

    expect(device.notifications.getTriggers()).toEqual([]);
  });

  it('refuses to turn on a reminder that cannot fit', async () => {
    const fullSchedule = buildReminders(8, { weekdays: [1, 2, 3, 4, 5] });
    await openReminders([...fullSchedule, buildReminder({ label: 'Extra', enabled: false })]);

    await pressControl('switch', /Extra/);

    expect(screen.getByText(/no room for this reminder/)).toBeOnTheScreen();
  });

  it('keeps the triggers when the cache was purged before an offline launch', async () => {
    const patient = buildPatient();
    await openReminders([buildReminder()], patient);
    await setOnline(false);
    await deleteRecordCache(device.sqlite, patient.id);

    await launchApp('/reminders');

    expect(screen.getByText('Fetching your reminders')).toBeOnTheScreen();
    expect(getNextTriggerTime()).toBe('2027-01-09T09:00');
  });
});

describe('the form', () => {
  it('uploads a reminder that was created offline once the connection returns', async () => {
    await renderApp('/reminders/new');
    await setOnline(false);
    await selectOption('Medication');
    await pressControl('checkbox', 'Sunday');
    await enterText('Label (optional)', ' Tablets ');
    await pressButton('Save');

    await setOnline(true);

    expect(listUploadedRecords('reminders')).toMatchObject([
      { type: 'medication', label: 'Tablets', time: '08:00', weekdays: [1, 2, 3, 4, 5, 6], enabled: true },
    ]);
  });

  it('moves the trigger when the time is edited', async () => {
    await openReminders([buildReminder()]);
    await pressButton(/^Edit Check glucose/);

    await pickDate('Time: 9:00 AM', '2027-01-08T10:30Z');
    await pressButton('Save');

    expect(getNextTriggerTime()).toBe('2027-01-09T10:30');
  });

  it('requires a weekday', async () => {
    await openReminders([buildReminder({ weekdays: [1] })]);
    await pressButton(/^Edit Check glucose/);

    await pressControl('checkbox', 'Monday');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day');
  });

  it('refuses a reminder that cannot fit', async () => {
    await openReminders(buildReminders(8, { weekdays: [1, 2, 3, 4, 5] }));

    await pressButton('Add reminder');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/no room for this reminder/);
  });

  it('cancels the triggers of a deleted reminder', async () => {
    await openReminders([buildReminder()]);
    await pressButton(/^Edit Check glucose/);

    await pressButton('Delete reminder');

    expect(device.notifications.getTriggers()).toEqual([]);
  });
});

it('shows the next enabled reminder on Home', async () => {
  serveSync({
    reminders: [
      buildReminder(),
      buildReminder({ time: '14:15', enabled: false }),
      buildReminder({ time: '14:30' }),
    ],
  });

  await renderApp();

  expect(screen.getByText('Reminder · 2:30 PM')).toBeOnTheScreen();
});

describe('rechecks', () => {
  it.each([
    ['65', 'Remind me'],
    ['50', 'Remind me in 15 minutes'],
  ])('follows a reading of %s by 15 minutes after "%s"', async (valueText, buttonName) => {
    await renderApp();
    await addReading(valueText);

    await pressButton(buttonName);

    expect(getNextTriggerTime()).toBe('2027-01-08T14:15');
  });

  it('follows carbs by 2 hours', async () => {
    await renderApp('/entries/new?type=carbs');
    await enterText('Grams of carbs', '45');
    await pressButton('Save');

    await pressButton('Remind me');

    expect(getNextTriggerTime()).toBe('2027-01-08T16:00');
  });

  it('warns that a recheck cannot be shown without permission', async () => {
    device.notifications.restrictions.add('permission');
    await renderApp();
    await addReading('50');

    await pressButton('Remind me in 15 minutes');

    expect(screen.getByText(/so reminders can't reach you/)).toBeOnTheScreen();
  });

  it('can be cancelled from the list after a restart', async () => {
    await renderApp();
    await addReading('65');
    await pressButton('Remind me');
    await launchApp('/reminders');

    await pressButton('Cancel Recheck glucose');

    expect(device.notifications.getTriggers()).toEqual([]);
  });
});

import { focusManager } from '@tanstack/react-query';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { DAY_MS, MINUTE_MS } from '@/domain/calendar';
import { createAppRuntime } from '@/lib/runtime/appRuntime';
import { buildAppointment } from '@/test/factories/appointments';
import { getTimestamp } from '@/test/factories/records';
import { buildNotification, buildReminder } from '@/test/factories/reminders';
import { buildClinician, buildPatient, buildUser } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { phoneLocale } from '@/test/fakes/localization';
import { fakeSocketServer } from '@/test/fakes/socketIo';
import { serveSync } from '@/test/fakes/syncServer';
import { pressButton, setOnline, triggerEvent } from '@/test/support/interactions';
import { device, launchApp, renderApp } from '@/test/support/renderApp';

function emitVisitPush() {
  return triggerEvent(() =>
    fakeSocketServer.emit('push:new', { type: 'appointment_cancelled', resourceId: 'visit-1' }),
  );
}

describe('permission', () => {
  beforeEach(() => void device.notifications.restrictions.add('permission'));

  it('is not requested while there is no reminder', async () => {
    await renderApp('/reminders');

    expect(device.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested once, when the first reminder is saved', async () => {
    await renderApp('/reminders');

    await pressButton(/Morning check/);
    await launchApp();

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is shown in Settings as it is after a return from the system settings', async () => {
    await renderApp('/settings');
    await triggerEvent(() => focusManager.setFocused(false));
    device.notifications.restrictions.clear();

    await triggerEvent(() => focusManager.setFocused(true));

    expect(screen.getByRole('button', { name: /Notifications/ })).toHaveTextContent(/On/);
  });
});

it.each([
  ['permission', /Notifications are off/],
  ['reminderChannel', /Reminders are muted/],
  ['exactAlarms', /allow Evenday to set alarms/],
  ['battery', /Battery saving/],
] as const)('opens the system setting from the %s banner', async (restriction, bannerText) => {
  device.notifications.restrictions.add(restriction);
  serveSync({ reminders: [buildReminder()] });
  await renderApp('/reminders');

  await pressButton(bannerText);

  expect(device.notifications.openSettings).toHaveBeenCalledWith(restriction);
});

describe('actions', () => {
  it('opens the matching form on a cold start', async () => {
    const patient = buildPatient();
    device.notifications.setLaunchEvent({
      type: 'opened',
      notification: buildNotification({ userId: patient.id }),
    });

    await renderApp('/', patient);

    expect(screen.getByRole('radio', { name: 'Insulin' })).toBeChecked();
  });

  it("opens nothing for another account's notification", async () => {
    device.notifications.setLaunchEvent({ type: 'opened', notification: buildNotification() });

    await renderApp();

    expect(screen.queryByRole('radio', { name: 'Insulin' })).toBeNull();
  });

  it('snoozes for 10 minutes in a process that has no session or screen', async () => {
    const patient = buildPatient();
    await renderApp('/', patient);
    await screen.unmountAsync();
    createAppRuntime(device);

    await device.notifications.emitEvent({
      type: 'snoozed',
      notification: buildNotification({ userId: patient.id }),
    });

    expect(device.notifications.getTriggers()).toMatchObject([{ timestampMs: Date.now() + 10 * MINUTE_MS }]);
  });
});

describe('a change of zone', () => {
  beforeEach(async () => {
    serveSync({ reminders: [buildReminder({ time: '09:00' })] });
    await renderApp();
    await triggerEvent(() => focusManager.setFocused(false));
    phoneLocale.timeZone = 'Asia/Tokyo';
  });
  afterEach(() => triggerEvent(() => focusManager.setFocused(true)));

  it.each([
    ['the app returns to the foreground', () => focusManager.setFocused(true)],
    [
      'a notification is delivered',
      () => void device.notifications.emitEvent({ type: 'delivered', notification: buildNotification() }),
    ],
  ])('moves the triggers when %s', async (_description, emitEvent) => {
    await triggerEvent(emitEvent);

    expect(device.notifications.getTriggers()[0]?.timestampMs).toBe(Date.parse('2027-01-09T00:00Z'));
  });
});

describe('pushes', () => {
  it('shows a notification that links to the resource', async () => {
    await renderApp();

    await emitVisitPush();

    expect(device.notifications.getDisplayedNotifications()).toMatchObject([
      { title: 'A visit was cancelled', channelId: 'visits', path: '/appointments/visit-1' },
    ]);
  });

  it('shows none while that screen is open', async () => {
    await renderApp('/appointments/visit-1');

    await emitVisitPush();

    expect(device.notifications.getDisplayedNotifications()).toEqual([]);
  });

  it('registers the same installation token on every launch', async () => {
    fakeApi.setResponse('POST /device-tokens', '');
    await renderApp();

    await launchApp();

    const [firstBody, secondBody] = fakeApi.listRequests('POST /device-tokens').map(({ body }) => body);
    expect(firstBody).toMatchObject({ platform: Platform.OS });
    expect(secondBody).toEqual(firstBody);
  });
});

it("keeps a clinician's visit reminders after an offline launch", async () => {
  const appointment = { ...buildAppointment(), start: getTimestamp(2 * DAY_MS) };
  fakeApi.setResponse('GET /appointments', { items: [appointment], nextCursor: null });
  await renderApp('/', buildClinician());
  await setOnline(false);

  await launchApp();

  expect(device.notifications.getTriggers().map(({ notification }) => notification.title)).toEqual([
    'Video visit tomorrow',
    'Video visit in 15 minutes',
  ]);
});

describe('the end of a session', () => {
  beforeEach(async () => {
    serveSync({ reminders: [buildReminder()] });
    await renderApp('/settings');
  });

  it('cancels the triggers on sign-out', async () => {
    await pressButton('Sign out');

    expect(device.notifications.getTriggers()).toEqual([]);
  });

  it('dismisses displayed notifications on sign-out', async () => {
    await emitVisitPush();

    await pressButton('Sign out');

    expect(device.notifications.getDisplayedNotifications()).toEqual([]);
  });

  it.each([
    ['session_expired', true],
    ['session_revoked', false],
    ['account_deleted', false],
  ] as const)('after %s, having triggers is %s', async (errorCode, expected) => {
    fakeApi.setError('POST /sync', errorCode);

    await launchApp();

    expect(device.notifications.getTriggers().length > 0).toBe(expected);
  });

  it("cancels an expired session's triggers when another account signs in", async () => {
    fakeApi.setError('POST /sync', 'session_expired');
    await launchApp();

    await renderApp('/', buildUser());

    expect(device.notifications.getTriggers()).toEqual([]);
  });
});

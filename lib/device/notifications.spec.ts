// notifee reads its native module when it is imported, so this import must be first.
import {
  emitBackgroundEvent,
  emitForegroundEvent,
  notifeeNativeModule as nativeModule,
  resetNotifeeNativeModule,
} from '@/test/fakes/notifeeNativeModule';
import { AlarmType, AuthorizationStatus, EventType, RepeatFrequency } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { HOUR_MS } from '@/domain/calendar';
import type { NotificationTrigger } from '@/lib/notifications/notificationService';
import { buildNotification } from '@/test/factories/reminders';
import { notifications } from './notifications';

const notification = buildNotification();
const nativeNotification = { data: { notification: JSON.stringify(notification) } };

function buildTrigger(overrides: Partial<NotificationTrigger> = {}): NotificationTrigger {
  const timestampMs = Date.now() + HOUR_MS;
  return { notification, timestampMs, repeatFrequency: 'none', isExact: true, timeZone: 'UTC', ...overrides };
}

function setNativeSettings(authorizationStatus: AuthorizationStatus, alarm = 1) {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

async function registerEventHandler() {
  const handleEvent = jest.fn(() => Promise.resolve());
  notifications.setEventHandler(handleEvent);
  await nativeModule.getInitialNotification();
  return handleEvent;
}

beforeEach(resetNotifeeNativeModule);

it.each([
  ['none', RepeatFrequency.NONE],
  ['daily', RepeatFrequency.DAILY],
  ['weekly', RepeatFrequency.WEEKLY],
] as const)('passes the repeat frequency %s', async (repeatFrequency, expectedFrequency) => {
  await notifications.createTriggers([buildTrigger({ repeatFrequency })]);

  expect(nativeModule.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
    repeatFrequency: expectedFrequency,
  });
});

it('cancels a trigger without dismissing its displayed notification', async () => {
  const triggerOnlyType = 2;

  await notifications.cancelTrigger('trigger-1');

  if (Platform.OS === 'ios') expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith('trigger-1');
  else {
    expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      ['trigger-1'],
      triggerOnlyType,
      null,
    );
  }
});

it('lists a trigger as it was created', async () => {
  const createdTrigger = buildTrigger();
  await notifications.createTriggers([createdTrigger]);
  nativeModule.getTriggerNotifications.mockResolvedValue(
    nativeModule.createTriggerNotification.mock.calls.map(([content, trigger]) => ({
      notification: content,
      trigger,
    })),
  );

  expect(await notifications.listTriggers()).toEqual([createdTrigger]);
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, ['permission']],
  [AuthorizationStatus.DENIED, ['permission']],
  [AuthorizationStatus.AUTHORIZED, []],
  [AuthorizationStatus.PROVISIONAL, []],
])('maps authorization status %i to the restrictions %j', async (status, expectedRestrictions) => {
  setNativeSettings(status);

  expect(await notifications.listRestrictions()).toEqual(expectedRestrictions);
});

it.each([
  ['opened', EventType.PRESS, { id: 'default' }],
  ['opened', EventType.ACTION_PRESS, { id: 'log' }],
  ['snoozed', EventType.ACTION_PRESS, { id: 'snooze' }],
  ['delivered', EventType.DELIVERED, undefined],
])('reports %s for background event %i with action %j', async (expectedType, type, pressAction) => {
  const handleEvent = await registerEventHandler();

  await emitBackgroundEvent({ type, detail: { notification: nativeNotification, pressAction } });

  expect(handleEvent.mock.calls).toEqual([[{ type: expectedType, notification }]]);
});

it('reports a press in the foreground', async () => {
  const handleEvent = await registerEventHandler();

  emitForegroundEvent({
    type: EventType.PRESS,
    detail: { notification: nativeNotification, pressAction: { id: 'default' } },
  });

  expect(handleEvent).toHaveBeenCalledWith({ type: 'opened', notification });
});

it('ignores a dismissal', async () => {
  const handleEvent = await registerEventHandler();

  await emitBackgroundEvent({ type: EventType.DISMISSED, detail: { notification: nativeNotification } });

  expect(handleEvent).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('uses a registered category in which only Log now opens the app', async () => {
    await notifications.configure([], [notification.actions]);
    await notifications.displayNotification(notification);

    const id = nativeModule.displayNotification.mock.lastCall?.[0].ios?.categoryId;
    expect(nativeModule.setNotificationCategories.mock.lastCall).toMatchObject([
      [{ id, actions: [{ foreground: true }, { foreground: false }] }],
    ]);
  });

  it('creates no trigger without permission', async () => {
    setNativeSettings(AuthorizationStatus.DENIED);

    await notifications.createTriggers([buildTrigger()]);

    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  it("opens the app's page in Settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings');

    await notifications.openSettings('permission');

    expect(openSettings).toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  it('launches the activity for Log now but not for Snooze', async () => {
    await notifications.displayNotification(notification);

    const actions = nativeModule.displayNotification.mock.lastCall?.[0].android?.actions;
    expect(actions?.map(({ pressAction }) => pressAction.launchActivity)).toEqual(['default', undefined]);
  });

  it('escapes HTML in the title', async () => {
    await notifications.displayNotification(buildNotification({ title: '<b> & co' }));

    expect(nativeModule.displayNotification.mock.lastCall?.[0].title).toBe('&lt;b> &amp; co');
  });

  it('uses an inexact alarm that is allowed while idle when isExact is false', async () => {
    await notifications.createTriggers([buildTrigger({ isExact: false })]);

    expect(nativeModule.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('reports a blocked channel, denied exact alarms and battery optimization', async () => {
    setNativeSettings(AuthorizationStatus.AUTHORIZED, 0);
    nativeModule.isChannelBlocked.mockResolvedValue(true);
    nativeModule.isBatteryOptimizationEnabled.mockResolvedValue(true);

    expect(await notifications.listRestrictions()).toEqual(['reminderChannel', 'exactAlarms', 'battery']);
  });

  it.each([
    ['permission', 'openNotificationSettings'],
    ['exactAlarms', 'openAlarmPermissionSettings'],
    ['battery', 'openBatteryOptimizationSettings'],
  ] as const)('opens the %s setting with %s', async (restriction, methodName) => {
    await notifications.openSettings(restriction);

    expect(nativeModule[methodName]).toHaveBeenCalled();
  });

  it('reports the press that launched the app', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({
      notification: nativeNotification,
      pressAction: { id: 'log' },
    });

    expect(await registerEventHandler()).toHaveBeenCalledWith({ type: 'opened', notification });
  });

  it('ignores the old launch intent of a task that is restored from Recents', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({ notification: nativeNotification });

    expect(await registerEventHandler()).not.toHaveBeenCalled();
  });
}

import type { Event, EventDetail, Notification, TriggerNotification } from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const EVENT_NAME = 'app.notifee.notification-event';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

function createMethods() {
  return {
    cancelAllNotifications: jest.fn(() => Promise.resolve()),
    cancelAllNotificationsWithIds: jest.fn(() => Promise.resolve()),
    cancelDisplayedNotification: jest.fn(() => Promise.resolve()),
    cancelTriggerNotification: jest.fn(() => Promise.resolve()),
    createChannels: jest.fn(() => Promise.resolve()),
    createTriggerNotification: jest.fn(
      (_notification: Notification, _trigger: TriggerNotification['trigger']) => Promise.resolve(),
    ),
    displayNotification: jest.fn((_notification: Notification) => Promise.resolve()),
    getInitialNotification: jest.fn(() => Promise.resolve<EventDetail | null>(null)),
    getNotificationSettings: jest.fn(() =>
      Promise.resolve({ authorizationStatus: 1, android: { alarm: 1 } }),
    ),
    getTriggerNotifications: jest.fn(() => Promise.resolve<TriggerNotification[]>([])),
    isBatteryOptimizationEnabled: jest.fn(() => Promise.resolve(false)),
    isChannelBlocked: jest.fn(() => Promise.resolve(false)),
    openAlarmPermissionSettings: jest.fn(() => Promise.resolve()),
    openBatteryOptimizationSettings: jest.fn(() => Promise.resolve()),
    openNotificationSettings: jest.fn(() => Promise.resolve()),
    setNotificationCategories: jest.fn(() => Promise.resolve()),
  };
}

/** Replaces only notifee's native half, so that its JavaScript validates every call. Import it before notifee. */
export const notifeeNativeModule = {
  ...createMethods(),
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.NotifeeApiModule = notifeeNativeModule;

export function resetNotifeeNativeModule(): void {
  Object.assign(notifeeNativeModule, createMethods());
}

export function emitForegroundEvent(event: Event): void {
  DeviceEventEmitter.emit(EVENT_NAME, event);
}

export async function emitBackgroundEvent(event: Event): Promise<void> {
  if (Platform.OS === 'ios') {
    DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
    return;
  }
  const provideTask = registerHeadlessTask.mock.calls.find(([taskName]) => taskName === EVENT_NAME)?.[1];
  await provideTask?.()(event);
}

import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationAction,
  NotificationEvent,
  NotificationRestriction,
  NotificationService,
  NotificationTrigger,
} from '@/lib/notifications/notificationService';
import { COLOR_SCHEMES } from '@/lib/theme/tokens';

/** The drawable that plugins/withNotificationIcon.js adds. */
const SMALL_ICON_NAME = 'ic_notification';

const REPEAT_FREQUENCIES = {
  none: RepeatFrequency.NONE,
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

const SETTINGS_OPENERS: Record<NotificationRestriction, () => Promise<void>> = {
  // openNotificationSettings does nothing on iOS.
  permission: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings()),
  reminderChannel: () => notifee.openNotificationSettings('reminders'),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

function getCategoryId(actions: NotificationAction[]): string {
  return ['actions', ...actions.map(({ id }) => id)].join('-');
}

function buildNotifeeNotification(notification: LocalNotification): Notification {
  const { id, title, body, channelId, actions } = notification;
  return {
    id,
    // Android parses the title as HTML, and a title can be the user's own label.
    title: Platform.OS === 'android' ? title.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : title,
    body,
    data: { notification: JSON.stringify(notification) },
    android: {
      channelId,
      smallIcon: SMALL_ICON_NAME,
      color: COLOR_SCHEMES.light.primary,
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      pressAction: { id: 'default' },
      actions: actions.map((action) => ({
        title: action.title,
        pressAction: { id: action.id, launchActivity: action.id === 'log' ? 'default' : undefined },
      })),
    },
    ios: { sound: 'default', threadId: channelId, categoryId: getCategoryId(actions) },
  };
}

async function createTrigger(trigger: NotificationTrigger): Promise<void> {
  const notification = buildNotifeeNotification(trigger.notification);
  await notifee.createTriggerNotification(
    {
      ...notification,
      data: { ...notification.data, trigger: JSON.stringify(trigger) },
      ios: { ...notification.ios, interruptionLevel: 'timeSensitive' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: trigger.timestampMs,
      repeatFrequency: REPEAT_FREQUENCIES[trigger.repeatFrequency],
      alarmManager: {
        type: trigger.isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

async function listRestrictions(): Promise<NotificationRestriction[]> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  const restrictions: NotificationRestriction[] = [];
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) restrictions.push('permission');
  if (await notifee.isChannelBlocked('reminders')) restrictions.push('reminderChannel');
  if (android.alarm === AndroidNotificationSetting.DISABLED) restrictions.push('exactAlarms');
  if (await notifee.isBatteryOptimizationEnabled()) restrictions.push('battery');
  return restrictions;
}

function parseEvent({ type, detail }: Event): NotificationEvent | null {
  const json = detail.notification?.data?.notification;
  if (typeof json !== 'string') return null;
  const notification = JSON.parse(json) as LocalNotification;
  if (type === EventType.DELIVERED) return { type: 'delivered', notification };
  if (!detail.pressAction) return null;
  return { type: detail.pressAction.id === 'snooze' ? 'snoozed' : 'opened', notification };
}

function setEventHandler(handleEvent: (event: NotificationEvent) => Promise<void>): void {
  async function forwardEvent(notifeeEvent: Event): Promise<void> {
    const event = parseEvent(notifeeEvent);
    if (event) await handleEvent(event);
  }
  notifee.onBackgroundEvent(forwardEvent);
  notifee.onForegroundEvent((event) => void forwardEvent(event));

  // iOS queues the press that launched the app as an event. Android may emit it before JavaScript runs.
  if (Platform.OS === 'ios') return;
  void notifee.getInitialNotification().then(async (detail) => {
    const event = detail && parseEvent({ type: EventType.PRESS, detail });
    if (event) await handleEvent(event);
  });
}

export const notifications: NotificationService = {
  repeatMode: Platform.OS === 'ios' ? 'wallClock' : 'fixedInterval',
  async configure(channels, actionSets) {
    await notifee.createChannels(
      channels.map((channel) => ({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' })),
    );
    await notifee.setNotificationCategories(
      actionSets.map((actions) => ({
        id: getCategoryId(actions),
        actions: actions.map((action) => ({ ...action, foreground: action.id === 'log' })),
      })),
    );
  },
  listRestrictions,
  async requestPermission() {
    await notifee.requestPermission();
  },
  openSettings: (restriction) => SETTINGS_OPENERS[restriction](),
  async listTriggers() {
    const triggerNotifications = await notifee.getTriggerNotifications();
    return triggerNotifications
      .map(({ notification }) => notification.data?.trigger)
      .filter((json) => typeof json === 'string')
      .map((json) => JSON.parse(json) as NotificationTrigger);
  },
  async createTriggers(triggers) {
    // iOS can reject a request from an app without permission. Reconciliation runs again after the grant.
    if (Platform.OS === 'ios' && (await listRestrictions()).includes('permission')) return;
    await Promise.all(triggers.map(createTrigger));
  },
  cancelTrigger: (id) => notifee.cancelTriggerNotification(id),
  async displayNotification(notification) {
    await notifee.displayNotification(buildNotifeeNotification(notification));
  },
  dismissNotification: (id) => notifee.cancelDisplayedNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  setEventHandler,
};

export const NOTIFICATION_CHANNEL_IDS = ['reminders', 'visits', 'messages'] as const;
type NotificationChannelId = (typeof NOTIFICATION_CHANNEL_IDS)[number];

export interface NotificationAction {
  /** `log` opens the app like a press on the notification. `snooze` runs in the background. */
  id: 'log' | 'snooze';
  title: string;
}

export interface LocalNotification {
  /** A notification or trigger replaces an earlier one with the same ID. */
  id: string;
  userId: string;
  channelId: NotificationChannelId;
  title: string;
  body: string;
  /** The route that a press opens. */
  path: string;
  actions: NotificationAction[];
}

export interface NotificationTrigger {
  notification: LocalNotification;
  timestampMs: number;
  repeatFrequency: 'none' | 'daily' | 'weekly';
  /** False while Android denies exact alarms, because notifee would then schedule nothing. */
  isExact: boolean;
  /** iOS stores `timestampMs` as a wall-clock time, so a trigger is valid only in the zone it was created in. */
  timeZone: string;
}

export interface NotificationEvent {
  type: 'delivered' | 'opened' | 'snoozed';
  notification: LocalNotification;
}

/** A system setting that blocks or delays notifications. Only `permission` exists on iOS. */
export type NotificationRestriction = 'permission' | 'reminderChannel' | 'exactAlarms' | 'battery';

/**
 * `wallClock` (iOS) repeats at the local time of `timestampMs` and ignores its date. `fixedInterval` (Android)
 * starts at `timestampMs` and adds multiples of 24 hours, so it drifts when the clocks change.
 */
export type RepeatMode = 'wallClock' | 'fixedInterval';

export interface NotificationService {
  repeatMode: RepeatMode;
  /** Registers the Android channels, and every combination of actions that iOS may show. */
  configure: (
    channels: { id: NotificationChannelId; name: string }[],
    actionSets: NotificationAction[][],
  ) => Promise<void>;
  /** Returns the most severe restriction first. */
  listRestrictions: () => Promise<NotificationRestriction[]>;
  requestPermission: () => Promise<void>;
  openSettings: (restriction: NotificationRestriction) => Promise<void>;
  listTriggers: () => Promise<NotificationTrigger[]>;
  createTriggers: (triggers: NotificationTrigger[]) => Promise<void>;
  cancelTrigger: (id: string) => Promise<void>;
  displayNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
  /** Cancels every trigger and dismisses every displayed notification. */
  cancelAll: () => Promise<void>;
  /**
   * Call once at start-up, outside React: `handleEvent` also runs when no screen is mounted. The press that
   * launched the app can be reported twice.
   */
  setEventHandler: (handleEvent: (event: NotificationEvent) => Promise<void>) => void;
}

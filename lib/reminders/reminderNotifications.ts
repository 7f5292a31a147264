import type { TFunction } from 'i18next';
import type { EntryType } from '@/domain/entries';
import type { ReminderType } from '@/domain/reminders';
import type { Reminder } from '@/lib/api/generated';
import type { LocalNotification, NotificationAction } from '@/lib/notifications/notificationService';
import { getReminderTitle } from './reminderText';

type NotificationContent = Omit<LocalNotification, 'id' | 'userId'>;

const ENTRY_TYPES_BY_REMINDER_TYPE: Partial<Record<ReminderType, EntryType>> = {
  glucose_check: 'glucose',
  insulin: 'insulin',
  meal: 'carbs',
  activity: 'activity',
  medication: 'medication',
  a1c: 'a1c',
};

export function listReminderActions({ canLog }: { canLog: boolean }, t: TFunction): NotificationAction[] {
  const actionIds: NotificationAction['id'][] = canLog ? ['log', 'snooze'] : ['snooze'];
  return actionIds.map((id) => ({ id, title: t(`notifications.actions.${id}`) }));
}

export function buildReminderContent(
  reminder: Pick<Reminder, 'type' | 'label'>,
  t: TFunction,
): NotificationContent {
  const entryType = ENTRY_TYPES_BY_REMINDER_TYPE[reminder.type];
  const listPath = reminder.type === 'appointment' ? '/patient/care?section=visits' : '/reminders';
  return {
    channelId: 'reminders',
    title: getReminderTitle(reminder, t),
    body: t(`notifications.reminderBodies.${reminder.type}`),
    path: entryType ? `/entries/new?type=${entryType}` : listPath,
    actions: listReminderActions({ canLog: entryType !== undefined }, t),
  };
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '@/components/ui/ListItem';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNotificationRestrictions } from '@/lib/notifications/useNotificationPermission';
import type { NextReminder } from '@/lib/reminders/useUpcomingReminders';

export function NextReminderItem({ title, timestampMs, nowMs }: NextReminder & { nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { getDate, formatTime, formatDateTime } = useFormatter();
  const isDenied = useNotificationRestrictions()?.includes('permission');
  const time =
    getDate(timestampMs) === getDate(nowMs) ? formatTime(timestampMs) : formatDateTime(timestampMs, nowMs);
  return (
    <ListItem
      icon={isDenied ? 'notifications-off' : 'alarm'}
      color={isDenied ? 'highText' : 'primary'}
      title={title}
      subtitle={t(isDenied ? 'reminders.nextWithoutPermission' : 'reminders.nextOnHome', { time })}
      onPress={() => router.push('/reminders')}
    />
  );
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/lib/feedback/toasts';
import { listReminderActions } from '@/lib/reminders/reminderNotifications';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { NOTIFICATION_CHANNEL_IDS } from './notificationService';

/** Registers the channel names and action titles in the current language. */
export function useNotificationChannels(): void {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  useEffect(() => {
    const channels = NOTIFICATION_CHANNEL_IDS.map((id) => ({ id, name: t(`notifications.channels.${id}`) }));
    const actionSets = [true, false].map((canLog) => listReminderActions({ canLog }, t));
    notifications.configure(channels, actionSets).catch(showErrorToast);
  }, [notifications, t]);
}

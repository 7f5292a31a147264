import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast, type ToastAction } from '@/lib/feedback/toasts';
import { useFormatter } from '@/lib/format/useFormatter';
import { usePermissionPrompt } from '@/lib/notifications/useNotificationPermission';
import { useRuntime } from '@/lib/runtime/appRuntime';
import { useUser } from '@/lib/session/useSession';
import { addOneOffReminder, createRecheck, type RecheckReason } from './oneOffReminders';

/** What to tell the user: when the recheck is due, or that it cannot be shown. */
interface RecheckFeedback {
  type: 'success' | 'error';
  message: string;
  action?: ToastAction;
}

export function useScheduleRecheck(): (reason: RecheckReason) => Promise<RecheckFeedback> {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { device, reminderScheduler } = useRuntime();
  const userId = useUser().id;
  const showPermissionPrompt = usePermissionPrompt();

  return async (reason) => {
    const recheck = createRecheck(reason, userId, Date.now(), t);
    await addOneOffReminder(reminderScheduler, recheck);
    await showPermissionPrompt();
    const [restriction] = await device.notifications.listRestrictions();
    if (restriction === undefined || restriction === 'battery') {
      return {
        type: 'success',
        message: t('reminders.recheck.scheduled', { time: formatTime(recheck.timestampMs) }),
      };
    }
    return {
      type: 'error',
      message: t(`notifications.restrictions.${restriction}.message`),
      action: {
        label: t(`notifications.restrictions.${restriction}.action`),
        onPress: () => void device.notifications.openSettings(restriction).catch(showErrorToast),
      },
    };
  };
}

/** Returns a function that builds the offer for the toast that confirms a save. */
export function useRecheckToastAction(): (reason: RecheckReason) => ToastAction {
  const { t } = useTranslation();
  const scheduleRecheck = useScheduleRecheck();
  return (reason) => ({
    prompt: t(`reminders.recheck.${reason}.prompt`),
    label: t('reminders.recheck.accept'),
    onPress: () =>
      void scheduleRecheck(reason).then(
        ({ type, message, action }) => showToast(type, message, action),
        showErrorToast,
      ),
  });
}

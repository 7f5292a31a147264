import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { showErrorToast, showSuccessToast } from '@/lib/feedback/toasts';
import { useFormatter } from '@/lib/format/useFormatter';
import { addOneOffReminder, removeOneOffReminder } from '@/lib/reminders/oneOffReminders';
import type { OneOffReminder } from '@/lib/reminders/planTriggers';
import { useRuntime } from '@/lib/runtime/appRuntime';

export function OneOffReminderList({ oneOffReminders }: { oneOffReminders: OneOffReminder[] }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { reminderScheduler } = useRuntime();

  async function cancelReminder(reminder: OneOffReminder): Promise<void> {
    await removeOneOffReminder(reminderScheduler, reminder.notification);
    showSuccessToast(t('reminders.deleted'), {
      label: t('common.undo'),
      onPress: () => void addOneOffReminder(reminderScheduler, reminder).catch(showErrorToast),
    });
  }

  return (
    <ListCard>
      {oneOffReminders.map((reminder) => (
        <View key={reminder.notification.id} style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <ListItem
              icon="timer"
              title={reminder.notification.title}
              subtitle={t('reminders.once', { time: formatTime(reminder.timestampMs) })}
            />
          </View>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('reminders.cancelLabel', { title: reminder.notification.title })}
            onPress={() => void cancelReminder(reminder).catch(showErrorToast)}
          />
        </View>
      ))}
    </ListCard>
  );
}

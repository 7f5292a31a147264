import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyncStatusBadge } from '@/components/sync/SyncStatusBadge';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListCard } from '@/components/ui/ListCard';
import { PressableArea } from '@/components/ui/PressableArea';
import { ThemedText } from '@/components/ui/ThemedText';
import { ToggleItem } from '@/components/ui/ToggleItem';
import type { Reminder } from '@/lib/api/generated';
import { showToast } from '@/lib/feedback/toasts';
import { useFormatter } from '@/lib/format/useFormatter';
import { findNextOccurrence } from '@/lib/reminders/occurrences';
import { formatReminderTime, formatWeekdays, getReminderTitle } from '@/lib/reminders/reminderText';
import { useCapacityCheck, useSaveReminder } from '@/lib/reminders/useReminders';
import { useSyncStatus } from '@/lib/sync/useRecords';
import { CONTROL_HEIGHT, SPACING } from '@/lib/theme/tokens';
import { REMINDER_ICONS } from './reminderIcons';

/** The upper row is the switch, and the lower row opens the form. */
export function ReminderCard({ reminder, nowMs }: { reminder: Reminder; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const syncStatus = useSyncStatus(reminder.id);
  const canSchedule = useCapacityCheck();
  const saveReminder = useSaveReminder();
  const nextMs = findNextOccurrence(reminder, nowMs, formatter.timeZone);
  const title = getReminderTitle(reminder, t);
  const time = formatReminderTime(reminder.time, formatter);
  const days = formatWeekdays(reminder.weekdays, formatter, t);

  function setEnabled(enabled: boolean): void {
    const changedReminder = { ...reminder, enabled };
    if (canSchedule(changedReminder)) saveReminder.mutate(changedReminder);
    else showToast('error', t('reminders.errors.capacity'));
  }

  return (
    <ListCard>
      <ToggleItem
        {...REMINDER_ICONS[reminder.type]}
        {...(!reminder.enabled && { color: 'textSecondary' })}
        title={title}
        subtitle={
          nextMs ? t('reminders.next', { time: formatter.formatDateTime(nextMs, nowMs) }) : t('reminders.off')
        }
        isOn={reminder.enabled}
        onChange={setEnabled}
      />
      <PressableArea
        aria-label={t('reminders.editLabel', { title, time, days })}
        onPress={() => router.push(`/reminders/${reminder.id}`)}
        style={[layoutStyles.row, styles.scheduleRow]}
      >
        <View style={[layoutStyles.fill, layoutStyles.spacedRow]}>
          <View style={[layoutStyles.baselineRow, layoutStyles.shrink, styles.schedule]}>
            <ThemedText variant="title" color={reminder.enabled ? 'text' : 'textSecondary'}>
              {time}
            </ThemedText>
            <ThemedText variant="caption" style={layoutStyles.shrink}>
              {days}
            </ThemedText>
          </View>
          <SyncStatusBadge status={syncStatus} />
        </View>
        <Icon name="create-outline" />
      </PressableArea>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  scheduleRow: { minHeight: CONTROL_HEIGHT.primary, paddingVertical: SPACING.gap },
  schedule: { columnGap: SPACING.gap },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import type { Reminder } from '@/lib/api/generated';
import { useFormatter } from '@/lib/format/useFormatter';
import { formatReminderTime } from '@/lib/reminders/reminderText';
import { createDailyReminder, useSaveReminder } from '@/lib/reminders/useReminders';
import { REMINDER_ICONS } from './reminderIcons';

// None is for insulin or medication, because their timing is the care team's decision.
const SUGGESTIONS = [
  { name: 'morningCheck', type: 'glucose_check', time: '07:30' },
  { name: 'lunch', type: 'meal', time: '13:00' },
  { name: 'walk', type: 'activity', time: '18:30' },
  { name: 'bedtimeCheck', type: 'glucose_check', time: '22:00' },
] as const;

/** Stays after the first tap, so that several can be added, until the patient has a reminder of their own. */
export function ReminderSuggestions({ reminders }: { reminders: Reminder[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const saveReminder = useSaveReminder();
  const unusedSuggestions = SUGGESTIONS.filter(
    ({ type, time }) => !reminders.some((reminder) => reminder.type === type && reminder.time === time),
  );
  const hasOwnReminder = reminders.length > SUGGESTIONS.length - unusedSuggestions.length;
  if (hasOwnReminder || unusedSuggestions.length === 0) return null;

  return (
    <ListSection title={t('reminders.suggestionsTitle')}>
      {unusedSuggestions.map(({ name, type, time }) => {
        const label = t(`reminders.suggestions.${name}`);
        return (
          <ListItem
            key={name}
            {...REMINDER_ICONS[type]}
            title={label}
            subtitle={`${formatReminderTime(time, formatter)} · ${t('reminders.everyDay')}`}
            trailing={<Icon name="add-circle" size={28} />}
            isDisabled={saveReminder.isPending}
            onPress={() => saveReminder.mutate(createDailyReminder({ type, time, label }))}
          />
        );
      })}
    </ListSection>
  );
}

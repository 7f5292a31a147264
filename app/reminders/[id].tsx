import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderForm } from '@/components/reminders/ReminderForm';
import { RecordLoader } from '@/components/sync/RecordLoader';

export default function EditReminderRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader collection="reminders" id={id} title={t('reminders.editTitle')}>
      {(reminder) => <ReminderForm editedReminder={reminder} />}
    </RecordLoader>
  );
}

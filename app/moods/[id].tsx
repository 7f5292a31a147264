import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoodForm } from '@/components/moods/MoodForm';
import { RecordLoader } from '@/components/sync/RecordLoader';

export default function EditMoodRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader collection="moodLogs" id={id} title={t('moods.editTitle')}>
      {(moodLog) => <MoodForm moodLog={moodLog} />}
    </RecordLoader>
  );
}

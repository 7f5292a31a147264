import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AiChatLink } from '@/components/aiChat/AiChatLink';
import { CrisisHelpButton } from '@/components/crisisHelp/CrisisHelpButton';
import { ExerciseItem } from '@/components/exercises/ExerciseItem';
import { MoodCheckInCard } from '@/components/moods/MoodCheckInCard';
import { MoodWeekCard } from '@/components/moods/MoodWeekCard';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { EXERCISES } from '@/lib/exercises/exerciseCatalog';
import { useRecordStore } from '@/lib/sync/useRecords';

export default function WellbeingRoute(): ReactNode {
  const { t } = useTranslation();
  const recordStore = useRecordStore();
  return (
    <Screen title={t('wellbeing.title')} footer={<CrisisHelpButton />} onRefresh={recordStore.sync}>
      <SyncBanner />
      <MoodCheckInCard />
      <MoodWeekCard />
      <AiChatLink />
      <ListSection title={t('wellbeing.exercisesSection')}>
        {Object.values(EXERCISES).map((exercise) => (
          <ExerciseItem key={exercise.id} exercise={exercise} />
        ))}
      </ListSection>
    </Screen>
  );
}

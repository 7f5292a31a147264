import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showHelpSheet } from '@/components/crisisHelp/showHelpSheet';
import { Button } from '@/components/ui/Button';
import type { Exercise } from '@/lib/exercises/exerciseCatalog';
import { showSheet } from '@/lib/feedback/sheetQueue';
import { ExerciseHeader } from './ExerciseHeader';
import { EXERCISE_ICONS } from './exerciseIcons';

function ExerciseOffer({ exercise, onClose }: { exercise: Exercise; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id, durationMinutes } = exercise;

  function openExercise(): void {
    onClose();
    router.push(`/wellbeing/exercises/${id}`);
  }

  function openCrisisHelp(): void {
    onClose();
    showHelpSheet();
  }

  return (
    <>
      <ExerciseHeader
        {...EXERCISE_ICONS[id]}
        title={t('exercises.offer.title')}
        message={t('exercises.offer.message', { minutes: durationMinutes })}
      />
      <Button label={t(`exercises.catalog.${id}.title`)} icon="play" onPress={openExercise} />
      <Button label={t('common.notNow')} variant="tonal" onPress={onClose} />
      <Button
        label={t('crisisHelp.open')}
        icon="call"
        variant="plain"
        size="small"
        onPress={openCrisisHelp}
      />
    </>
  );
}

/** Confirms a low check-in and offers `exercise`. */
export function showExerciseOffer(exercise: Exercise): void {
  void showSheet((close) => <ExerciseOffer exercise={exercise} onClose={close} />);
}

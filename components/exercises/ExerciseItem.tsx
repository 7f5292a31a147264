import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '@/components/ui/ListItem';
import type { Exercise } from '@/lib/exercises/exerciseCatalog';
import { EXERCISE_ICONS } from './exerciseIcons';

export function ExerciseItem({ exercise: { id, durationMinutes } }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListItem
      {...EXERCISE_ICONS[id]}
      title={t(`exercises.catalog.${id}.title`)}
      subtitle={`${t(`exercises.catalog.${id}.purpose`)} · ${t('exercises.minutes', { minutes: durationMinutes })}`}
      onPress={() => router.push(`/wellbeing/exercises/${id}`)}
    />
  );
}

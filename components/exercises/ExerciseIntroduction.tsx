import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Exercise } from '@/lib/exercises/exerciseCatalog';
import { ExerciseHeader } from './ExerciseHeader';
import { EXERCISE_ICONS } from './exerciseIcons';
import { IntensityCard } from './IntensityCard';

export interface SessionOptions {
  durationMinutes: number;
  /** Null when the user gave no rating. */
  initialIntensity: number | null;
}

interface ExerciseIntroductionProps {
  exercise: Exercise;
  onStart: (options: SessionOptions) => void;
}

export function ExerciseIntroduction({ exercise, onStart }: ExerciseIntroductionProps): ReactNode {
  const { t } = useTranslation();
  const { id, durationOptionsMinutes, hasIntensityRating } = exercise;
  const [durationMinutes, setDurationMinutes] = useState(exercise.durationMinutes);
  const [initialIntensity, setInitialIntensity] = useState<number | null>(null);
  return (
    <Screen
      title={t(`exercises.catalog.${id}.title`)}
      footer={
        <Button
          label={t('exercises.start', { minutes: durationMinutes })}
          icon="play"
          onPress={() => onStart({ durationMinutes, initialIntensity })}
        />
      }
    >
      <ExerciseHeader
        {...EXERCISE_ICONS[id]}
        title={t(`exercises.catalog.${id}.purpose`)}
        message={t(`exercises.catalog.${id}.introduction`)}
      />
      {durationOptionsMinutes && (
        <Card title={t('exercises.length')}>
          <SegmentedControl
            label={t('exercises.length')}
            options={durationOptionsMinutes}
            getOptionLabel={(minutes) => t('exercises.minutes', { minutes })}
            value={durationMinutes}
            onChange={setDurationMinutes}
          />
        </Card>
      )}
      {hasIntensityRating && (
        <IntensityCard
          title={t('exercises.intensity.before')}
          value={initialIntensity}
          onChange={setInitialIntensity}
        />
      )}
      <Footnote icon="information-circle-outline" text={t(`exercises.catalog.${id}.safetyNote`)} />
    </Screen>
  );
}

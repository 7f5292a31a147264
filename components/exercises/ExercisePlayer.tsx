import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import type { Exercise, ExerciseId } from '@/lib/exercises/exerciseCatalog';
import {
  buildTimeline,
  findCurrentStep,
  getAdjacentStepStartMs,
  getDurationMs,
  type TimelineStep,
} from '@/lib/exercises/exerciseTimeline';
import {
  getDeadlineMs,
  getElapsedMs,
  seekTimer,
  startTimer,
  togglePause,
  type ExerciseTimer,
} from '@/lib/exercises/exerciseTimer';
import { useNow } from '@/lib/format/useNow';
import { CONTROL_HEIGHT } from '@/lib/theme/tokens';
import { ExerciseStepView } from './ExerciseStepView';

interface ExercisePlayerProps {
  exercise: Exercise;
  durationMinutes: number;
  onFinish: () => void;
}

interface CurrentStepProps {
  exerciseId: ExerciseId;
  timeline: TimelineStep[];
  timer: ExerciseTimer;
  onFinish: () => void;
}

const TICK_INTERVAL_MS = 100;

/** Separate from the player, so that a tick does not render the header and the controls again. */
function CurrentStep({ exerciseId, timeline, timer, onFinish }: CurrentStepProps): ReactNode {
  const elapsedMs = getElapsedMs(timer, useNow(TICK_INTERVAL_MS));
  const step = findCurrentStep(timeline, elapsedMs);

  useEffect(() => {
    if (!step) onFinish();
  }, [step, onFinish]);

  if (!step) return null;
  return (
    <ExerciseStepView
      exerciseId={exerciseId}
      step={step}
      stepDeadlineMs={getDeadlineMs(timer, step.endMs)}
      elapsedMs={elapsedMs}
      durationMs={getDurationMs(timeline)}
    />
  );
}

export function ExercisePlayer({ exercise, durationMinutes, onFinish }: ExercisePlayerProps): ReactNode {
  const { t } = useTranslation();
  const timeline = useMemo(() => buildTimeline(exercise, durationMinutes), [exercise, durationMinutes]);
  const [timer, setTimer] = useState(() => startTimer(Date.now()));
  const isPaused = timer.resumedAtMs === null;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function renderSkipButton(direction: 'previous' | 'next'): ReactNode {
    if (exercise.durationOptionsMinutes) return null;
    return (
      <IconButton
        icon={direction === 'next' ? 'play-skip-forward' : 'play-skip-back'}
        label={t(`exercises.${direction}Step`)}
        size={CONTROL_HEIGHT.primary}
        onPress={() => {
          const nowMs = Date.now();
          setTimer(
            seekTimer(timer, getAdjacentStepStartMs(timeline, getElapsedMs(timer, nowMs), direction), nowMs),
          );
        }}
      />
    );
  }

  const controls = (
    <View style={layoutStyles.row}>
      {renderSkipButton('previous')}
      <View style={layoutStyles.fill}>
        <Button
          label={t(isPaused ? 'exercises.resume' : 'exercises.pause')}
          icon={isPaused ? 'play' : 'pause'}
          variant={isPaused ? 'primary' : 'tonal'}
          onPress={() => setTimer(togglePause(timer, Date.now()))}
        />
      </View>
      {renderSkipButton('next')}
    </View>
  );
  return (
    <Screen title={t(`exercises.catalog.${exercise.id}.title`)} footer={controls}>
      <CurrentStep exerciseId={exercise.id} timeline={timeline} timer={timer} onFinish={onFinish} />
    </Screen>
  );
}

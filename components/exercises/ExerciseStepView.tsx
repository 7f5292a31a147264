import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { SECOND_MS } from '@/domain/calendar';
import type { ExerciseId } from '@/lib/exercises/exerciseCatalog';
import type { TimelineStep } from '@/lib/exercises/exerciseTimeline';
import { formatRemainingTime } from '@/lib/exercises/exerciseTimer';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { EXERCISE_ICONS } from './exerciseIcons';
import { BodyPicture } from './pictures/BodyPicture';
import { BreathingPicture } from './pictures/BreathingPicture';
import type { PictureProps } from './pictures/pictureAnimation';
import { SensesPicture } from './pictures/SensesPicture';
import { SunrisePicture } from './pictures/SunrisePicture';
import { WavePicture } from './pictures/WavePicture';

interface ExerciseStepViewProps extends Pick<PictureProps, 'stepDeadlineMs'> {
  exerciseId: ExerciseId;
  step: TimelineStep;
  elapsedMs: number;
  durationMs: number;
}

const PICTURES: Record<ExerciseId, ComponentType<PictureProps>> = {
  breathing: BreathingPicture,
  grounding: SensesPicture,
  urgeSurfing: WavePicture,
  recharge: SunrisePicture,
  muscleRelaxation: BodyPicture,
};

const MAX_RING_SIZE = 300;
const MAX_COMPACT_RING_SIZE = 210;
const MAX_RING_HEIGHT_FRACTION = 0.36;
const RING_WIDTH = 8;
const PICTURE_INSET = 22;

/** Marks the start of each step with a haptic and a screen reader announcement. */
function useStepCue(step: TimelineStep): void {
  const { t } = useTranslation();
  useEffect(() => {
    const title = t(`exercises.steps.${step.id}.title`);
    const isBreath = step.id === 'inhale' || step.id === 'exhale';
    const isRelease = step.id === 'exhale' || step.id === 'release';
    // Two strengths let the user follow with closed eyes.
    void impactAsync(isRelease ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Heavy);
    // A breath is too short for its instruction to be read out.
    AccessibilityInfo.announceForAccessibility(
      isBreath ? title : `${title}. ${t(`exercises.steps.${step.id}.instruction`)}`,
    );
  }, [step, t]);
}

export function ExerciseStepView({
  exerciseId,
  step,
  stepDeadlineMs,
  elapsedMs,
  durationMs,
}: ExerciseStepViewProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isCompact } = useTheme();
  const { width, height } = useWindowDimensions();
  useStepCue(step);

  const Picture = PICTURES[exerciseId];
  const ringSize = Math.min(
    isCompact ? MAX_COMPACT_RING_SIZE : MAX_RING_SIZE,
    width - 2 * SPACING.page,
    height * MAX_RING_HEIGHT_FRACTION,
  );
  const pictureSize = ringSize - 2 * PICTURE_INSET;
  const time = formatRemainingTime(durationMs - elapsedMs);
  const isPaused = stepDeadlineMs === null;

  return (
    <View style={[layoutStyles.centered, styles.content]}>
      <View aria-hidden>
        <CircularProgress
          size={ringSize}
          width={RING_WIDTH}
          fill={(100 * elapsedMs) / durationMs}
          rotation={0}
          lineCap="round"
          tintColor={colors[EXERCISE_ICONS[exerciseId].color]}
          backgroundColor={colors.surfaceMuted}
        >
          {() => (
            <View
              style={[layoutStyles.centered, styles.picture, { width: pictureSize, height: pictureSize }]}
            >
              <Picture
                size={pictureSize}
                step={step}
                stepDeadlineMs={stepDeadlineMs}
                remainingStepSeconds={Math.ceil((step.endMs - elapsedMs) / SECOND_MS)}
              />
            </View>
          )}
        </CircularProgress>
      </View>
      <ThemedText role="timer" weight="semibold" color="textSecondary" align="center" style={styles.time}>
        {t(isPaused ? 'exercises.pausedTime' : 'exercises.remainingTime', { time })}
      </ThemedText>
      <View style={styles.instruction}>
        <ThemedText role="heading" variant="heading" align="center">
          {t(`exercises.steps.${step.id}.title`)}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {t(`exercises.steps.${step.id}.instruction`)}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.page },
  picture: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  time: { fontVariant: ['tabular-nums'] },
  // The minimum height keeps the ring still when the number of text lines changes.
  instruction: { alignSelf: 'stretch', minHeight: 150, gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});

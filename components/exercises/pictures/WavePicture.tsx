import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { SECOND_MS } from '@/domain/calendar';
import { useTheme } from '@/lib/theme/useTheme';
import { useLoopAnimation, useStepAnimation, type PictureProps } from './pictureAnimation';

/** `top` is the lowest position of the crest, as a fraction of the picture's size. */
const WAVE_LAYERS = [
  { top: 0.5, phaseOffset: 0.6, periodMs: 17 * SECOND_MS, opacity: 0.25 },
  { top: 0.57, phaseOffset: 0.3, periodMs: 13 * SECOND_MS, opacity: 0.4 },
  { top: 0.66, phaseOffset: 0, periodMs: 10 * SECOND_MS, opacity: 0.85 },
];
const MAX_RISE_FRACTION = 0.3;
/** Two periods, so that shifting by one period loops without a visible seam. */
const WAVE_PATH = 'M0 6q25-12 50 0t50 0t50 0t50 0V100H0z';

interface WaveProps {
  layer: (typeof WAVE_LAYERS)[number];
  size: number;
  progress: SharedValue<number>;
  isRunning: boolean;
}

function Wave({
  layer: { top, phaseOffset, periodMs, opacity },
  size,
  progress,
  isRunning,
}: WaveProps): ReactNode {
  const { colors } = useTheme();
  const phase = useLoopAnimation(periodMs, isRunning);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -size * ((phase.get() + phaseOffset) % 1) },
      { translateY: size * (top - MAX_RISE_FRACTION * progress.get()) },
    ],
  }));
  return (
    <Animated.View style={[styles.wave, { width: 2 * size }, positionStyle]}>
      <Svg width={2 * size} height={size} viewBox="0 0 200 100">
        <Path d={WAVE_PATH} fill={colors.carbs} opacity={opacity} />
      </Svg>
    </Animated.View>
  );
}

/** Water that rises until the middle of the exercise, then falls. */
export function WavePicture(props: PictureProps): ReactNode {
  const { size, stepDeadlineMs } = props;
  const { colors } = useTheme();
  const progress = useStepAnimation(props);
  return (
    <>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={colors.carbs} opacity={0.12} />
        <Circle cx={66} cy={27} r={10} fill={colors.sun} />
      </Svg>
      {WAVE_LAYERS.map((layer) => (
        <Wave
          key={layer.top}
          layer={layer}
          size={size}
          progress={progress}
          isRunning={stepDeadlineMs !== null}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  wave: { position: 'absolute', top: 0, left: 0 },
});

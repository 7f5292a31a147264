import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { StepId } from '@/lib/exercises/exerciseCatalog';
import { useTheme } from '@/lib/theme/useTheme';
import { useStepAnimation, type PictureProps } from './pictureAnimation';

const SENSES: Partial<Record<StepId, { icon: IconName; itemCount: number }>> = {
  sight: { icon: 'eye', itemCount: 5 },
  touch: { icon: 'hand-left', itemCount: 4 },
  hearing: { icon: 'ear', itemCount: 3 },
  smell: { icon: 'flower', itemCount: 2 },
  taste: { icon: 'cafe', itemCount: 1 },
};

const ORBIT_RADIUS = 38;
const TOTAL_ROTATION_DEGREES = 900;

/** The step's sense, orbited by one dot for each thing to notice. */
export function SensesPicture(props: PictureProps): ReactNode {
  const { size, step } = props;
  const { colors } = useTheme();
  const progress = useStepAnimation(props);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * TOTAL_ROTATION_DEGREES}deg` }],
  }));
  const sense = SENSES[step.id];
  if (!sense) return null;

  const angles = Array.from(
    { length: sense.itemCount },
    (_, index) => (2 * Math.PI * index) / sense.itemCount,
  );
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={50} fill={colors.insulin} opacity={0.1} />
          <Circle r={ORBIT_RADIUS} fill={colors.insulin} opacity={0.14} />
          <Circle r={26} fill={colors.insulin} />
          {angles.map((angle) => (
            <Circle
              key={angle}
              cx={ORBIT_RADIUS * Math.sin(angle)}
              cy={-ORBIT_RADIUS * Math.cos(angle)}
              r={5}
              fill={colors.sun}
              stroke={colors.surface}
              strokeWidth={1.4}
            />
          ))}
        </Svg>
      </Animated.View>
      <Icon name={sense.icon} color="surface" size={size / 4} />
    </>
  );
}

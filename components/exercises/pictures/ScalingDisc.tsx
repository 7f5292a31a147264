import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { RADIUS } from '@/lib/theme/tokens';

interface ScalingDiscProps {
  color: string;
  /** 0 gives `minScale` and 1 gives `maxScale`, both relative to the parent's size. */
  progress: SharedValue<number>;
  minScale: number;
  maxScale: number;
}

export function ScalingDisc({ color, progress, minScale, maxScale }: ScalingDiscProps): ReactNode {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: minScale + (maxScale - minScale) * progress.get() }],
  }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { borderRadius: RADIUS.pill, backgroundColor: color }, scaleStyle]}
    />
  );
}

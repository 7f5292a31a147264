import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { applyOpacity } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { useStepAnimation, type PictureProps } from './pictureAnimation';
import { ScalingDisc } from './ScalingDisc';

/** Fractions of the picture's size. The sun starts with its centre on the horizon. */
const HORIZON_OFFSET_FRACTION = 0.12;
const MAX_RISE_FRACTION = 0.26;

/** The sun of the logo, rising over the course of the exercise. */
export function SunrisePicture(props: PictureProps): ReactNode {
  const { size } = props;
  const { colors } = useTheme();
  const progress = useStepAnimation(props);
  const sunStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: size * (HORIZON_OFFSET_FRACTION - MAX_RISE_FRACTION * progress.get()) }],
  }));
  const glowColor = applyOpacity(colors.high, 0.18);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.highContainer }]}>
      <Animated.View style={[StyleSheet.absoluteFill, sunStyle]}>
        <ScalingDisc color={glowColor} progress={progress} minScale={0.7} maxScale={0.9} />
        <ScalingDisc color={glowColor} progress={progress} minScale={0.54} maxScale={0.62} />
        <ScalingDisc color={colors.high} progress={progress} minScale={0.38} maxScale={0.38} />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Rect y={62} width={100} height={38} fill={colors.primary} />
          <Path
            d="M28 71h44M38 80h24"
            stroke={colors.onPrimary}
            strokeWidth={3.4}
            strokeLinecap="round"
            opacity={0.85}
          />
        </Svg>
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { MuscleGroup } from '@/lib/exercises/exerciseCatalog';
import { applyOpacity } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { useStepAnimation, type PictureProps } from './pictureAnimation';
import { ScalingDisc } from './ScalingDisc';

/** The figure is symmetric about x = 0, so a marker appears at both `x` and `-x`. */
const MARKER_POSITIONS: Record<MuscleGroup, { x: number; y: number }> = {
  face: { x: 0, y: 25 },
  shoulders: { x: 14, y: 38.5 },
  arms: { x: 18, y: 54 },
  stomach: { x: 0, y: 58 },
  hands: { x: 29, y: 65 },
  legs: { x: 18, y: 74 },
};

const TORSO_AND_LEGS_PATH =
  'M-7 36H7q8 0 6.5 8L9 60q-1 5 4 6l11 3q7 2.5 5 7.5T20 81H-20q-7 .5-9-4.5T-24 69l11-3q5-1 4-6l-4.5-16q-1.5-8 6.5-8z';
const ARMS_PATH = 'M-29 65q9-3 11-11l2.5-9q1.5-6 8.5-6H7q7 0 8.5 6L18 54q2 8 11 11';

/** A seated figure with markers on the step's muscle group, on a disc that contracts and expands with the muscles. */
export function BodyPicture(props: PictureProps): ReactNode {
  const { size, step } = props;
  const { colors } = useTheme();
  const progress = useStepAnimation(props);
  const discColor = applyOpacity(colors.activity, 0.11);
  const marker = step.muscleGroup && MARKER_POSITIONS[step.muscleGroup];
  const isRelease = step.id === 'release';
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: discColor }]}>
      <ScalingDisc color={discColor} progress={progress} minScale={0.55} maxScale={0.9} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 0 100 100">
          <Circle cy={25} r={8.5} fill={colors.activity} />
          <Path d={TORSO_AND_LEGS_PATH} fill={colors.activity} />
          <Path d={ARMS_PATH} fill="none" stroke={colors.activity} strokeWidth={6} strokeLinecap="round" />
          {marker &&
            [...new Set([marker.x, -marker.x])].map((x) => (
              <G key={x} fill={colors.sun}>
                <Circle cx={x} cy={marker.y} r={isRelease ? 10 : 7} opacity={0.4} />
                <Circle cx={x} cy={marker.y} r={isRelease ? 6 : 4} opacity={isRelease ? 0.4 : 1} />
              </G>
            ))}
        </Svg>
      </View>
    </View>
  );
}

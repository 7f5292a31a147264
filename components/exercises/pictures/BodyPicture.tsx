import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { MUSCLE_GROUPS, type MuscleGroup } from '@/lib/exercises/exerciseCatalog';
import { applyOpacity } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { useStepAnimation, type PictureProps } from './pictureAnimation';
import { ScalingDisc } from './ScalingDisc';

/** Shapes on a 100 × 100 grid that together form a seated figure. They inherit their colours. */
const BODY_SHAPES: Record<MuscleGroup, ReactNode> = {
  face: <Circle cx={50} cy={24} r={8.5} stroke="none" />,
  shoulders: <Path d="M41 39h18l-1 7H42z" strokeWidth={7} />,
  stomach: <Path d="M43 54.5h14V62H43z" strokeWidth={7} />,
  arms: <Path d="M33 41l-3.5 14-6 6M67 41l3.5 14 6 6" fill="none" strokeWidth={6} />,
  hands: (
    <>
      <Circle cx={18} cy={66.5} r={3.6} stroke="none" />
      <Circle cx={82} cy={66.5} r={3.6} stroke="none" />
    </>
  ),
  legs: <Path d="M45 71H31q-4 2 0 4.5L56 80M55 71h14q4 2 0 4.5L44 80" fill="none" strokeWidth={7.5} />,
};

/** A figure with the step's muscle group highlighted, on a disc that contracts and expands with the muscles. */
export function BodyPicture(props: PictureProps): ReactNode {
  const { size, step } = props;
  const { colors } = useTheme();
  const progress = useStepAnimation(props);
  const discColor = applyOpacity(colors.activity, 0.08);
  const highlightColor = step.id === 'release' ? colors.sun : colors.activity;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: discColor }]}>
      <ScalingDisc color={discColor} progress={progress} minScale={0.5} maxScale={0.9} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100" strokeLinecap="round" strokeLinejoin="round">
          {MUSCLE_GROUPS.map((muscleGroup) => {
            const isActive = muscleGroup === step.muscleGroup;
            const color = isActive ? highlightColor : colors.activity;
            return (
              <G
                key={muscleGroup}
                fill={color}
                stroke={color}
                opacity={isActive || !step.muscleGroup ? 1 : 0.3}
              >
                {BODY_SHAPES[muscleGroup]}
              </G>
            );
          })}
        </Svg>
      </View>
    </View>
  );
}

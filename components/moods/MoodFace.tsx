import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MoodScore } from '@/domain/moods';
import { useTheme } from '@/lib/theme/useTheme';

interface MoodFaceProps {
  score: MoodScore;
  size: number | '100%';
  isSelected?: boolean;
}

/** Stroke paths on a 48 × 48 grid: the mouth, then the brows of score 1 and the closed eyes of score 5. */
const EXPRESSION_PATHS: Record<MoodScore, string> = {
  1: 'M16 35q8-10 16 0M12.5 15.5l6-2.5M35.5 15.5l-6-2.5',
  2: 'M16.5 33q7.5-5.5 15 0',
  3: 'M16.5 31.5h15',
  4: 'M16 29.5q8 7 16 0',
  5: 'M15.5 27.5h17a8.5 8.5 0 0 1-17 0zM13.5 20.5q3.5-5 7 0M27.5 20.5q3.5-5 7 0',
};

/** Decorative: the control or text beside it carries the label. */
export function MoodFace({ score, size, isSelected }: MoodFaceProps): ReactNode {
  const { colors } = useTheme();
  const featureColor = isSelected ? colors.onPrimary : colors.onPrimaryContainer;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Circle cx={24} cy={24} r={24} fill={isSelected ? colors.primary : colors.surfaceMuted} />
      {score !== 5 && [17, 31].map((x) => <Circle key={x} cx={x} cy={20} r={2.2} fill={featureColor} />)}
      <Path
        d={EXPRESSION_PATHS[score]}
        fill="none"
        stroke={featureColor}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

import type { ReactNode } from 'react';
import { Text as SvgText, type TextAnchor } from 'react-native-svg';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface ChartLabelProps {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor?: TextAnchor;
  text: string;
}

const { fontSize } = TEXT_VARIANTS.caption;

/** An axis label inside an Svg. */
export function ChartLabel({ x, y, anchor = 'middle', text }: ChartLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y + fontSize * 0.36}
      textAnchor={anchor}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={fontSize}
      fill={colors.textSecondary}
    >
      {text}
    </SvgText>
  );
}

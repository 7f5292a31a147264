import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { insertBreakOpportunities, insertNoBreakSpaces } from '@/lib/format/lineBreaks';
import type { ColorName, FontWeight, TextVariant } from '@/lib/theme/tokens';
import { useTextStyle, useTheme } from '@/lib/theme/useTheme';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  /** Captions default to the secondary colour. */
  color?: ColorName;
  align?: 'center' | 'right';
  /** Limits text scaling where the space is fixed, such as inside a ring. */
  maxScale?: number;
}

function adjustLineBreaks(text: string, isNarrow: boolean): string {
  return insertNoBreakSpaces(isNarrow ? insertBreakOpportunities(text) : text);
}

export function ThemedText({
  variant = 'body',
  weight,
  color,
  align,
  maxScale,
  style,
  children,
  ...textProps
}: ThemedTextProps): ReactNode {
  const { colors, isNarrow } = useTheme();
  const textStyle = useTextStyle(variant, weight, maxScale);
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'text');
  // Selectable text is the user's own, and must be copied as it was typed.
  const isAppText = typeof children === 'string' && !textProps.selectable;
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[textStyle, { color: colors[colorName], textAlign: align }, style]}
    >
      {isAppText ? adjustLineBreaks(children, isNarrow) : children}
    </Text>
  );
}

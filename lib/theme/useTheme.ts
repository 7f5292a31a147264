import { createContext, use, useMemo } from 'react';
import { useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';
import { useSettings } from '@/lib/settings/useSettings';
import {
  COLOR_SCHEMES,
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type Colors,
  type FontWeight,
  type TextVariant,
} from './tokens';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The system font scale multiplied by the in-app one. */
  textScale: number;
  /** True on the smallest phones and with larger text, where grids have fewer columns. Includes `isCompact`. */
  isNarrow: boolean;
  /** True when the text is large for the window, so that rows should stack or drop decoration. */
  isCompact: boolean;
}

const NARROW_WIDTH = 360;
const COMPACT_WIDTH = 300;

export const ThemeContext = createContext<Theme>({
  colors: COLOR_SCHEMES.light,
  isDark: false,
  textScale: 1,
  isNarrow: false,
  isCompact: false,
});

/** Combines the system's appearance with the user's settings. The root layout provides the result. */
export function useResolvedTheme(): Theme {
  const settings = useSettings();
  const systemScheme = useColorScheme();
  const { width, fontScale } = useWindowDimensions();
  const isDark = (settings.appearance === 'system' ? systemScheme : settings.appearance) === 'dark';
  const textScale = fontScale * settings.textScale;
  const isNarrow = width / textScale < NARROW_WIDTH;
  const isCompact = width / textScale < COMPACT_WIDTH;
  return useMemo(
    () => ({ colors: COLOR_SCHEMES[isDark ? 'dark' : 'light'], isDark, textScale, isNarrow, isCompact }),
    [isDark, textScale, isNarrow, isCompact],
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** The result includes the system font scale, so use it with `allowFontScaling={false}`. */
export function useTextStyle(
  variant: TextVariant,
  weight?: FontWeight,
  maxScale?: number,
): TextStyle & { fontSize: number; lineHeight: number } {
  const { textScale } = useTheme();
  const definition = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, maxScale ?? definition.maxScale);
  return {
    fontFamily: FONT_FAMILIES[weight ?? definition.weight],
    fontSize: definition.fontSize * scale,
    lineHeight: definition.lineHeight * scale,
    letterSpacing: definition.letterSpacing,
  };
}

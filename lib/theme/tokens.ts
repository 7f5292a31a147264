import palette from './palette.json';

export type Colors = typeof palette.light;
export type ColorName = keyof Colors;

export const COLOR_SCHEMES: Record<'light' | 'dark', Colors> = palette;

export const SPACING = { xs: 4, sm: 8, gap: 12, card: 18, page: 20, section: 28 };

export const RADIUS = { tile: 14, input: 18, card: 24, pill: 999 };

export const CONTROL_HEIGHT = { minimum: 48, primary: 56 };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

/** `maxScale` limits growth under larger text, so that large sizes grow less than small ones. */
export const TEXT_VARIANTS = {
  caption: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  body: { fontSize: 17, lineHeight: 24, letterSpacing: -0.1, weight: 'regular', maxScale: 2 },
  subtitle: { fontSize: 20, lineHeight: 26, letterSpacing: -0.2, weight: 'bold', maxScale: 1.75 },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4, weight: 'bold', maxScale: 1.5 },
  heading: { fontSize: 30, lineHeight: 36, letterSpacing: -0.6, weight: 'bold', maxScale: 1.3 },
  display: { fontSize: 52, lineHeight: 60, letterSpacing: -1.5, weight: 'bold', maxScale: 1.2 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Foreground and background pairs for badges, banners and icon tiles. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  success: { foreground: 'inRangeText', background: 'inRangeContainer' },
  warning: { foreground: 'highText', background: 'highContainer' },
  danger: { foreground: 'lowText', background: 'lowContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const SURFACE_SHADOW = '0 4px 14px rgba(18, 60, 52, 0.07)';

/** Appends an alpha channel to a #RRGGBB colour. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The background of a tile or avatar whose foreground is `color`. */
export function getTintColor(colors: Colors, color: ColorName): string {
  if (color === 'primary') return colors.primaryContainer;
  if (color === 'highText') return colors.highContainer;
  return applyOpacity(colors[color], 0.11);
}

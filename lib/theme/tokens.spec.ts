import { COLOR_SCHEMES, TONES, type ColorName } from './tokens';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function calculateLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, background: string): number {
  const luminances = [foreground, background].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

type ColorPair = [foreground: ColorName, background: ColorName];

const PAGE_TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'primary',
  'lowText',
  'inRangeText',
  'highText',
];
const MARK_COLORS: ColorName[] = [
  'outline',
  'veryLow',
  'low',
  'inRange',
  'highMark',
  'veryHigh',
  'carbs',
  'insulin',
  'activity',
];

const TEXT_PAIRS: ColorPair[] = [
  ...PAGE_TEXT_COLORS.flatMap((color): ColorPair[] => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...Object.values(TONES).map(({ foreground, background }): ColorPair => [foreground, background]),
  ['onPrimary', 'primary'],
  ['primaryContainer', 'text'],
];

describe.each(Object.entries(COLOR_SCHEMES))('%s colours', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(MARK_COLORS)('a %s mark on a card has a contrast of 3', (color) => {
    expect(calculateContrast(colors[color], colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

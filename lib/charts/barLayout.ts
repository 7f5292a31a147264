import type { LocalDate } from '@/domain/calendar';
import { calculateSum } from '@/domain/numbers';
import type { ColorName } from '@/lib/theme/tokens';
import { createLinearScale, roundAxisMaximum } from './linearScale';
import type { PlotSize } from './plot';

export interface DailyBar {
  date: LocalDate;
  /** Bottom first. Empty for a day without data. */
  stacks: { value: number; color: ColorName }[];
}

export interface BarLayout {
  barWidth: number;
  maxValue: number;
  getY: (value: number) => number;
  /** `x` is the centre of the bar. */
  bars: (DailyBar & { x: number })[];
  ticks: { value: number; y: number; isTarget: boolean }[];
}

const BAR_WIDTH_RATIO = 0.72;
/** Narrower steps get no gap, because gaps under one point render as uneven stripes. */
const MIN_STEP_WITH_GAP = 4;
/** Leaves room for half of the top label. */
const TOP_INSET = 8;

export function sumStacks(stacks: DailyBar['stacks']): number {
  return calculateSum(stacks.map((stack) => stack.value));
}

/** The geometry of one bar per day, for the screen and the PDF. `targetValues` replace the regular ticks. */
export function calculateBarLayout(
  dailyBars: DailyBar[],
  targetValues: number[],
  { width, height }: PlotSize,
): BarLayout {
  const step = width / dailyBars.length;
  const bars = dailyBars.map((bar, index) => ({ ...bar, x: (index + 0.5) * step }));
  const highestValue = Math.max(1, ...targetValues, ...bars.map((bar) => sumStacks(bar.stacks)));
  const isTarget = targetValues.length > 0;
  const axisMaximum = isTarget ? highestValue : roundAxisMaximum(highestValue);
  const getY = createLinearScale([0, axisMaximum], [height, TOP_INSET]);
  const getValue = createLinearScale([height, TOP_INSET], [0, axisMaximum]);
  const tickValues = isTarget ? targetValues : [axisMaximum / 2, axisMaximum];
  return {
    barWidth: step < MIN_STEP_WITH_GAP ? step : step * BAR_WIDTH_RATIO,
    maxValue: getValue(0),
    getY,
    bars,
    ticks: tickValues.map((value) => ({ value, y: getY(value), isTarget })),
  };
}

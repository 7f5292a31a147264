import { scaleLinear } from 'd3-scale';
import type { LocalDate } from '@/domain/calendar';
import { calculateSum } from '@/domain/numbers';
import type { ColorName } from '@/lib/theme/tokens';
import type { PlotSize } from './patternLayout';

export interface DailyBar {
  date: LocalDate;
  /** Bottom first. Empty for a day without data. */
  stacks: { value: number; color: ColorName }[];
}

export interface BarLayout {
  barWidth: number;
  spacing: number;
  maxValue: number;
  getY: (value: number) => number;
  /** `x` is the centre of the bar. */
  bars: (DailyBar & { x: number })[];
  ticks: { value: number; y: number; isTarget: boolean }[];
}

const BAR_WIDTH_RATIO = 0.72;
/** The axis ends on a round value, chosen as if it had this many steps. */
const AXIS_STEP_COUNT = 4;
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
  const getY = scaleLinear([0, highestValue], [height, TOP_INSET]);
  const isTarget = targetValues.length > 0;
  if (!isTarget) getY.nice(AXIS_STEP_COUNT);
  const axisMaximum = Math.max(...getY.domain());
  const tickValues = isTarget ? targetValues : [axisMaximum / 2, axisMaximum];
  return {
    barWidth: step * BAR_WIDTH_RATIO,
    spacing: step * (1 - BAR_WIDTH_RATIO),
    maxValue: getY.invert(0),
    getY,
    bars,
    ticks: tickValues.map((value) => ({ value, y: getY(value), isTarget })),
  };
}

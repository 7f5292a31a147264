import { classifyGlucose, type TargetRange } from '../glucose';
import { calculateDisplayPercentages, getReadingCount, type BandCounts } from '../timeInRange';
import type { HistogramBin } from './input';

export const MIN_REPORT_READING_COUNT = 10;

// The ADAG study's regression of average glucose on A1c.
const A1C_INTERCEPT_MGDL = 46.7;
const MGDL_PER_A1C_PERCENT = 28.7;

/** Unrounded. For display, pass `bandCounts` to calculateDisplayPercentages. */
export interface GlucoseStatistics {
  readingCount: number;
  bandCounts: BandCounts;
  averageMgdl: number;
  inRangePercent: number;
  belowRangePercent: number;
  aboveRangePercent: number;
  estimatedA1c: number;
  coefficientOfVariationPercent: number;
}

/** This period minus the previous one. */
export interface GlucoseChange {
  /** The difference between the whole percentages that the two periods display. */
  inRangePoints: number;
  averageMgdl: number;
}

type GlucoseValues = readonly { valueMgdl: number }[];

/** `readings` must not be empty. */
export function calculateAverageMgdl(readings: GlucoseValues): number {
  return readings.reduce((sum, reading) => sum + reading.valueMgdl, 0) / readings.length;
}

export function buildHistogram(readings: GlucoseValues): HistogramBin[] {
  const binsByValue = new Map<number, HistogramBin>();
  for (const { valueMgdl } of readings) {
    const bin = binsByValue.get(valueMgdl);
    if (bin) bin.readingCount += 1;
    else binsByValue.set(valueMgdl, { valueMgdl, readingCount: 1 });
  }
  return [...binsByValue.values()];
}

/** Returns null for fewer than MIN_REPORT_READING_COUNT readings. */
export function calculateGlucoseStatistics(
  histogram: readonly HistogramBin[],
  targetRange: TargetRange,
): GlucoseStatistics | null {
  const bandCounts: BandCounts = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
  // Sums of integers are exact, so the order of the bins cannot change the result.
  let sum = 0;
  let sumOfSquares = 0;
  for (const bin of histogram) {
    bandCounts[classifyGlucose(bin.valueMgdl, targetRange)] += bin.readingCount;
    sum += bin.valueMgdl * bin.readingCount;
    sumOfSquares += bin.valueMgdl * bin.valueMgdl * bin.readingCount;
  }
  const readingCount = getReadingCount(bandCounts);
  if (readingCount < MIN_REPORT_READING_COUNT) return null;

  const averageMgdl = sum / readingCount;
  const sampleVariance = (sumOfSquares - sum * averageMgdl) / (readingCount - 1);
  return {
    readingCount,
    bandCounts,
    averageMgdl,
    inRangePercent: (bandCounts.inRange * 100) / readingCount,
    belowRangePercent: ((bandCounts.veryLow + bandCounts.low) * 100) / readingCount,
    aboveRangePercent: ((bandCounts.veryHigh + bandCounts.high) * 100) / readingCount,
    estimatedA1c: (averageMgdl + A1C_INTERCEPT_MGDL) / MGDL_PER_A1C_PERCENT,
    coefficientOfVariationPercent: (Math.sqrt(sampleVariance) * 100) / averageMgdl,
  };
}

export function calculateGlucoseChange(
  current: GlucoseStatistics,
  previous: GlucoseStatistics,
): GlucoseChange {
  return {
    inRangePoints:
      calculateDisplayPercentages(current.bandCounts).inRange.value -
      calculateDisplayPercentages(previous.bandCounts).inRange.value,
    averageMgdl: current.averageMgdl - previous.averageMgdl,
  };
}

/** Interpolates linearly between ranks, as R and NumPy do. `sortedValues` must be ascending and not empty. */
export function calculatePercentile(sortedValues: ArrayLike<number>, percent: number): number {
  const rank = ((sortedValues.length - 1) * percent) / 100;
  const lowerValue = sortedValues[Math.floor(rank)] ?? NaN;
  const upperValue = sortedValues[Math.ceil(rank)] ?? NaN;
  return lowerValue + (upperValue - lowerValue) * (rank % 1);
}

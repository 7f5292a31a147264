import { classifyGlucose, type GlucoseBand, type TargetRange } from './glucose';
import { calculateSum } from './numbers';

export type BandCounts = Record<GlucoseBand, number>;

/** A whole percentage. `isBelowOne` marks a non-zero share that rounded to 0 and is displayed as "<1%". */
export interface DisplayPercent {
  value: number;
  isBelowOne: boolean;
}

type DisplayPercentages = Record<GlucoseBand | 'belowRange' | 'aboveRange', DisplayPercent>;

export function countBands(valuesMgdl: readonly number[], targetRange: TargetRange): BandCounts {
  const bandCounts: BandCounts = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
  for (const valueMgdl of valuesMgdl) bandCounts[classifyGlucose(valueMgdl, targetRange)] += 1;
  return bandCounts;
}

export function getReadingCount(bandCounts: BandCounts): number {
  return calculateSum(Object.values(bandCounts));
}

/** Largest remainder method: rounds the percentages of `counts` so that they add up to `totalPercent`. */
function apportionPercentages(counts: number[], readingCount: number, totalPercent: number): number[] {
  if (readingCount === 0) return counts;
  const floors = counts.map((count) => Math.floor((count * 100) / readingCount));
  const roundedUpIndexes = counts
    .map((count, index) => ({ index, remainder: (count * 100) % readingCount }))
    .sort((left, right) => right.remainder - left.remainder || left.index - right.index)
    .slice(0, totalPercent - calculateSum(floors))
    .map(({ index }) => index);
  return floors.map((floor, index) => (roundedUpIndexes.includes(index) ? floor + 1 : floor));
}

function createDisplayPercent(value: number, count: number): DisplayPercent {
  return { value, isBelowOne: value === 0 && count > 0 };
}

/** Rounds below, in and above range to total 100, then splits the outer two into their bands. */
export function calculateDisplayPercentages(bandCounts: BandCounts): DisplayPercentages {
  const readingCount = getReadingCount(bandCounts);
  const belowCount = bandCounts.veryLow + bandCounts.low;
  const aboveCount = bandCounts.veryHigh + bandCounts.high;
  const [below = 0, inRange = 0, above = 0] = apportionPercentages(
    [belowCount, bandCounts.inRange, aboveCount],
    readingCount,
    100,
  );
  const [veryLow = 0, low = 0] = apportionPercentages(
    [bandCounts.veryLow, bandCounts.low],
    readingCount,
    below,
  );
  const [veryHigh = 0, high = 0] = apportionPercentages(
    [bandCounts.veryHigh, bandCounts.high],
    readingCount,
    above,
  );
  return {
    belowRange: createDisplayPercent(below, belowCount),
    aboveRange: createDisplayPercent(above, aboveCount),
    veryLow: createDisplayPercent(veryLow, bandCounts.veryLow),
    low: createDisplayPercent(low, bandCounts.low),
    inRange: createDisplayPercent(inRange, bandCounts.inRange),
    high: createDisplayPercent(high, bandCounts.high),
    veryHigh: createDisplayPercent(veryHigh, bandCounts.veryHigh),
  };
}

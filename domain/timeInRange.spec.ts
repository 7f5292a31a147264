import fc from 'fast-check';
import { DEFAULT_TARGET_RANGE } from './glucose';
import { calculateDisplayPercentages, countBands, getReadingCount, type BandCounts } from './timeInRange';

const NO_READINGS: BandCounts = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };

const countArbitrary = fc.nat(500);
const bandCountsArbitrary = fc
  .record({
    veryLow: countArbitrary,
    low: countArbitrary,
    inRange: countArbitrary,
    high: countArbitrary,
    veryHigh: countArbitrary,
  })
  .filter((bandCounts) => getReadingCount(bandCounts) > 0);

function checkProperty(assertion: (bandCounts: BandCounts) => void) {
  fc.assert(fc.property(bandCountsArbitrary, assertion), { seed: 1, numRuns: 1000 });
}

describe('countBands', () => {
  it('counts each reading in one band', () => {
    const bandCounts = countBands([53, 54, 70, 180, 250, 251], DEFAULT_TARGET_RANGE);

    expect(bandCounts).toEqual({ veryLow: 1, low: 1, inRange: 2, high: 1, veryHigh: 1 });
  });
});

describe('calculateDisplayPercentages', () => {
  it('gives 70% for 7 of 10 readings', () => {
    expect(calculateDisplayPercentages({ ...NO_READINGS, inRange: 7, high: 3 }).inRange.value).toBe(70);
  });

  it('rounds up the shares with the largest remainders', () => {
    expect(calculateDisplayPercentages({ ...NO_READINGS, low: 1, inRange: 4, high: 2 })).toMatchObject({
      belowRange: { value: 14 },
      inRange: { value: 57 },
      aboveRange: { value: 29 },
    });
  });

  it('marks a share that rounds to 0 but is not zero', () => {
    expect(calculateDisplayPercentages({ ...NO_READINGS, veryLow: 1, inRange: 999 })).toMatchObject({
      belowRange: { value: 0, isBelowOne: true },
      veryLow: { value: 0, isBelowOne: true },
      low: { value: 0, isBelowOne: false },
    });
  });

  it('gives 0 without readings', () => {
    expect(calculateDisplayPercentages(NO_READINGS).inRange).toEqual({ value: 0, isBelowOne: false });
  });

  it('always totals 100', () => {
    checkProperty((bandCounts) => {
      const { belowRange, inRange, aboveRange } = calculateDisplayPercentages(bandCounts);

      expect(belowRange.value + inRange.value + aboveRange.value).toBe(100);
    });
  });

  it('always splits below and above range into bands with the same total', () => {
    checkProperty((bandCounts) => {
      const { belowRange, aboveRange, veryLow, low, high, veryHigh } =
        calculateDisplayPercentages(bandCounts);

      expect([veryLow.value + low.value, high.value + veryHigh.value]).toEqual([
        belowRange.value,
        aboveRange.value,
      ]);
    });
  });
});

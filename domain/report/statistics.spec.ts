import { convertToMgdl, GESTATIONAL_TARGET_RANGE } from '../glucose';
import { buildHistogram } from './statistics';
import { buildReadings, buildTestReport, repeatValue } from './test/factories';

const VALUES_MGDL = [50, 80, 100, 110, 120, 130, 150, 180, 200, 280];

describe('glucose statistics', () => {
  it.each([
    ['readingCount', 10],
    ['averageMgdl', 140],
    ['inRangePercent', 70],
    ['belowRangePercent', 10],
    ['aboveRangePercent', 20],
    ['estimatedA1c', 6.505],
    ['coefficientOfVariationPercent', 47.38],
  ] as const)('calculates %s from exactly 10 readings', (field, expected) => {
    const { glucose } = buildTestReport({ readings: buildReadings(VALUES_MGDL) });

    expect(glucose?.[field]).toBeCloseTo(expected, 2);
  });

  it('gives the reading count but no statistics for 9 readings', () => {
    const report = buildTestReport({ readings: buildReadings(repeatValue(120, 9)) });

    expect(report).toMatchObject({ readingCount: 9, glucose: null });
  });

  it('has no variability when all readings are equal', () => {
    const { glucose } = buildTestReport({ readings: buildReadings(repeatValue(113, 11)) });

    expect(glucose?.coefficientOfVariationPercent).toBe(0);
  });

  it.each([
    [53, 'mgdl', 'veryLow'],
    [54, 'mgdl', 'low'],
    [69, 'mgdl', 'low'],
    [70, 'mgdl', 'inRange'],
    [180, 'mgdl', 'inRange'],
    [181, 'mgdl', 'high'],
    [250, 'mgdl', 'high'],
    [251, 'mgdl', 'veryHigh'],
    [2.9, 'mmoll', 'veryLow'],
    [3.0, 'mmoll', 'low'],
    [3.8, 'mmoll', 'low'],
    [3.9, 'mmoll', 'inRange'],
    [10.0, 'mmoll', 'inRange'],
    [10.1, 'mmoll', 'high'],
    [13.9, 'mmoll', 'high'],
    [14.0, 'mmoll', 'veryHigh'],
  ] as const)('counts %d %s as %s', (value, unit, expectedBand) => {
    const readings = buildReadings(repeatValue(convertToMgdl(value, unit), 10));

    expect(buildTestReport({ readings }).glucose?.bandCounts[expectedBand]).toBe(10);
  });

  it("uses the patient's target range", () => {
    const { glucose } = buildTestReport({
      readings: buildReadings(VALUES_MGDL),
      targetRange: GESTATIONAL_TARGET_RANGE,
    });

    expect(glucose?.inRangePercent).toBe(50);
  });
});

describe('change against the previous period', () => {
  function getChange(valuesMgdl: number[], previousValuesMgdl: number[]) {
    const previousHistogram = buildHistogram(buildReadings(previousValuesMgdl));
    return buildTestReport({ readings: buildReadings(valuesMgdl), previousHistogram }).change;
  }

  it('subtracts the previous period', () => {
    expect(getChange(VALUES_MGDL, repeatValue(100, 10))).toEqual({ inRangePoints: -30, averageMgdl: 40 });
  });

  it('compares displayed percentages, so 66.7% after 33.3% is 34 points', () => {
    const change = getChange(
      [...repeatValue(100, 8), ...repeatValue(200, 4)],
      [...repeatValue(100, 4), ...repeatValue(200, 8)],
    );

    expect(change?.inRangePoints).toBe(34);
  });

  it('is null when the previous period has 9 readings', () => {
    expect(getChange(VALUES_MGDL, repeatValue(100, 9))).toBeNull();
  });
});

import {
  classifyGlucose,
  convertFromMgdl,
  convertToMgdl,
  DEFAULT_TARGET_RANGE,
  GESTATIONAL_TARGET_RANGE,
  getGlucoseAlertLevel,
  isValidTargetRange,
} from './glucose';

describe('convertToMgdl', () => {
  it.each([
    [3.8, 68],
    [3.9, 70],
    [5.5, 99],
    [7, 126],
    [10, 180],
    [10.1, 182],
  ])('stores %d mmol/L as %d mg/dL', (valueMmoll, expectedMgdl) => {
    expect(convertToMgdl(valueMmoll, 'mmoll')).toBe(expectedMgdl);
  });

  it('rounds mg/dL to a whole number', () => {
    expect(convertToMgdl(99.5, 'mgdl')).toBe(100);
  });
});

describe('convertFromMgdl', () => {
  it.each([
    [100, 'mmoll', 5.6],
    [126, 'mmoll', 7],
    [154.4, 'mgdl', 154],
  ] as const)('shows %d mg/dL in %s as %d', (valueMgdl, unit, expectedValue) => {
    expect(convertFromMgdl(valueMgdl, unit)).toBe(expectedValue);
  });

  it('shows every value from 1.1 to 33.3 mmol/L as it was entered', () => {
    const valuesMmoll = Array.from({ length: 323 }, (_, index) => (index + 11) / 10);

    expect(valuesMmoll.map((value) => convertFromMgdl(convertToMgdl(value, 'mmoll'), 'mmoll'))).toEqual(
      valuesMmoll,
    );
  });
});

describe('classifyGlucose', () => {
  it.each([
    [53, 'mgdl', 'veryLow'],
    [54, 'mgdl', 'low'],
    [69, 'mgdl', 'low'],
    [70, 'mgdl', 'inRange'],
    [180, 'mgdl', 'inRange'],
    [181, 'mgdl', 'high'],
    [250, 'mgdl', 'high'],
    [251, 'mgdl', 'veryHigh'],
    [3.8, 'mmoll', 'low'],
    [3.9, 'mmoll', 'inRange'],
    [10, 'mmoll', 'inRange'],
    [10.1, 'mmoll', 'high'],
  ] as const)('classifies %d %s as %s', (value, unit, expectedBand) => {
    expect(classifyGlucose(convertToMgdl(value, unit), DEFAULT_TARGET_RANGE)).toBe(expectedBand);
  });

  it.each([
    [63, 'inRange'],
    [141, 'high'],
  ])('classifies %d mg/dL as %s in the gestational range', (valueMgdl, expectedBand) => {
    expect(classifyGlucose(valueMgdl, GESTATIONAL_TARGET_RANGE)).toBe(expectedBand);
  });
});

describe('getGlucoseAlertLevel', () => {
  it.each([
    [53, 'mgdl', 'low'],
    [54, 'mgdl', null],
    [300, 'mgdl', null],
    [301, 'mgdl', 'high'],
    [2.9, 'mmoll', 'low'],
    [3, 'mmoll', null],
  ] as const)('for %d %s is %s', (value, unit, expectedLevel) => {
    expect(getGlucoseAlertLevel(convertToMgdl(value, unit))).toBe(expectedLevel);
  });
});

describe('isValidTargetRange', () => {
  it.each([
    [54, 250, true],
    [53, 180, false],
    [70, 251, false],
    [100, 100, false],
    [180, 70, false],
  ])('for %d to %d mg/dL is %s', (rangeLow, rangeHigh, expectedResult) => {
    expect(isValidTargetRange({ rangeLow, rangeHigh })).toBe(expectedResult);
  });

  it('accepts a rangeHigh of 13.9 mmol/L', () => {
    expect(isValidTargetRange({ rangeLow: 70, rangeHigh: convertToMgdl(13.9, 'mmoll') })).toBe(true);
  });
});

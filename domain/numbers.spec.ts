import { calculateSum, hasAmbiguousSeparator, isWithinRange, parseDecimal, roundToDecimals } from './numbers';

describe('parseDecimal', () => {
  it.each([
    ['11,8', 11.8],
    ['11.8', 11.8],
    [' 120 ', 120],
    [',5', 0.5],
    ['7.', 7],
    ['0', 0],
  ])('parses "%s" as %d', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  it.each(['12abc', '1,2,3', '1e2', '', ' ', '.', '-5', '1 2', '0x10', 'Infinity'])(
    'refuses "%s"',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('hasAmbiguousSeparator', () => {
  it.each(['1,000', '1.500', '12,345'])('is true for "%s"', (text) => {
    expect(hasAmbiguousSeparator(text)).toBe(true);
  });

  it.each(['0.125', '1,5', '1000', '1000.500'])('is false for "%s"', (text) => {
    expect(hasAmbiguousSeparator(text)).toBe(false);
  });
});

describe('roundToDecimals', () => {
  it.each([
    [0.75, 2, 0.75],
    [5.55, 1, 5.6],
    [120.4, 0, 120],
    [1.005, 2, 1.01],
    [1.275, 2, 1.28],
  ])('rounds %d at %d decimals to %d', (value, decimalCount, expectedValue) => {
    expect(roundToDecimals(value, decimalCount)).toBe(expectedValue);
  });

  it('gives 3.3 for the sum of the doses 1.1 and 2.2', () => {
    expect(roundToDecimals(calculateSum([1.1, 2.2]), 2)).toBe(3.3);
  });
});

describe('isWithinRange', () => {
  it.each([
    [0.99, false],
    [1, true],
    [2, true],
    [2.01, false],
    [NaN, false],
  ])('for %d in 1 to 2 is %s', (value, expectedResult) => {
    expect(isWithinRange(value, { min: 1, max: 2 })).toBe(expectedResult);
  });
});

import { isActivityKind, normalizeEntryValue } from './entries';
import { convertToMgdl } from './glucose';

describe('normalizeEntryValue', () => {
  describe.each([
    { unit: 'mgdl', validValues: [20, 600], invalidValues: [19, 601, 700, NaN, Infinity] },
    { unit: 'g', validValues: [0, 300], invalidValues: [-1, 300.01] },
    { unit: 'units', validValues: [0.5, 0.75, 100], invalidValues: [0.49, 100.01] },
    { unit: 'min', validValues: [1, 600], invalidValues: [0, 601] },
    { unit: 'mg', validValues: [0.25, 5000], invalidValues: [0, 5001] },
    { unit: 'percent', validValues: [3, 20], invalidValues: [2.9, 20.1] },
  ] as const)('in $unit', ({ unit, validValues, invalidValues }) => {
    it.each<number>(validValues)('keeps %d', (value) => {
      expect(normalizeEntryValue(value, unit)).toBe(value);
    });

    it.each<number>(invalidValues)('refuses %d', (value) => {
      expect(normalizeEntryValue(value, unit)).toBeNull();
    });
  });

  it.each([
    [1, null],
    [1.1, 20],
    [33.3, 599],
    [33.4, null],
  ])('for %d mmol/L is %s', (valueMmoll, expectedMgdl) => {
    expect(normalizeEntryValue(convertToMgdl(valueMmoll, 'mmoll'), 'mgdl')).toBe(expectedMgdl);
  });

  it('rounds before it validates', () => {
    expect(normalizeEntryValue(19.8, 'mgdl')).toBe(20);
  });
});

describe('isActivityKind', () => {
  it.each([
    ['walk', true],
    ['Gardening', false],
    [null, false],
  ])('for %s is %s', (text, expectedResult) => {
    expect(isActivityKind(text)).toBe(expectedResult);
  });
});

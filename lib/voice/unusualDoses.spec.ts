import { findExceededDose } from './unusualDoses';

it.each([
  ['rapid', 12, null],
  ['rapid', 12.5, 8],
  ['long', 22, null],
  ['unknown', 30, null],
  ['unknown', 31, 20],
] as const)(
  'compares a %s dose of %d with recent doses of 8 rapid and 20 long: %s',
  (insulinActionClass, value, expected) => {
    const exceededUnits = findExceededDose({ value, insulinActionClass }, [
      { value: 8, insulinActionClass: 'rapid' },
      { value: 20, insulinActionClass: 'long' },
    ]);

    expect(exceededUnits).toBe(expected);
  },
);

it('ignores a step of two units between small doses', () => {
  expect(
    findExceededDose({ value: 3, insulinActionClass: 'rapid' }, [{ value: 1, insulinActionClass: 'rapid' }]),
  ).toBeNull();
});

it('returns null without recent doses', () => {
  expect(findExceededDose({ value: 60, insulinActionClass: 'rapid' }, [])).toBeNull();
});

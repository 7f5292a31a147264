import { createLinearScale, roundAxisMaximum } from './linearScale';

it.each([
  [40, 100],
  [140, 50],
  [240, 0],
  [340, -50],
])('maps %d from [40, 240] to %d in [100, 0]', (value, expectedPosition) => {
  expect(createLinearScale([40, 240], [100, 0])(value)).toBe(expectedPosition);
});

it.each([
  [1, 1],
  [4.5, 5],
  [81, 100],
  [100, 100],
  [101, 120],
  [245, 300],
])('rounds an axis maximum of %d up to %d', (value, expectedMaximum) => {
  expect(roundAxisMaximum(value)).toBe(expectedMaximum);
});

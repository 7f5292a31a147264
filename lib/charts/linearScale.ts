// d3-scale is not used because Metro would bundle all of it and its dependencies.

type Interval = [start: number, end: number];

/** Half of each is also a round number, which the middle tick needs. */
const ROUND_MANTISSAS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];

/** Returns a function that maps the first interval onto the second, and extrapolates outside it. */
export function createLinearScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): (value: number) => number {
  return (value) =>
    rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}

/** Returns the smallest round number that is at least `value`, which must be positive. */
export function roundAxisMaximum(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const candidates = ROUND_MANTISSAS.map((mantissa) => mantissa * magnitude);
  return Math.min(...candidates.filter((candidate) => candidate >= value));
}

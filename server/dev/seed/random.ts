import { createHash } from 'node:crypto';

/** Returns a number from `min` up to `max`. */
export type RandomSource = (min: number, max: number) => number;

/** Equal seeds give equal sequences, so a day looks the same each time it is generated. */
export function createRandomSource(seed: string): RandomSource {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  return (min, max) => {
    // Linear congruential generator with the Numerical Recipes constants.
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

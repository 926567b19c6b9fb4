import { createHash } from 'node:crypto';

/** Returns a uniformly distributed number in [minimum, maximum). */
export type Random = (minimum: number, maximum: number) => number;

/** Creates a linear congruential generator, so that one seed always renders the same picture. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32LE();
  return (minimum, maximum) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  };
}

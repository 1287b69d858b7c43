import { createHash } from 'node:crypto';

/** A seeded generator: the same seed always gives the same sequence. */
export function createRandom(seed: string) {
  let state = createHash('sha256').update(seed).digest().readInt32LE();

  /** Mulberry32. Returns a number in [0, 1). */
  function nextFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  const nextNumber = (min: number, max: number): number =>
    min + nextFraction() * (max - min);

  /** Both bounds are inclusive. */
  const nextInteger = (min: number, max: number): number =>
    Math.floor(nextNumber(min, max + 1));

  return {
    nextNumber,
    nextInteger,
    nextBoolean: (probability: number): boolean => nextFraction() < probability,

    pickOne: <Value>(values: readonly Value[]): Value =>
      values[nextInteger(0, values.length - 1)]!,

    pickWeighted<Value extends { weight: number }>(
      values: readonly Value[],
    ): Value {
      const totalWeight = values.reduce((sum, { weight }) => sum + weight, 0);
      let remainingWeight = nextNumber(0, totalWeight);
      for (const value of values) {
        remainingWeight -= value.weight;
        if (remainingWeight < 0) return value;
      }
      return values.at(-1)!;
    },

    shuffleList: <Value>(values: readonly Value[]): Value[] =>
      values
        .map((value) => ({ value, sortKey: nextFraction() }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ value }) => value),
  };
}

export type Random = ReturnType<typeof createRandom>;

export interface Random {
  /** Returns a number from min, inclusive, to max, exclusive. */
  pickNumber(min: number, max: number): number;
  pickItem<T>(items: readonly T[]): T;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a repeatable Lehmer generator. seed is a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  function pickNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }
  return {
    pickNumber,
    pickItem(items) {
      const item = items[Math.floor(pickNumber(0, items.length))];
      if (item === undefined) throw new RangeError('items is empty');
      return item;
    },
  };
}

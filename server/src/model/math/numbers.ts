export function sum(values: Iterable<number>): number {
  let total = 0;
  for (const value of values) {
    total += value;
  }
  return total;
}

/** Where each value stands among them all, from 0 to 1. Equal values share a place. */
export function percentiles(values: ArrayLike<number>): Float32Array {
  const exact = Float64Array.from(values);
  const places = new Map<number, number>();
  exact.toSorted().forEach((value, rank) => places.set(value, (places.get(value) ?? rank) + 0.5));
  return Float32Array.from(exact, value => (places.get(value) ?? 0) / exact.length);
}

/** Numbers the distinct keys from 0, in order of appearance. */
export function numbered(keys: string[]): Int32Array {
  const numbers = new Map([...new Set(keys)].map((key, number) => [key, number]));
  return Int32Array.from(keys, key => numbers.get(key) ?? 0);
}

/** Numbers between 0 and 1 that are the same on every run (Park and Miller's generator). */
export function seededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Sorts by a score, highest first. Equals keep their order. */
export function rankBy<T>(items: Iterable<T>, scoreOf: (item: T) => number): T[] {
  return Array.from(items, item => ({ item, score: scoreOf(item) }))
    .sort((one, other) => other.score - one.score)
    .map(({ item }) => item);
}

/**
 * Puts an item in its place among at most `count` leaders, best first, and returns the score that
 * the next must beat to join them.
 */
export function addLeader(
  leaders: number[],
  scores: Float32Array,
  item: number,
  count: number,
): number {
  let place = Math.min(leaders.length, count - 1);
  for (; place > 0 && scores[leaders[place - 1]] < scores[item]; place--) {
    leaders[place] = leaders[place - 1];
  }
  leaders[place] = item;
  return leaders.length === count ? scores[leaders[count - 1]] : -Infinity;
}

export const range = (count: number) => Array.from({ length: count }, (_, index) => index);

import type { Row } from './sparse';

/** A short vector for each item, laid end to end. */
export interface Embedding {
  size: number;
  values: Float32Array;
}

export function emptyEmbedding(count: number, size: number): Embedding {
  return { size, values: new Float32Array(count * size) };
}

/** From one list of all items' values for each dimension. */
export function fromDimensions(dimensions: ArrayLike<number>[]): Embedding {
  const { size, values } = emptyEmbedding(dimensions[0].length, dimensions.length);
  return { size, values: values.map((_, at) => dimensions[at % size][Math.floor(at / size)]) };
}

/** A view: writing to it changes the embedding. */
export function vectorOf({ size, values }: Embedding, item: number): Float32Array {
  return values.subarray(item * size, (item + 1) * size);
}

export function dot({ size, values }: Embedding, item: number, vector: Float32Array): number {
  let total = 0;
  for (let index = 0; index < size; index++) {
    total += values[item * size + index] * vector[index];
  }
  return total;
}

export function unit(vector: Float32Array): Float32Array {
  const length = Math.sqrt(vector.reduce((total, value) => total + value * value, 0)) || 1;
  return vector.map(value => value / length);
}

/** The direction of the weighted sum of some items. */
export function directionOf({ size, values }: Embedding, items: Row): Float32Array {
  const total = new Float32Array(size);
  for (const [item, weight] of items) {
    for (let index = 0; index < size; index++) {
      total[index] += weight * values[item * size + index];
    }
  }
  return unit(total);
}

/** A direction between those of two vectors, where the second counts `weight` times the first. */
export function blend(one: Float32Array, other: Float32Array, weight: number): Float32Array {
  const pull = unit(other);
  return unit(unit(one).map((value, index) => value + weight * pull[index]));
}

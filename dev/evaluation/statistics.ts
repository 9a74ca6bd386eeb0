import { percentiles, sum } from '../../server/src/model/math/numbers';

export const mean = (values: number[]) => sum(values) / (values.length || 1);

export function spearman(one: number[], other: number[]): number {
  const [first, second] = [one, other].map(values => percentiles(values).map(place => place - 0.5));
  const product = (left: Float32Array, right: Float32Array) =>
    sum(left.map((value, index) => value * right[index]));
  return product(first, second) / Math.sqrt(product(first, first) * product(second, second) || 1);
}

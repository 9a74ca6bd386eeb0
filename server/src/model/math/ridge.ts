import { sum } from './numbers';
import type { Sparse } from './sparse';

const ROUNDS = 5;
const PENALTY = 2;

/** Stands for a target that is to be predicted, not learned from. */
export const UNKNOWN = NaN;
export const isUnknown = Number.isNaN;

/**
 * Fits a ridge regression to the known targets by coordinate descent, and predicts them all.
 * `terms` has a row for each term and a column for each target.
 */
export function predictByRidge(terms: Sparse, targets: Float32Array): Float32Array {
  const { height, starts, columns, values } = terms;
  const known = targets.filter(target => !isUnknown(target));
  const predictions = new Float32Array(targets.length).fill(sum(known) / (known.length || 1));
  const coefficients = new Float64Array(height);

  for (let round = 0; round < ROUNDS; round++) {
    for (let term = 0; term < height; term++) {
      let slope = -PENALTY * coefficients[term];
      let curvature = PENALTY;
      for (let at = starts[term]; at < starts[term + 1]; at++) {
        const error = targets[columns[at]] - predictions[columns[at]];
        if (!isUnknown(error)) {
          slope += values[at] * error;
          curvature += values[at] * values[at];
        }
      }
      const step = slope / curvature;
      coefficients[term] += step;
      for (let at = starts[term]; at < starts[term + 1]; at++) {
        predictions[columns[at]] += step * values[at];
      }
    }
  }
  return predictions;
}

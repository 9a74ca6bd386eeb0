import type { Axis } from '../../../shared/taste';

/** Raise this when `Model` changes shape or meaning, so that a stored one is trained again. */
export const MODEL_FORMAT = 0;

/** Plain data that survives `v8.serialize`. A perfume is known by its position in `ids`. */
export interface Model {
  ids: string[];
  positions: Map<string, number>;
  brands: string[];
  noteIds: string[][];
  noteWeights: Map<string, number>;
  isRecommendable: boolean[];
  fame: number[];
  axes: Record<Axis, number[]>;
}

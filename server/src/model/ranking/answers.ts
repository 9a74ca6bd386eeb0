import { NOTE_FAMILIES } from '../../../../shared/enums';
import { AXES, axisLean, type AxisScores, topFamiliesOf } from '../../../../shared/taste';
import type { Catalogue } from '../model';
import { createGroupFeature } from './features';
import { type LazyFeature, type Query, toScorer } from './search';

// Never refitted: whatever other members do, the test must decide a newcomer's list.
const AXES_WEIGHT = 6;
const COMMON_AXES_WEIGHT = 0.15;
const FAMILY_WEIGHT = 0.5;

/** From -1 to 1, in the order of `AXES`. */
export const leansOf = (scores: AxisScores) =>
  Float32Array.from(AXES, axis => axisLean(scores[axis]));

/** The negated squared distance from `leans` on the four axes. */
function createAxisFeature(
  { axes: { size, values } }: Catalogue,
  leans: Float32Array,
): LazyFeature {
  return {
    maxValue: 0,
    // Unrolled, since it runs for every perfume.
    getValue: perfume => {
      const offset = perfume * size;
      const warm = values[offset] - leans[0];
      const deep = values[offset + 1] - leans[1];
      const sweet = values[offset + 2] - leans[2];
      const bold = values[offset + 3] - leans[3];
      return -(warm * warm + deep * deep + sweet * sweet + bold * bold);
    },
  };
}

/**
 * `query` favours perfumes near `scores` on the axes, and those whose lead family is a top family.
 * `commonQuery` is the small part of it that also applies to the member's interests.
 */
export function buildAnswersQueries(
  catalogue: Catalogue,
  scores: AxisScores,
): { query: Query; commonQuery: Query } {
  const axisFeature = createAxisFeature(catalogue, leansOf(scores));
  const topFamilies = topFamiliesOf(scores);
  const familyValues = Float32Array.from(NOTE_FAMILIES, family =>
    Number(topFamilies.includes(family)),
  );
  return {
    query: [
      [AXES_WEIGHT, toScorer(axisFeature)],
      [FAMILY_WEIGHT, createGroupFeature(catalogue.leadFamilies, familyValues)],
    ],
    commonQuery: [[COMMON_AXES_WEIGHT, axisFeature]],
  };
}

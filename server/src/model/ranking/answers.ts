import { NOTE_FAMILIES } from '../../../../shared/enums';
import { AXES, axisLean, type AxisScores, topFamiliesOf } from '../../../../shared/taste';
import type { Catalogue } from '../model';
import { type Query, table } from './search';

// Never refitted: whatever other members do, the test must decide a newcomer's list.
const AXES_WEIGHT = 4;
const FAMILY_WEIGHT = 0.5;

/** From -1 to 1, in the order of `AXES`. */
export const leansOf = (scores: AxisScores) =>
  Float32Array.from(AXES, axis => axisLean(scores[axis]));

function nearnessOnAxes(
  { axes, recommendableCount }: Catalogue,
  leans: Float32Array,
): Float32Array {
  const { size, values } = axes;
  const nearness = new Float32Array(recommendableCount);
  leans.forEach((lean, axis) => {
    for (let perfume = 0; perfume < nearness.length; perfume++) {
      const gap = values[perfume * size + axis] - lean;
      nearness[perfume] -= gap * gap;
    }
  });
  return nearness;
}

/** Perfumes that lie where the answers do, led by a family on the member's card. */
export function answersQuery(catalogue: Catalogue, scores: AxisScores): Query {
  const topFamilies = topFamiliesOf(scores);
  const isOnCard = Float32Array.from(NOTE_FAMILIES, family => Number(topFamilies.includes(family)));
  return [
    [AXES_WEIGHT, table(nearnessOnAxes(catalogue, leansOf(scores)))],
    [FAMILY_WEIGHT, table(isOnCard, catalogue.leadFamilies)],
  ];
}

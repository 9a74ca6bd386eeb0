import { NOTE_FAMILIES } from '../../../../shared/enums';
import { AXES, axisLean, type AxisScores, topFamiliesOf } from '../../../../shared/taste';
import type { Catalogue } from '../model';
import { perGroup } from './features';
import type { Query, Scorer } from './search';

// Never refitted: whatever other members do, the test must decide a newcomer's list.
const AXES_WEIGHT = 6;
const FAMILY_WEIGHT = 0.5;

/** From -1 to 1, in the order of `AXES`. */
export const leansOf = (scores: AxisScores) =>
  Float32Array.from(AXES, axis => axisLean(scores[axis]));

const square = (value: number) => value * value;

function nearnessOnAxes({ axes: { size, values } }: Catalogue, [a, b, c, d]: Float32Array): Scorer {
  return (scores, weight) => {
    for (let perfume = 0, at = 0; perfume < scores.length; perfume++, at += size) {
      const distance =
        square(values[at] - a) +
        square(values[at + 1] - b) +
        square(values[at + 2] - c) +
        square(values[at + 3] - d);
      scores[perfume] -= weight * distance;
    }
  };
}

/** Perfumes that lie where the answers do, led by a family on the member's card. */
export function answersQuery(catalogue: Catalogue, scores: AxisScores): Query {
  const topFamilies = topFamiliesOf(scores);
  const isOnCard = Float32Array.from(NOTE_FAMILIES, family => Number(topFamilies.includes(family)));
  return [
    [AXES_WEIGHT, nearnessOnAxes(catalogue, leansOf(scores))],
    [FAMILY_WEIGHT, perGroup(catalogue.leadFamilies, isOnCard)],
  ];
}

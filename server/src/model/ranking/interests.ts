import { directionOf, dot } from '../math/embedding';
import { rankBy } from '../math/numbers';
import { type Row, strongest } from '../math/sparse';
import type { Catalogue } from '../model';

const MOST_INTERESTS = 3;
/** A perfume whose scent is less close than this to every interest starts one of its own. */
const SAME_INTEREST = 0.55;

function closestOf({ scents }: Catalogue, centres: Float32Array[], perfume: number) {
  const cosines = centres.map(centre => dot(scents, perfume, centre));
  const cosine = Math.max(...cosines);
  return { cosine, centre: cosines.indexOf(cosine) };
}

function groupAround(catalogue: Catalogue, centres: Float32Array[], chosen: Row): Row[] {
  const groups = centres.map((): Row => new Map());
  chosen.forEach((opinion, perfume) =>
    groups[closestOf(catalogue, centres, perfume).centre].set(perfume, opinion),
  );
  return groups.filter(group => group.size > 0);
}

/** Groups a member's perfumes by scent, since the mean of colognes and ouds smells like neither. */
export function interestsOf(catalogue: Catalogue, chosen: Row): Row[] {
  const centreOf = (interest: Row) => directionOf(catalogue.scents, interest);
  const centres = [centreOf(strongest(chosen, 1))];
  while (centres.length < Math.min(MOST_INTERESTS, chosen.size)) {
    const cosineOf = (perfume: number) => closestOf(catalogue, centres, perfume).cosine;
    const [furthest] = rankBy(chosen.keys(), perfume => -cosineOf(perfume));
    if (cosineOf(furthest) >= SAME_INTEREST) {
      break;
    }
    centres.push(centreOf(new Map([[furthest, 1]])));
  }
  return groupAround(catalogue, groupAround(catalogue, centres, chosen).map(centreOf), chosen);
}

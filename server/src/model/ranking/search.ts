import { dot, type Embedding } from '../math/embedding';
import { sum } from '../math/numbers';
import type { Catalogue } from '../model';

/** A value for each perfume, or for each of the groups that perfumes are in. */
export interface Table {
  values: Float32Array;
  groups: Int32Array | null;
}

/** The cosine of each perfume with a direction. */
interface Cosine {
  embedding: Embedding;
  direction: Float32Array;
}

export type Feature = Table | Cosine;

/** A perfume's score is the weighted sum of these features. */
export type Query = [weight: number, feature: Feature][];

export function table(values: Float32Array, groups: Int32Array | null = null): Table {
  return { values, groups };
}

export function valueOf(feature: Feature, perfume: number): number {
  return 'values' in feature
    ? feature.values[feature.groups ? feature.groups[perfume] : perfume]
    : dot(feature.embedding, perfume, feature.direction);
}

function addTable(scores: Float32Array, weight: number, { values, groups }: Table): void {
  for (let perfume = 0; perfume < scores.length; perfume++) {
    scores[perfume] += weight * values[groups ? groups[perfume] : perfume];
  }
}

function sumTables({ recommendableCount }: Catalogue, query: Query): Float32Array {
  const scores = new Float32Array(recommendableCount);
  for (const [weight, feature] of query) {
    if ('values' in feature) {
      addTable(scores, weight, feature);
    }
  }
  return scores;
}

const cosinesOf = (query: Query) =>
  query.filter(([, feature]) => 'direction' in feature && feature.direction.some(Boolean));

/** The same query with its tables summed, for use in several searches. */
export function condense(catalogue: Catalogue, query: Query): Query {
  return [[1, table(sumTables(catalogue, query))], ...cosinesOf(query)];
}

/**
 * The recommendable perfumes that score highest, best first. It is exact: cosines cost most, and
 * are skipped only where even perfect ones could not bring a perfume in.
 */
export function search(
  catalogue: Catalogue,
  query: Query,
  excluded: Iterable<number>,
  count: number,
): number[] {
  const scores = sumTables(catalogue, query);
  for (const perfume of excluded) {
    scores.fill(-Infinity, perfume, perfume + 1);
  }
  const cosines = cosinesOf(query).sort(([one], [other]) => other - one);
  const headroom = sum(cosines.map(([weight]) => weight));
  const best: number[] = [];
  let floor = -Infinity;

  for (let perfume = 0; perfume < scores.length; perfume++) {
    let ceiling = scores[perfume] + headroom;
    for (let index = 0; index < cosines.length && ceiling > floor; index++) {
      ceiling -= cosines[index][0] * (1 - valueOf(cosines[index][1], perfume));
    }
    if (ceiling > floor) {
      scores[perfume] = ceiling;
      insert(best, scores, perfume, count);
      floor = best.length === count ? scores[best[count - 1]] : floor;
    }
  }
  return best;
}

function insert(best: number[], scores: Float32Array, perfume: number, count: number): void {
  let place = Math.min(best.length, count - 1);
  for (; place > 0 && scores[best[place - 1]] < scores[perfume]; place--) {
    best[place] = best[place - 1];
  }
  best[place] = perfume;
}

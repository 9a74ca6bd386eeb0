import { dot, type Embedding } from '../math/embedding';
import { addLeader, rankBy, sum } from '../math/numbers';
import type { Catalogue } from '../model';

/** Adds a value for each perfume, times a weight, to its score. */
export type Scorer = (scores: Float32Array, weight: number) => void;

/** The cosine of each perfume with a direction. */
interface Cosine {
  embedding: Embedding;
  direction: Float32Array;
}

export type Feature = Scorer | Cosine;

/** A perfume's score is the weighted sum of these features. */
export type Query = [weight: number, feature: Feature][];

function runScorers({ recommendableCount }: Catalogue, query: Query): Float32Array {
  const scores = new Float32Array(recommendableCount);
  for (const [weight, feature] of query) {
    if (typeof feature === 'function') {
      feature(scores, weight);
    }
  }
  return scores;
}

function cosinesOf(query: Query) {
  const cosines = query.flatMap(([weight, feature]) =>
    typeof feature !== 'function' && feature.direction.some(Boolean) ? { weight, ...feature } : [],
  );
  return rankBy(cosines, ({ weight }) => weight);
}

export function perPerfume(values: Float32Array): Scorer {
  return (scores, weight) => {
    for (let perfume = 0; perfume < scores.length; perfume++) {
      scores[perfume] += weight * values[perfume];
    }
  };
}

/** The same query with its scorers run once, for use in several searches. */
export function condense(catalogue: Catalogue, query: Query): Query {
  const cosines = query.filter(([, feature]) => typeof feature !== 'function');
  return [[1, perPerfume(runScorers(catalogue, query))], ...cosines];
}

export function valuesOf(catalogue: Catalogue, feature: Feature, perfumes: number[]): number[] {
  if (typeof feature !== 'function') {
    return perfumes.map(perfume => dot(feature.embedding, perfume, feature.direction));
  }
  const scores = runScorers(catalogue, [[1, feature]]);
  return perfumes.map(perfume => scores[perfume]);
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
  const scores = runScorers(catalogue, query);
  for (const perfume of excluded) {
    if (perfume < scores.length) {
      scores[perfume] = -Infinity;
    }
  }
  const cosines = cosinesOf(query);
  const headroom = sum(cosines.map(({ weight }) => weight));
  const best: number[] = [];
  let floor = -Infinity;

  for (let perfume = 0; perfume < scores.length; perfume++) {
    let ceiling = scores[perfume] + headroom;
    for (let index = 0; index < cosines.length && ceiling > floor; index++) {
      const { weight, embedding, direction } = cosines[index];
      ceiling -= weight * (1 - dot(embedding, perfume, direction));
    }
    if (ceiling > floor) {
      scores[perfume] = ceiling;
      floor = addLeader(best, scores, perfume, count);
    }
  }
  return best;
}

import { RECOMMENDATION_COUNT } from '../../../../shared/limits';
import { rankBy, sum } from '../math/numbers';
import type { Catalogue } from '../model';

/** Leaves the top twelve unchanged, and keeps enough brands in the results for a varied set. */
export const MAX_RESULTS_PER_BRAND = RECOMMENDATION_COUNT;

/** A feature evaluated for all perfumes at once: it adds `weight` times its value to `scores`. */
export type Scorer = (scores: Float32Array, weight: number) => void;

/** A feature evaluated one perfume at a time. `getValue` never exceeds `maxValue`. */
export interface LazyFeature {
  maxValue: number;
  getValue(perfume: number): number;
}

export type Feature = Scorer | LazyFeature;

/** A perfume's score is the weighted sum of these. A lazy feature's weight must be 0 or more. */
export type Query = [weight: number, feature: Feature][];

/** A query whose scorers have been summed into `scores`, one per recommendable perfume. */
interface SearchPlan {
  scores: Float32Array;
  lazyTerms: (LazyFeature & { weight: number })[];
}

interface Result {
  perfume: number;
  brand: number;
  score: number;
}

/** Returns `plan` with `query` added. `plan` is not mutated, so several searches can share it. */
export function extendPlan(plan: SearchPlan, query: Query): SearchPlan {
  const hasScorer = query.some(([, feature]) => typeof feature === 'function');
  const scores = hasScorer ? plan.scores.slice() : plan.scores;
  const lazyTerms = [...plan.lazyTerms];
  for (const [weight, feature] of query) {
    if (typeof feature === 'function') {
      feature(scores, weight);
    } else {
      lazyTerms.push({ weight, ...feature });
    }
  }
  return { scores, lazyTerms };
}

export function createPlan(catalogue: Catalogue, query: Query, excluded: Iterable<number>) {
  const scores = new Float32Array(catalogue.recommendableCount);
  for (const perfume of excluded) {
    if (perfume < scores.length) {
      scores[perfume] = -Infinity;
    }
  }
  return extendPlan({ scores, lazyTerms: [] }, query);
}

/** For a feature that dominates its query, and so would be evaluated for nearly every perfume. */
export function toScorer({ getValue }: LazyFeature): Scorer {
  return (scores, weight) => {
    for (let perfume = 0, end = scores.length; perfume < end; perfume++) {
      scores[perfume] += weight * getValue(perfume);
    }
  };
}

export function evaluateFeature(catalogue: Catalogue, feature: Feature, perfumes: number[]) {
  if (typeof feature !== 'function') {
    return perfumes.map(perfume => feature.getValue(perfume));
  }
  const values = new Float32Array(catalogue.recommendableCount);
  feature(values, 1);
  return perfumes.map(perfume => values[perfume]);
}

/** The first index from `start` whose score exceeds `minScore`, or `scores.length`. */
function findIndexAbove(scores: Float32Array, start: number, minScore: number): number {
  const end = scores.length;
  let index = start;
  while (index < end && scores[index] <= minScore) {
    index++;
  }
  return index;
}

/** Keeps `results` sorted by score, and within `count` and `MAX_RESULTS_PER_BRAND`. */
function insertResult(results: Result[], result: Result, count: number): void {
  const insertionIndex = results.findLastIndex(({ score }) => score >= result.score) + 1;
  results.splice(insertionIndex, 0, result);
  const brandResults = results.filter(({ brand }) => brand === result.brand);
  if (brandResults.length > MAX_RESULTS_PER_BRAND) {
    results.splice(results.indexOf(brandResults[MAX_RESULTS_PER_BRAND]), 1);
  } else if (results.length > count) {
    results.pop();
  }
}

/**
 * The top `count` perfumes, best first. It is exact: a perfume's remaining lazy features are
 * skipped only when its upper bound cannot enter the results.
 */
export function runPlan({ brands }: Catalogue, { scores, lazyTerms }: SearchPlan, count: number) {
  const terms = rankBy(lazyTerms, ({ weight }) => weight);
  const maxLazyScore = sum(terms.map(({ weight, maxValue }) => weight * maxValue));
  const results: Result[] = [];
  let threshold = -Infinity;

  const perfumeCount = scores.length;
  let perfume = 0;
  while (perfume < perfumeCount) {
    let upperBound = scores[perfume] + maxLazyScore;
    for (let index = 0; upperBound > threshold && index < terms.length; index++) {
      const { weight, maxValue, getValue } = terms[index];
      upperBound -= weight * (maxValue - getValue(perfume));
    }
    if (upperBound > threshold) {
      insertResult(results, { perfume, brand: brands[perfume], score: upperBound }, count);
      threshold = results.at(count - 1)?.score ?? -Infinity;
    }
    perfume = findIndexAbove(scores, perfume + 1, threshold - maxLazyScore);
  }
  return results.map(result => result.perfume);
}

export function searchPerfumes(
  catalogue: Catalogue,
  query: Query,
  excluded: Iterable<number>,
  count: number,
): number[] {
  return runPlan(catalogue, createPlan(catalogue, query, excluded), count);
}

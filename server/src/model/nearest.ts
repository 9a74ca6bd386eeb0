import { rankBy } from './math/numbers';
import { addTo, type Row } from './math/sparse';
import type { Model } from './model';
import { createPlan, extendPlan, MAX_RESULTS_PER_BRAND, runPlan } from './ranking/search';
import { buildTasteQueries } from './ranking/taste-queries';
import { type Taste, weighNotes } from './taste';

const CANDIDATE_COUNT = 50;

function applyBrandLimit({ brands }: Model, perfumes: number[]): number[] {
  const brandCounts: Row = new Map();
  return perfumes.filter(perfume => {
    const brandCount = brandCounts.get(brands[perfume]) ?? 0;
    addTo(brandCounts, brands[perfume], 1);
    return brandCount < MAX_RESULTS_PER_BRAND;
  });
}

/**
 * The ids of the 50 perfumes nearest to `taste` after its exclusions, nearest first. The results
 * of its subqueries are interleaved in proportion to their shares, so opposite interests both show.
 */
export function findNearestPerfumes(model: Model, taste: Taste): string[] {
  const { commonQuery, subqueries } = buildTasteQueries(model, taste);
  const commonPlan = createPlan(model, commonQuery, taste.excluded);
  const results = subqueries.flatMap(({ query, share }) =>
    runPlan(model, extendPlan(commonPlan, query), CANDIDATE_COUNT).map((perfume, rank) => ({
      perfume,
      priority: share / (rank + 0.5),
    })),
  );
  const perfumes = rankBy(results, ({ priority }) => priority).map(({ perfume }) => perfume);
  return applyBrandLimit(model, [...new Set(perfumes)])
    .slice(0, CANDIDATE_COUNT)
    .map(perfume => model.ids[perfume]);
}

/** The one or two notes of a perfume that weigh most in a taste. */
export function sharedNotes(model: Model, taste: Taste, perfumeId: string): string[] {
  const perfume = model.positions.get(perfumeId);
  const notes = perfume === undefined ? [] : weighNotes(model, taste, perfume);
  return rankBy(notes, ([, weight]) => weight)
    .slice(0, 2)
    .map(([note]) => model.notes.terms[note]);
}

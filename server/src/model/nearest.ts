import { rankBy } from './math/numbers';
import type { Model } from './model';
import { search } from './ranking/search';
import { sidesOf } from './ranking/sides';
import { type Taste, weighNotes } from './taste';

const CANDIDATE_COUNT = 50;

/**
 * The ids of the 50 perfumes nearest to a taste after its exclusions, nearest first. Its sides
 * take turns, each as often as its share allows, so that opposite likes both show.
 */
export function nearestPerfumes(model: Model, taste: Taste): string[] {
  const found = sidesOf(model, taste).flatMap(({ query, share }) =>
    search(model, query, taste.excluded, CANDIDATE_COUNT).map((perfume, rank) => ({
      id: model.ids[perfume],
      nearness: share / (rank + 0.5),
    })),
  );
  const ids = rankBy(found, ({ nearness }) => nearness).map(({ id }) => id);
  return [...new Set(ids)].slice(0, CANDIDATE_COUNT);
}

/** The one or two notes of a perfume that weigh most in a taste. */
export function sharedNotes(model: Model, taste: Taste, perfumeId: string): string[] {
  const perfume = model.positions.get(perfumeId);
  const notes = perfume === undefined ? [] : weighNotes(model, taste, perfume);
  return rankBy(notes, ([, weight]) => weight)
    .slice(0, 2)
    .map(([note]) => model.notes.terms[note]);
}

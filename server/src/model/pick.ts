import { RECOMMENDATION_COUNT } from '../../../shared/limits';
import type { PickedPerfume } from './evidence';
import type { Model } from './model';
import { sharedNotes } from './nearest';
import type { Taste } from './taste';

/** Fills a set up to twelve from the candidates. The kept picks come first, unchanged. */
export function pickPerfumes(
  model: Model,
  taste: Taste,
  candidateIds: string[],
  kept: PickedPerfume[] = [],
): PickedPerfume[] {
  const added = candidateIds
    .filter(id => kept.every(({ perfumeId }) => perfumeId !== id))
    .map<PickedPerfume>(perfumeId => ({
      perfumeId,
      evidence: { kind: 'notes', noteIds: sharedNotes(model, taste, perfumeId) },
    }));
  return [...kept, ...added].slice(0, RECOMMENDATION_COUNT);
}

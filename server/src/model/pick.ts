import { RECOMMENDATION_COUNT } from '../../../shared/limits';
import { listReasonCandidates } from './curation/reason-candidates';
import { memberRules } from './curation/member-rules';
import { chooseEvidence } from './curation/reasons';
import { fillSet } from './curation/rules';
import type { PickedPerfume } from './evidence';
import type { Model } from './model';
import { positionsOf } from './opinions';
import type { Taste } from './taste';

/** Fills a set up to twelve from the candidates, nearest first. Kept picks lead it, unchanged. */
export function pickPerfumes(
  model: Model,
  taste: Taste,
  candidateIds: string[],
  kept: PickedPerfume[] = [],
): PickedPerfume[] {
  const staying = positionsOf(
    model,
    kept.map(({ perfumeId }) => perfumeId),
  );
  const candidates = positionsOf(model, candidateIds);
  const set = fillSet(staying, candidates, memberRules(model, taste), RECOMMENDATION_COUNT);

  const picks = [...kept];
  for (const perfume of set.slice(staying.length)) {
    const given = picks.map(({ evidence }) => evidence);
    const evidence = chooseEvidence(listReasonCandidates(model, taste, perfume, given), given);
    picks.push({ perfumeId: model.ids[perfume], evidence });
  }
  return picks.slice(0, RECOMMENDATION_COUNT);
}

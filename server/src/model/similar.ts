import { fillSet, varietyRules } from './curation/rules';
import type { Model } from './model';
import {
  createCosineFeature,
  createLiftFeature,
  createPerfumeScorer,
  sharedTerms,
} from './ranking/features';
import { type Query, searchPerfumes } from './ranking/search';

const SIMILAR_COUNT = 12;
const CANDIDATE_COUNT = 40;

/** The weights are tuned on people's "this reminds me of" votes. */
function buildSimilarityQuery(model: Model, perfume: number): Query {
  const target = new Map([[perfume, 1]]);
  return [
    [8, createCosineFeature(model.scents, target)],
    [6, sharedTerms(model.notes, target)],
    [3, sharedTerms(model.nameWords, target)],
    [2.8, createPerfumeScorer(model.fame)],
    [1.2, createLiftFeature(model.eras, target)],
    [0.8, createLiftFeature(model.genders, target)],
  ];
}

/** The ids of the twelve perfumes most like one, or none if the model has not seen it yet. */
export function similarPerfumes(
  model: Model,
  perfumeId: string,
  excluded: number[] = [],
): string[] {
  const perfume = model.positions.get(perfumeId);
  if (perfume === undefined) {
    return [];
  }
  const nearest = searchPerfumes(
    model,
    buildSimilarityQuery(model, perfume),
    [perfume, ...excluded],
    CANDIDATE_COUNT,
  );
  return fillSet([], nearest, varietyRules(model, [perfume]), SIMILAR_COUNT).map(
    other => model.ids[other],
  );
}

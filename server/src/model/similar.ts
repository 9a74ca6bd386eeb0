import { fillSet, varietyRules } from './curation/rules';
import type { Model } from './model';
import { habit, sharedTerms } from './ranking/features';
import { smellFeatures } from './ranking/member-features';
import { perPerfume, type Query, search } from './ranking/search';

const SIMILAR_COUNT = 12;
const CANDIDATE_COUNT = 40;

/** The weights are tuned on people's "this reminds me of" votes. */
function likenessTo(model: Model, perfume: number): Query {
  const itself = new Map([[perfume, 1]]);
  const { scent, notes } = smellFeatures(model, itself);
  return [
    [8, scent],
    [6, notes],
    [3, sharedTerms(model.nameWords, itself)],
    [2.8, perPerfume(model.fame)],
    [0.7, habit(model.eras, itself)],
    [0.5, habit(model.genders, itself)],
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
  const nearest = search(
    model,
    likenessTo(model, perfume),
    [perfume, ...excluded],
    CANDIDATE_COUNT,
  );
  return fillSet([], nearest, varietyRules(model, [perfume]), SIMILAR_COUNT).map(
    other => model.ids[other],
  );
}

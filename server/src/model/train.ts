import type { TrainingInput } from './inputs';
import { learnCatalogue } from './learning/catalogue';
import { learnCommunity } from './learning/community';
import { refitWeights } from './learning/refit';
import { voicesOf } from './learning/voices';
import { sum } from './math/numbers';
import type { Catalogue, Community, Model } from './model';
import { PRIOR_FEATURE_NAMES, type Weights } from './ranking/weights';

const DISCONTINUED_WEIGHT = -0.7;

function computePriorScores(learned: Catalogue & Community, weights: Weights): Float32Array {
  return learned.discontinued.map(
    (discontinued, perfume) =>
      DISCONTINUED_WEIGHT * discontinued +
      sum(PRIOR_FEATURE_NAMES.map(name => weights[name] * learned[name][perfume])),
  );
}

/** Deterministic, and independent of the order of `input`'s perfumes and members. */
export function trainModel(input: TrainingInput): Model {
  const catalogue = learnCatalogue(input);
  const voices = voicesOf(catalogue, input.members);
  const weights = refitWeights(catalogue, voices);
  const learned = { ...catalogue, ...learnCommunity(catalogue, voices) };
  return { ...learned, weights, priorScores: computePriorScores(learned, weights) };
}

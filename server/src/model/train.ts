import type { TrainingInput } from './inputs';
import { learnCatalogue } from './learning/catalogue';
import { learnCommunity } from './learning/community';
import { refitWeights } from './learning/refit';
import { voicesOf } from './learning/voices';
import type { Model } from './model';

/** The same data gives the same model, in whatever order it comes. */
export function trainModel(input: TrainingInput): Model {
  const catalogue = learnCatalogue(input);
  const voices = voicesOf(catalogue, input.members);
  const weights = refitWeights(catalogue, voices);
  return { ...catalogue, ...learnCommunity(catalogue, voices), weights };
}

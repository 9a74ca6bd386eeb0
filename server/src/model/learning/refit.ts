import type { ScentCode } from '../../../../shared/taste';
import { type Choice, fitChoices } from '../math/choice-fit';
import { fromDimensions } from '../math/embedding';
import { seededRandom } from '../math/numbers';
import { buildSparse, type Row, rowOf } from '../math/sparse';
import type { Catalogue, Community } from '../model';
import { liked } from '../opinions';
import { createPerfumeScorer } from '../ranking/features';
import { buildMemberFeatures } from '../ranking/member-features';
import { evaluateFeature, type Query, searchPerfumes } from '../ranking/search';
import {
  DEFAULT_WEIGHTS,
  FEATURE_NAMES,
  MEMBER_FEATURE_NAMES,
  PRIOR_FEATURE_NAMES,
  type Weights,
} from '../ranking/weights';
import { learnCommunity } from './community';
import type { Voices } from './voices';

const MAX_MEMBER_COUNT = 20_000;
const MIN_LIKE_COUNT = 3;
const CASE_COUNT = { min: 20, max: 1500 };
/** With this many cases, the fitted weights count as much as the defaults. */
const PRIOR_CASE_COUNT = 50;
/** The number of hard negatives per case, and also of random ones. */
const NEGATIVE_COUNT = 100;

/** A member, without their like of the perfume `heldOut`. */
interface Case {
  code: ScentCode | null;
  opinions: Row;
  heldOut: number;
}

/** `heldOut`, the highest-scoring negatives, and a random sample weighted to represent the rest. */
function buildChoice(
  model: Catalogue & Community,
  { code, opinions, heldOut }: Case,
  random: () => number,
): Choice {
  const memberFeatures = buildMemberFeatures(model, code, opinions);
  const features = [
    ...PRIOR_FEATURE_NAMES.map(name => createPerfumeScorer(model[name])),
    ...MEMBER_FEATURE_NAMES.map(name => memberFeatures[name]),
  ];
  const excluded = new Set([heldOut, ...opinions.keys()]);
  const query: Query = features.map(feature => [1, feature]);
  const hardNegatives = searchPerfumes(model, query, excluded, NEGATIVE_COUNT);
  const randomNegatives = Array.from({ length: NEGATIVE_COUNT }, () =>
    Math.floor(random() * model.recommendableCount),
  ).filter(perfume => !excluded.has(perfume) && !hardNegatives.includes(perfume));

  const perfumes = [heldOut, ...hardNegatives, ...randomNegatives];
  const options = fromDimensions(
    features.map(feature => evaluateFeature(model, feature, perfumes)),
  );
  const counts = perfumes.map((_, option) =>
    option > hardNegatives.length ? model.recommendableCount / NEGATIVE_COUNT : 1,
  );
  return { options, counts };
}

/** Holds out one like per member, trains without them, and fits the weights that recover them. */
export function refitWeights(catalogue: Catalogue, voices: Voices): Weights {
  const random = seededRandom(1);
  const codes = voices.codes.slice(0, MAX_MEMBER_COUNT);
  const cases: Case[] = [];
  const trainingOpinions = buildSparse(codes.entries(), catalogue.ids.length, ([member, code]) => {
    const opinions = rowOf(voices.opinions, member);
    const likes = [...liked(opinions).keys()].filter(
      perfume => perfume < catalogue.recommendableCount,
    );
    if (likes.length >= MIN_LIKE_COUNT && cases.length < CASE_COUNT.max) {
      const heldOut = likes[Math.floor(random() * likes.length)];
      opinions.delete(heldOut);
      cases.push({ code, opinions, heldOut });
    }
    return opinions;
  });
  if (cases.length < CASE_COUNT.min) {
    return DEFAULT_WEIGHTS;
  }

  const model = {
    ...catalogue,
    ...learnCommunity(catalogue, { codes, opinions: trainingOpinions }),
  };
  const choices = cases.map(trainingCase => buildChoice(model, trainingCase, random));
  const fittedWeights = fitChoices(choices, new Float32Array(FEATURE_NAMES.length).fill(0.5));
  const fittedFraction = cases.length / (cases.length + PRIOR_CASE_COUNT);
  const weights = { ...DEFAULT_WEIGHTS };
  // Weights stay positive: pruning needs it, and a reason may cite only what raised a score.
  for (const [index, name] of FEATURE_NAMES.entries()) {
    weights[name] += fittedFraction * (Math.max(fittedWeights[index], 0) - weights[name]);
  }
  return weights;
}

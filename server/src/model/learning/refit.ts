import { type Choice, fitChoices } from '../math/choice-fit';
import { emptyEmbedding, vectorOf } from '../math/embedding';
import { seededRandom } from '../math/numbers';
import { mapRow } from '../math/sparse';
import type { Catalogue, Model } from '../model';
import { liked } from '../opinions';
import { memberFeatures } from '../ranking/member-features';
import { search, valueOf } from '../ranking/search';
import { DEFAULT_WEIGHTS, FEATURE_NAMES, type Weights } from '../ranking/weights';
import { learnCommunity } from './community';
import type { Voice } from './voices';

const LEAST_LIKES = 3;
const LEAST_CASES = 20;
const MOST_CASES = 2000;
/** With this many cases, the fitted weights count as much as the defaults. */
const TRUST_IN_DEFAULTS = 50;
const RIVALS = 100;

/** The hidden like among its closest rivals, and a sample that stands for all other perfumes. */
function choiceOf(
  model: Model,
  { code, opinions }: Voice,
  hidden: number,
  random: () => number,
): Choice {
  const named = memberFeatures(model, code, opinions);
  const features = FEATURE_NAMES.map(name => named[name]);
  const known = new Set([hidden, ...opinions.keys()]);
  const close = search(
    model,
    features.map(feature => [1, feature]),
    known,
    RIVALS,
  );
  const far = Array.from({ length: RIVALS }, () =>
    Math.floor(random() * model.recommendableCount),
  ).filter(perfume => !known.has(perfume) && !close.includes(perfume));

  const perfumes = [hidden, ...close, ...far];
  const options = emptyEmbedding(perfumes.length, features.length);
  perfumes.forEach((perfume, option) =>
    vectorOf(options, option).set(features.map(feature => valueOf(feature, perfume))),
  );
  const counts = perfumes.map((_, option) =>
    option > close.length ? model.recommendableCount / RIVALS : 1,
  );
  return { options, counts };
}

/** Hides one like of many members, learns without those, and finds the weights that recover them. */
export function refitWeights(catalogue: Catalogue, voices: Voice[]): Weights {
  const random = seededRandom(1);
  const cases = new Map<Voice, number>();
  const masked = voices.map(voice => {
    const likes = [...liked(voice.opinions).keys()].filter(
      perfume => perfume < catalogue.recommendableCount,
    );
    if (likes.length < LEAST_LIKES || cases.size === MOST_CASES) {
      return voice;
    }
    const hidden = likes[Math.floor(random() * likes.length)];
    const rest = {
      ...voice,
      opinions: mapRow(voice.opinions, (opinion, perfume) => (perfume === hidden ? 0 : opinion)),
    };
    cases.set(rest, hidden);
    return rest;
  });
  if (cases.size < LEAST_CASES) {
    return DEFAULT_WEIGHTS;
  }

  const model = { ...catalogue, ...learnCommunity(catalogue, masked), weights: DEFAULT_WEIGHTS };
  const choices = [...cases].map(([voice, hidden]) => choiceOf(model, voice, hidden, random));
  const fitted = fitChoices(choices, new Float32Array(FEATURE_NAMES.length).fill(0.5));
  const trust = cases.size / (cases.size + TRUST_IN_DEFAULTS);
  const weights = { ...DEFAULT_WEIGHTS };
  // No weight may turn negative, or a reason could name something that lowered a score.
  FEATURE_NAMES.forEach(
    (name, index) => (weights[name] += trust * (Math.max(fitted[index], 0) - weights[name])),
  );
  return weights;
}

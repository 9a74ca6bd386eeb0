import type { ScentCode } from '../../../../shared/taste';
import { type Choice, fitChoices } from '../math/choice-fit';
import { fromDimensions } from '../math/embedding';
import { seededRandom } from '../math/numbers';
import { buildSparse, type Row, rowOf } from '../math/sparse';
import type { Catalogue, Model } from '../model';
import { liked } from '../opinions';
import { memberFeatures } from '../ranking/member-features';
import { search, valuesOf } from '../ranking/search';
import { DEFAULT_WEIGHTS, FEATURE_NAMES, type Weights } from '../ranking/weights';
import { learnCommunity } from './community';
import type { Voices } from './voices';

const MOST_MEMBERS = 20_000;
const LEAST_LIKES = 3;
const LEAST_CASES = 20;
const MOST_CASES = 1500;
/** With this many cases, the fitted weights count as much as the defaults. */
const TRUST_IN_DEFAULTS = 50;
const RIVALS = 100;

/** A member, less one of their likes. */
interface Case {
  code: ScentCode | null;
  opinions: Row;
  hidden: number;
}

/** The hidden like among its closest rivals, and a sample that stands for all other perfumes. */
function choiceOf(model: Model, { code, opinions, hidden }: Case, random: () => number): Choice {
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
  const options = fromDimensions(features.map(feature => valuesOf(model, feature, perfumes)));
  const counts = perfumes.map((_, option) =>
    option > close.length ? model.recommendableCount / RIVALS : 1,
  );
  return { options, counts };
}

/** Hides one like of many members, learns without those, and finds the weights that recover them. */
export function refitWeights(catalogue: Catalogue, voices: Voices): Weights {
  const random = seededRandom(1);
  const codes = voices.codes.slice(0, MOST_MEMBERS);
  const cases: Case[] = [];
  const masked = buildSparse(codes.entries(), catalogue.ids.length, ([member, code]) => {
    const opinions = rowOf(voices.opinions, member);
    const likes = [...liked(opinions).keys()].filter(
      perfume => perfume < catalogue.recommendableCount,
    );
    if (likes.length >= LEAST_LIKES && cases.length < MOST_CASES) {
      const hidden = likes[Math.floor(random() * likes.length)];
      opinions.delete(hidden);
      cases.push({ code, opinions, hidden });
    }
    return opinions;
  });
  if (cases.length < LEAST_CASES) {
    return DEFAULT_WEIGHTS;
  }

  const model = {
    ...catalogue,
    ...learnCommunity(catalogue, { codes, opinions: masked }),
    weights: DEFAULT_WEIGHTS,
  };
  const choices = cases.map(one => choiceOf(model, one, random));
  const fitted = fitChoices(choices, new Float32Array(FEATURE_NAMES.length).fill(0.5));
  const trust = cases.length / (cases.length + TRUST_IN_DEFAULTS);
  const weights = { ...DEFAULT_WEIGHTS };
  // No weight may turn negative, or a reason could name something that lowered a score.
  FEATURE_NAMES.forEach(
    (name, index) => (weights[name] += trust * (Math.max(fitted[index], 0) - weights[name])),
  );
  return weights;
}

import { scentCodeOf } from '../../../../shared/taste';
import { sum } from '../math/numbers';
import type { Row } from '../math/sparse';
import type { Model } from '../model';
import { favourable } from '../opinions';
import type { Taste } from '../taste';
import { answersQuery } from './answers';
import { forSome } from './features';
import { interestsOf } from './interests';
import { memberFeatures, smellFeatures } from './member-features';
import { condense, perPerfume, type Query } from './search';
import { FEATURE_NAMES } from './weights';

/** An interest's share grows ever more slowly, from 1 for one owned perfume. */
const SHARE_CURVE = 0.7;
const ANSWERS_SHARE = 1.6;
/** How much the answers, and the smell of the whole history, count on every side of a taste. */
const ANSWERS_UNDERTONE = 0.025;
const SMELL_UNDERTONE = 0.2;
const DISCONTINUED_WEIGHT = -0.7;
/** Shelved perfumes are nearest to themselves, and would crowd out all that is new. */
const SHELVED_WEIGHT = -4;

/** One side of a taste: the answers, or one kind of perfume that the member likes. */
export interface Side {
  query: Query;
  share: number;
}

const scaled = (query: Query, factor: number): Query =>
  query.map(([weight, feature]) => [factor * weight, feature]);

function commonQuery(model: Model, { axisScores, opinions, shelved }: Taste): Query {
  const features = memberFeatures(model, axisScores && scentCodeOf(axisScores), opinions);
  const { scent, notes } = model.weights;
  const weights = {
    ...model.weights,
    scent: SMELL_UNDERTONE * scent,
    notes: SMELL_UNDERTONE * notes,
  };
  return [
    ...FEATURE_NAMES.map((name): Query[number] => [weights[name], features[name]]),
    [DISCONTINUED_WEIGHT, perPerfume(model.discontinued)],
    [SHELVED_WEIGHT, forSome(new Map(Array.from(shelved, perfume => [perfume, 1])))],
  ];
}

function interestQuery(model: Model, interest: Row): Query {
  const { scent, notes } = smellFeatures(model, interest);
  return scaled(
    [
      [model.weights.scent, scent],
      [model.weights.notes, notes],
    ],
    1 - SMELL_UNDERTONE,
  );
}

export function sidesOf(model: Model, taste: Taste): Side[] {
  const answers = taste.axisScores ? answersQuery(model, taste.axisScores) : [];
  const common = condense(model, [
    ...commonQuery(model, taste),
    ...scaled(answers, ANSWERS_UNDERTONE),
  ]);
  const sides = interestsOf(model, favourable(taste.opinions)).map(interest => ({
    query: [...common, ...interestQuery(model, interest)],
    share: sum(interest.values()) ** SHARE_CURVE,
  }));
  return taste.axisScores
    ? [{ query: [...common, ...answers], share: ANSWERS_SHARE }, ...sides]
    : sides;
}

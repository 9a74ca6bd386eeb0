import { scentCodeOf } from '../../../../shared/taste';
import { sum } from '../math/numbers';
import type { Row } from '../math/sparse';
import type { Model } from '../model';
import { favourable } from '../opinions';
import type { Taste } from '../taste';
import { buildAnswersQueries } from './answers';
import {
  createCosineFeature,
  createPerfumeScorer,
  createTermFeature,
  forSome,
  sharedTerms,
} from './features';
import { interestsOf } from './interests';
import { buildMemberFeatures } from './member-features';
import type { Feature, Query } from './search';
import { MEMBER_FEATURE_NAMES } from './weights';

/** An interest's share is the sum of its opinions raised to this. */
const SHARE_EXPONENT = 0.7;
const ANSWERS_SHARE = 1.6;
/** The fraction of the `scent` and `notes` weights that applies to the whole history. */
const COMMON_FRACTION = 0.2;
/** Offsets a shelved perfume's similarity to itself. */
const SHELVED_WEIGHT = -4;
/** Above this, a lazy `notes` feature loosens the upper bounds so much that a scorer is faster. */
const MAX_LAZY_NOTES_WEIGHT = 1.5;

/** What is added to the common query for the answers, or for one of the member's interests. */
interface Subquery {
  query: Query;
  /** Its relative share of the candidates. */
  share: number;
}

function createNoteFeature({ notes, weights }: Model, perfumes: Row): Feature {
  return weights.notes > MAX_LAZY_NOTES_WEIGHT
    ? sharedTerms(notes, perfumes)
    : createTermFeature(notes, perfumes);
}

function buildHistoryQuery(model: Model, { axisScores, opinions, shelved }: Taste): Query {
  const features = {
    ...buildMemberFeatures(model, axisScores && scentCodeOf(axisScores), opinions),
    notes: createNoteFeature(model, opinions),
  };
  const weights = {
    ...model.weights,
    scent: COMMON_FRACTION * model.weights.scent,
    notes: COMMON_FRACTION * model.weights.notes,
  };
  return [
    [1, createPerfumeScorer(model.priorScores)],
    ...MEMBER_FEATURE_NAMES.map((name): Query[number] => [weights[name], features[name]]),
    [SHELVED_WEIGHT, forSome(new Map(Array.from(shelved, perfume => [perfume, 1])))],
  ];
}

function buildInterestSubquery(model: Model, interest: Row): Subquery {
  const { scent, notes } = model.weights;
  return {
    query: [
      [(1 - COMMON_FRACTION) * scent, createCosineFeature(model.scents, interest)],
      [(1 - COMMON_FRACTION) * notes, createNoteFeature(model, interest)],
    ],
    share: sum(interest.values()) ** SHARE_EXPONENT,
  };
}

export function buildTasteQueries(model: Model, taste: Taste) {
  const commonQuery = buildHistoryQuery(model, taste);
  const subqueries = interestsOf(model, favourable(taste.opinions)).map(interest =>
    buildInterestSubquery(model, interest),
  );
  if (taste.axisScores) {
    const answers = buildAnswersQueries(model, taste.axisScores);
    commonQuery.push(...answers.commonQuery);
    subqueries.unshift({ query: answers.query, share: ANSWERS_SHARE });
  }
  return { commonQuery, subqueries };
}

import { directionOf, dot, type Embedding } from '../math/embedding';
import { sum } from '../math/numbers';
import {
  addTo,
  mapRow,
  type Row,
  type Sparse,
  strongest,
  sumRows,
  toDense,
  unitRow,
} from '../math/sparse';
import type { Scale, TermIndex } from '../model';
import type { Feature, LazyFeature, Scorer } from './search';

const TERMS_IN_PROFILE = 14;
const LINK_GAIN = 150;
const LINK_DISCOUNT = 0.7;
const KERNEL_BANDWIDTH = 4;
/** Smooths a lift with this many pseudo-observations, distributed as the catalogue is. */
const PRIOR_COUNT = 4;

export function createPerfumeScorer(values: Float32Array): Scorer {
  return (scores, weight) => {
    for (let perfume = 0, end = scores.length; perfume < end; perfume++) {
      scores[perfume] += weight * values[perfume];
    }
  };
}

/** `groups` holds each perfume's index into `values`. */
export function createGroupFeature(groups: Int32Array, values: Float32Array): LazyFeature {
  return { maxValue: Math.max(...values), getValue: perfume => values[groups[perfume]] };
}

export function forSome(values: Row): Scorer {
  return (scores, weight) =>
    values.forEach((value, perfume) => {
      if (perfume < scores.length) {
        scores[perfume] += weight * value;
      }
    });
}

/** The dot product of each perfume's terms with `profile`, from the terms' posting lists. */
export function createPostingsScorer({ starts, columns, values }: Sparse, profile: Row): Scorer {
  return (scores, weight) => {
    const perfumeCount = scores.length;
    for (const [term, termWeight] of profile) {
      const factor = weight * termWeight;
      const end = starts[term + 1];
      for (let entry = starts[term]; entry < end && columns[entry] < perfumeCount; entry++) {
        scores[columns[entry]] += factor * values[entry];
      }
    }
  };
}

/** The cosine with the weighted sum of `perfumes`. */
export function createCosineFeature(embedding: Embedding, perfumes: Row): LazyFeature {
  const direction = directionOf(embedding, perfumes);
  return {
    maxValue: Math.hypot(...direction),
    getValue: perfume => dot(embedding, perfume, direction),
  };
}

/** The terms that weigh most among some perfumes. */
export function termProfile({ byPerfume }: TermIndex, perfumes: Row): Row {
  return unitRow(strongest(sumRows(byPerfume, perfumes), TERMS_IN_PROFILE));
}

export function sharedTerms(index: TermIndex, perfumes: Row): Feature {
  return createPostingsScorer(index.byTerm, termProfile(index, perfumes));
}

/** `sharedTerms` as a lazy feature, which avoids scanning the posting lists of common terms. */
export function createTermFeature(index: TermIndex, perfumes: Row): LazyFeature {
  const { width, starts, columns, values } = index.byPerfume;
  const profile = termProfile(index, perfumes);
  const termWeights = toDense(profile, width);
  return {
    maxValue: Math.hypot(...profile.values()),
    getValue: perfume => {
      let product = 0;
      for (let entry = starts[perfume]; entry < starts[perfume + 1]; entry++) {
        product += values[entry] * termWeights[columns[entry]];
      }
      return product;
    },
  };
}

/** The log ratio of a band's kernel density among `perfumes` to that in the whole catalogue. */
export function createLiftFeature({ bands, shares }: Scale, perfumes: Row): LazyFeature {
  const bandWeights: Row = new Map();
  perfumes.forEach((weight, perfume) => addTo(bandWeights, bands[perfume], weight));
  const lifts = new Float32Array(shares.length).fill(PRIOR_COUNT);
  for (const [band, weight] of bandWeights) {
    const kernel = shares.map((_, other) => Math.exp(-Math.abs(other - band) / KERNEL_BANDWIDTH));
    const expected = sum(kernel.map((value, other) => value * shares[other]));
    kernel.forEach((value, other) => (lifts[other] += (weight * value) / expected));
  }
  const total = sum(bandWeights.values()) + PRIOR_COUNT;
  const logLifts = lifts.map(lift => Math.log(lift / total));
  return createGroupFeature(bands, logLifts);
}

/** How strongly other items are linked to the chosen ones, with diminishing returns. */
export function linkedTo(links: Sparse, chosen: Row): Row {
  const scale = LINK_GAIN / sum(chosen.values()) ** LINK_DISCOUNT;
  return mapRow(sumRows(links, chosen), strength => Math.log1p(scale * strength));
}

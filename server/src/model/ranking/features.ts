import { directionOf, type Embedding } from '../math/embedding';
import { sum } from '../math/numbers';
import { addTo, mapRow, type Row, type Sparse, strongest, sumRows, unitRow } from '../math/sparse';
import type { Scale, TermIndex } from '../model';
import type { Feature, Scorer } from './search';

const TERMS_IN_PROFILE = 14;
const LINK_GAIN = 150;
const LINK_DISCOUNT = 0.7;
const BAND_BLUR = 2;
/** A habit shows only against this many imagined perfumes, spread as the catalogue is. */
const DOUBT = 4;

/** A value for each of the groups, such as brands, that perfumes are in. */
export function perGroup(groups: Int32Array, values: Float32Array): Scorer {
  const isTelling = values.some(Boolean);
  return (scores, weight) => {
    const count = isTelling ? scores.length : 0;
    for (let perfume = 0; perfume < count; perfume++) {
      scores[perfume] += weight * values[groups[perfume]];
    }
  };
}

export function forSome(values: Row): Scorer {
  return (scores, weight) =>
    values.forEach((value, perfume) => {
      if (perfume < scores.length) {
        scores[perfume] += weight * value;
      }
    });
}

/** The product of each perfume's terms with a profile, by way of the perfumes that have them. */
export function matching({ starts, columns, values }: Sparse, profile: Row): Scorer {
  return (scores, weight) => {
    for (const [term, strength] of profile) {
      const factor = weight * strength;
      for (
        let at = starts[term], end = starts[term + 1];
        at < end && columns[at] < scores.length;
        at++
      ) {
        scores[columns[at]] += factor * values[at];
      }
    }
  };
}

export function closeness(embedding: Embedding, perfumes: Row): Feature {
  return { embedding, direction: directionOf(embedding, perfumes) };
}

/** The terms that weigh most among some perfumes. */
export function termProfile({ byPerfume }: TermIndex, perfumes: Row): Row {
  return unitRow(strongest(sumRows(byPerfume, perfumes), TERMS_IN_PROFILE));
}

export function sharedTerms(index: TermIndex, perfumes: Row): Feature {
  return matching(index.byTerm, termProfile(index, perfumes));
}

/** How much likelier each part of a scale is among some perfumes than in the whole catalogue. */
export function habit({ bands, shares }: Scale, perfumes: Row): Feature {
  const chosen: Row = new Map();
  perfumes.forEach((weight, perfume) => addTo(chosen, bands[perfume], weight));
  const lifts = new Float32Array(shares.length).fill(DOUBT);
  for (const [band, weight] of chosen) {
    const nearness = shares.map((_, other) => Math.exp(-Math.abs(other - band) / BAND_BLUR));
    const usual = sum(nearness.map((near, other) => near * shares[other]));
    nearness.forEach((near, other) => (lifts[other] += (weight * near) / usual));
  }
  const total = sum(chosen.values()) + DOUBT;
  return perGroup(
    bands,
    lifts.map(lift => Math.log(lift / total)),
  );
}

/** How strongly other items are linked to the chosen ones, with diminishing returns. */
export function linkedTo(links: Sparse, chosen: Row): Row {
  const scale = LINK_GAIN / sum(chosen.values()) ** LINK_DISCOUNT;
  return mapRow(sumRows(links, chosen), strength => Math.log1p(scale * strength));
}

import { directionOf, type Embedding } from '../math/embedding';
import { sum } from '../math/numbers';
import { addTo, type Row, rowOf, type Sparse, strongest, sumRows, unitRow } from '../math/sparse';
import type { Scale, TermIndex } from '../model';
import { type Feature, table } from './search';

const TERMS_IN_PROFILE = 20;
const BAND_BLUR = 2;
const DOUBT = 4;

export function closeness(embedding: Embedding, perfumes: Row): Feature {
  return { embedding, direction: directionOf(embedding, perfumes) };
}

/** The terms that weigh most among some perfumes. */
export function termProfile({ byPerfume }: TermIndex, perfumes: Row): Row {
  const totals: Row = new Map();
  for (const [perfume, weight] of perfumes) {
    rowOf(byPerfume, perfume).forEach((value, term) => addTo(totals, term, weight * value));
  }
  return unitRow(strongest(totals, TERMS_IN_PROFILE));
}

export function sharedTerms(index: TermIndex, perfumes: Row): Feature {
  return table(sumRows(index.byTerm, termProfile(index, perfumes)));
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
  return table(
    lifts.map(lift => Math.log(lift / total)),
    bands,
  );
}

/** How strongly each item is linked to the chosen ones, with diminishing returns. */
export function linkedTo(links: Sparse, chosen: Row, gain: number): Float32Array {
  const strengths = sumRows(links, chosen);
  const scale = gain / sum(chosen.values()) ** 0.7;
  for (let item = 0; item < strengths.length; item++) {
    if (strengths[item] > 0) {
      strengths[item] = Math.log1p(scale * strengths[item]);
    }
  }
  return strengths;
}

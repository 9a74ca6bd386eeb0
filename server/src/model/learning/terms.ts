import { addTo, buildSparse, type Row, transpose, unitRow } from '../math/sparse';
import type { TermIndex } from '../model';

const RARITY_CURVE = 0.7;
const FADE_PER_RANK = 0.82;

/** A perfume's terms, each with its strength there. */
export type Terms = Map<string, number>;

export const equalTerms = (terms: string[]): Terms => new Map(terms.map(term => [term, 1]));

/** Terms that are listed strongest first. */
export const rankedTerms = (terms: string[]): Terms =>
  new Map(terms.map((term, rank) => [term, FADE_PER_RANK ** rank]));

/** Weighs each term by its rarity, so that sharing oud says more than sharing musk. */
export function indexTerms<T>(perfumes: T[], termsOf: (perfume: T) => Terms): TermIndex {
  const described = perfumes.map(termsOf);
  const uses = new Map<string, number>();
  described.forEach(own => own.forEach((_, term) => addTo(uses, term, 1)));
  const terms = [...uses.keys()];
  const columns = new Map(terms.map((term, column) => [term, column]));
  const rarities = [...uses.values()].map(
    count => Math.log1p(perfumes.length / count) ** RARITY_CURVE,
  );

  const byPerfume = buildSparse(described, terms.length, own => {
    const row: Row = new Map();
    own.forEach((strength, term) => {
      const column = columns.get(term) ?? 0;
      row.set(column, strength * rarities[column]);
    });
    return unitRow(row);
  });
  return { terms, byPerfume, byTerm: transpose(byPerfume) };
}

import type { CataloguePerfume } from '../inputs';
import { blend, type Embedding, fromDimensions, vectorOf } from '../math/embedding';
import { factoriseMatrix } from '../math/factorise';
import { range } from '../math/numbers';
import { predictByRidge, UNKNOWN } from '../math/ridge';
import type { Sparse } from '../math/sparse';
import { indexTerms, rankedTerms } from './terms';

const SIZE = 16;
const TRUST_IN_NOTES = 1.5;

/**
 * Embeds the accords, then learns what each note adds to them. A perfume's scent blends its own
 * accords with those that its notes predict, so it has one even where no accord is known.
 */
export function learnScents(perfumes: CataloguePerfume[], traits: Sparse): Embedding {
  const described = perfumes.map(({ accords, families }) =>
    accords.length > 0 ? accords : families,
  );
  const scents = factoriseMatrix(indexTerms(described, rankedTerms).byPerfume, SIZE);

  const statedAlong = (index: number) =>
    Float32Array.from(described, (terms, perfume) =>
      terms.length > 0 ? scents.values[perfume * SIZE + index] : UNKNOWN,
    );
  const predicted = fromDimensions(
    range(SIZE).map(index => predictByRidge(traits, statedAlong(index))),
  );

  for (const perfume of perfumes.keys()) {
    const scent = vectorOf(scents, perfume);
    scent.set(blend(scent, vectorOf(predicted, perfume), TRUST_IN_NOTES));
  }
  return scents;
}

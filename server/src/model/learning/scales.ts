import type { GenderLean } from '../../../../shared/enums';
import type { CataloguePerfume } from '../inputs';
import { percentiles } from '../math/numbers';
import { isUnknown, predictByRidge, UNKNOWN } from '../math/ridge';
import type { Sparse } from '../math/sparse';
import type { Scale } from '../model';
import { equalTerms, indexTerms } from './terms';

const BANDS = 25;
const FEMININITY: Record<GenderLean, number> = { masculine: 0, shared: UNKNOWN, feminine: 1 };
const TRUST_IN_GUESSED_GENDER = 0.7;

/** Sorts places between 0 and 1 into bands. */
export function scaleOf(places: Float32Array): Scale {
  const bands = Int32Array.from(places, place => Math.min(Math.max(place * BANDS, 0), BANDS - 1));
  const shares = new Array<number>(BANDS).fill(0);
  bands.forEach(band => (shares[band] += 1 / bands.length));
  return { bands, shares };
}

/** A missing year is guessed from the perfume's traits. */
export function learnEras(perfumes: CataloguePerfume[], traits: Sparse): Scale {
  const years = perfumes.flatMap(({ year }) => year ?? []);
  const places = new Map<number | null, number>(
    Array.from(percentiles(years), (place, at) => [years[at], place]),
  );
  const stated = Float32Array.from(perfumes, ({ year }) => places.get(year) ?? UNKNOWN);
  return scaleOf(
    predictByRidge(traits, stated).map((guess, at) => (isUnknown(stated[at]) ? guess : stated[at])),
  );
}

/** Many sources state no gender, so a shared perfume leans a little as those like it do. */
export function learnGenders(perfumes: CataloguePerfume[]): Scale {
  const smells = indexTerms(perfumes, ({ noteIds, accords }) =>
    equalTerms([...noteIds, ...accords]),
  ).byTerm;
  const stated = Float32Array.from(perfumes, ({ genderLean }) => FEMININITY[genderLean]);
  return scaleOf(
    percentiles(predictByRidge(smells, stated)).map((guess, at) =>
      isUnknown(stated[at]) ? 0.5 + TRUST_IN_GUESSED_GENDER * (guess - 0.5) : stated[at],
    ),
  );
}

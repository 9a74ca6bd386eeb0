import { blend, type Embedding, emptyEmbedding, vectorOf } from '../math/embedding';
import { factorise } from '../math/factorise';
import { range } from '../math/numbers';
import {
  buildSparse,
  mapRow,
  type Row,
  rowOf,
  rowSize,
  type Sparse,
  transpose,
} from '../math/sparse';
import type { Catalogue } from '../model';
import { QUORUM } from './voices';

const SIZE = 16;
const BRAND_SAY = 0.4;
const BRAND_BLEND_WEIGHT = 0.4;
const BREADTH_DISCOUNT = 0.4;
const MEMBER_COUNT_SMOOTHING = 10;

/** Embeds perfumes and brands by who chooses them. A seldom chosen perfume leans on its brand. */
export function learnAudiences(
  { brands }: Catalogue,
  perfumesTried: Sparse,
  brandsTried: Sparse,
): Embedding {
  const [byPerfume, byBrand] = [perfumesTried, brandsTried].map(transpose);
  const evenOut = (members: Row, say: number) =>
    mapRow(members, (value, member) => {
      const breadth = rowSize(perfumesTried, member);
      const isTelling = members.size >= QUORUM && breadth > 1;
      return isTelling
        ? (say * value) /
            (breadth + 1) ** BREADTH_DISCOUNT /
            Math.sqrt(members.size + MEMBER_COUNT_SMOOTHING)
        : 0;
    });
  const perfumesThenBrands = buildSparse(
    range(brands.length + byBrand.height),
    perfumesTried.height,
    row =>
      row < brands.length
        ? evenOut(rowOf(byPerfume, row), 1)
        : evenOut(rowOf(byBrand, row - brands.length), BRAND_SAY),
  );

  const factors = factorise(perfumesThenBrands, SIZE);
  const audiences = emptyEmbedding(brands.length, SIZE);
  brands.forEach((brand, perfume) => {
    const ofBrand = vectorOf(factors, brands.length + brand);
    vectorOf(audiences, perfume).set(
      blend(vectorOf(factors, perfume), ofBrand, BRAND_BLEND_WEIGHT),
    );
  });
  return audiences;
}

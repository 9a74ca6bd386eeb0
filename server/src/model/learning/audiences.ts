import { blend, type Embedding, emptyEmbedding, vectorOf } from '../math/embedding';
import { factoriseMatrix } from '../math/factorise';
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
const BRAND_ROW_WEIGHT = 0.4;
const BRAND_BLEND_WEIGHT = 0.4;
const TRIED_COUNT_EXPONENT = 0.4;
const MEMBER_COUNT_SMOOTHING = 10;

/** Embeds each perfume by the members who tried it, blended with its brand's embedding. */
export function learnAudiences(
  { brands }: Catalogue,
  perfumesTried: Sparse,
  brandsTried: Sparse,
): Embedding {
  const [byPerfume, byBrand] = [perfumesTried, brandsTried].map(transpose);
  const normaliseRow = (members: Row, rowWeight: number) =>
    mapRow(members, (value, member) => {
      const triedCount = rowSize(perfumesTried, member);
      const isInformative = members.size >= QUORUM && triedCount > 1;
      return isInformative
        ? (rowWeight * value) /
            (triedCount + 1) ** TRIED_COUNT_EXPONENT /
            Math.sqrt(members.size + MEMBER_COUNT_SMOOTHING)
        : 0;
    });
  const stackedMatrix = buildSparse(
    range(brands.length + byBrand.height),
    perfumesTried.height,
    row =>
      row < brands.length
        ? normaliseRow(rowOf(byPerfume, row), 1)
        : normaliseRow(rowOf(byBrand, row - brands.length), BRAND_ROW_WEIGHT),
  );

  const factors = factoriseMatrix(stackedMatrix, SIZE);
  const audiences = emptyEmbedding(brands.length, SIZE);
  brands.forEach((brand, perfume) => {
    const brandFactors = vectorOf(factors, brands.length + brand);
    vectorOf(audiences, perfume).set(
      blend(vectorOf(factors, perfume), brandFactors, BRAND_BLEND_WEIGHT),
    );
  });
  return audiences;
}

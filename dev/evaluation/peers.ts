import { RECOMMENDATION_COUNT } from '../../shared/limits';
import { groupBy } from '../../server/src/catalogue/group-by';
import type { CataloguePerfume } from '../../server/src/model/inputs';
import { range } from '../../server/src/model/math/numbers';
import {
  buildSparse,
  mapRow,
  mapRows,
  type Row,
  rowOf,
  rowSize,
  sumRows,
  transpose,
  unitRow,
} from '../../server/src/model/math/sparse';
import type { Catalogue } from '../../server/src/model/model';
import { positionsOf } from '../../server/src/model/opinions';
import { forSome, createPostingsScorer } from '../../server/src/model/ranking/features';
import { type Scorer, searchPerfumes } from '../../server/src/model/ranking/search';

/** A standard method: the twelve perfumes closest to some given ones, but for those left out. */
export type Peer = (givenIds: string[], leftOut: Iterable<number>) => string[];

const KNN_SHRINKAGE = 10;

/** A row with `value` at the index of each of `ids`. */
const buildRow = (catalogue: Catalogue, ids: string[], value = 1): Row =>
  new Map(positionsOf(catalogue, ids).map(perfume => [perfume, value]));

function createPeer(catalogue: Catalogue, createScorer: (seedRow: Row) => Scorer): Peer {
  return (seedIds, excluded) => {
    const scorer = createScorer(buildRow(catalogue, seedIds));
    return searchPerfumes(catalogue, [[1, scorer]], excluded, RECOMMENDATION_COUNT).map(
      perfume => catalogue.ids[perfume],
    );
  };
}

/** Sums the cosines of tf-idf vectors of notes and accords. */
export function createTfIdfPeer(catalogue: Catalogue, perfumes: CataloguePerfume[]): Peer {
  const postings = perfumes.flatMap(({ id, noteIds, accords }) =>
    [...noteIds, ...accords.map(accord => `accord ${accord}`)].map(term => ({ id, term })),
  );
  const postingLists = [...groupBy(postings, ({ term }) => term).values()].map(list =>
    list.map(({ id }) => id),
  );
  const idfWeights = buildSparse(postingLists, catalogue.ids.length, ids =>
    buildRow(catalogue, ids, Math.log(perfumes.length / ids.length)),
  );
  const byPerfume = mapRows(transpose(idfWeights), unitRow);
  const byTerm = transpose(byPerfume);
  return createPeer(catalogue, seedRow =>
    createPostingsScorer(byTerm, sumRows(byPerfume, seedRow)),
  );
}

/**
 * Sums the cosines of co-occurrence over all ratings. Without `KNN_SHRINKAGE`, two perfumes whose
 * only rating is by the same member would have a cosine of 1.
 */
export function createItemKnnPeer(catalogue: Catalogue, ratedIdsByMember: string[][]): Peer {
  const perfumeCount = catalogue.ids.length;
  const byMember = buildSparse(ratedIdsByMember, perfumeCount, ids => buildRow(catalogue, ids));
  const byPerfume = transpose(byMember);
  const norms = range(perfumeCount).map(perfume => Math.sqrt(rowSize(byPerfume, perfume)));
  const similarities = buildSparse(range(perfumeCount), perfumeCount, perfume =>
    mapRow(
      sumRows(byMember, rowOf(byPerfume, perfume)),
      (sharedCount, other) => sharedCount / (norms[perfume] * norms[other] + KNN_SHRINKAGE),
    ),
  );
  return createPeer(catalogue, seedRow => forSome(sumRows(similarities, seedRow)));
}

/** All perfumes of the same brands as these. */
export function brandMates({ brands }: Catalogue, perfumes: Iterable<number>): number[] {
  const known = new Set(Array.from(perfumes, perfume => brands[perfume]));
  return [...brands.keys()].filter(perfume => known.has(brands[perfume]));
}

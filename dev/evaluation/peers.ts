import { RECOMMENDATION_COUNT } from '../../shared/limits';
import { groupBy } from '../../server/src/catalogue/group-by';
import type { CataloguePerfume } from '../../server/src/model/inputs';
import {
  buildSparse,
  mapRows,
  type Sparse,
  sumRows,
  transpose,
  unitRow,
} from '../../server/src/model/math/sparse';
import type { Catalogue } from '../../server/src/model/model';
import { positionsOf } from '../../server/src/model/opinions';
import { matching } from '../../server/src/model/ranking/features';
import { search } from '../../server/src/model/ranking/search';

/** A standard method: the twelve perfumes closest to some given ones, but for those left out. */
export type Peer = (givenIds: string[], leftOut: Iterable<number>) => string[];

function bySumOfCosines(catalogue: Catalogue, vectors: Sparse): Peer {
  const units = mapRows(vectors, unitRow);
  const turned = transpose(units);
  return (givenIds, leftOut) => {
    const profile = sumRows(
      units,
      new Map(positionsOf(catalogue, givenIds).map(perfume => [perfume, 1])),
    );
    const best = search(catalogue, [[1, matching(turned, profile)]], leftOut, RECOMMENDATION_COUNT);
    return best.map(perfume => catalogue.ids[perfume]);
  };
}

export function tfIdf(catalogue: Catalogue, perfumes: CataloguePerfume[]): Peer {
  const uses = perfumes.flatMap(({ id, noteIds, accords }) =>
    [...noteIds, ...accords.map(accord => `accord ${accord}`)].map(term => ({ id, term })),
  );
  const holders = [...groupBy(uses, ({ term }) => term).values()].map(group =>
    group.map(({ id }) => id),
  );
  return bySumOfCosines(
    catalogue,
    byPerfume(catalogue, holders, ids => Math.log(perfumes.length / ids.length)),
  );
}

export function itemKnn(catalogue: Catalogue, likesOfMembers: string[][]): Peer {
  return bySumOfCosines(
    catalogue,
    byPerfume(catalogue, likesOfMembers, () => 1),
  );
}

/** A row for each perfume, with a column for each of the groups that it is in. */
function byPerfume(
  catalogue: Catalogue,
  groups: string[][],
  weightOf: (ids: string[]) => number,
): Sparse {
  return transpose(
    buildSparse(
      groups,
      catalogue.ids.length,
      ids => new Map(positionsOf(catalogue, ids).map(perfume => [perfume, weightOf(ids)])),
    ),
  );
}

/** All perfumes of the same brands as these. */
export function brandMates({ brands }: Catalogue, perfumes: Iterable<number>): number[] {
  const known = new Set(Array.from(perfumes, perfume => brands[perfume]));
  return [...brands.keys()].filter(perfume => known.has(brands[perfume]));
}

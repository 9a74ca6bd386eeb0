import { hash } from 'node:crypto';
import { type ScentCode, scentCodeOf } from '../../../../shared/taste';
import type { Member } from '../inputs';
import { buildSparse, rowOf, rowSize, type Sparse, strongest } from '../math/sparse';
import type { Catalogue } from '../model';
import { opinionsOf } from '../opinions';

const MOST_OPINIONS = 300;

/** Nothing is learned from fewer members than this, so nobody moves others' lists alone. */
export const QUORUM = 2;

/** The members as training sees them: for each a code, and a row of opinions. */
export interface Voices {
  codes: (ScentCode | null)[];
  opinions: Sparse;
}

/** In a shuffled order that follows from the opinions alone. */
export function voicesOf(catalogue: Catalogue, members: Iterable<Member>): Voices {
  const labels: { row: number; code: ScentCode | null; digest: string }[] = [];
  const asGiven = buildSparse(members, catalogue.ids.length, ({ axisScores, history }) => {
    const code = axisScores && scentCodeOf(axisScores);
    const opinions = strongest(opinionsOf(catalogue, history), MOST_OPINIONS);
    labels.push({
      row: labels.length,
      code,
      digest: hash('sha256', JSON.stringify([code, ...opinions])),
    });
    return opinions;
  });
  const shuffled = labels
    .filter(({ row }) => rowSize(asGiven, row) > 0)
    .sort((one, other) => (one.digest < other.digest ? -1 : 1));
  return {
    codes: shuffled.map(({ code }) => code),
    opinions: buildSparse(shuffled, asGiven.width, ({ row }) => rowOf(asGiven, row)),
  };
}

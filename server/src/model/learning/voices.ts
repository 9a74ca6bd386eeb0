import { createHash } from 'node:crypto';
import { type ScentCode, scentCodeOf } from '../../../../shared/taste';
import type { Member } from '../inputs';
import { type Row, strongest } from '../math/sparse';
import type { Catalogue } from '../model';
import { opinionsOf } from '../opinions';

const MOST_OPINIONS = 300;

/** Nothing is learned from fewer members than this, so nobody moves others' lists alone. */
export const QUORUM = 2;

/** A member as training sees them. */
export interface Voice {
  code: ScentCode | null;
  opinions: Row;
}

/** In a shuffled order that follows from the opinions alone. */
export function voicesOf(catalogue: Catalogue, members: Iterable<Member>): Voice[] {
  return Array.from(members, ({ axisScores, history }) => {
    const code = axisScores && scentCodeOf(axisScores);
    const opinions = strongest(opinionsOf(catalogue, history), MOST_OPINIONS);
    const digest = createHash('sha256')
      .update(JSON.stringify([code, ...opinions]))
      .digest('base64');
    return { code, opinions, digest };
  })
    .filter(({ opinions }) => opinions.size > 0)
    .sort((one, other) => (one.digest < other.digest ? -1 : 1));
}

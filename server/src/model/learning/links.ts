import { addLeader, range, sum } from '../math/numbers';
import { buildSparse, type Row, rowOf, rowSize, type Sparse, transpose } from '../math/sparse';
import { QUORUM } from './voices';

/** Bounds the model's size: the more items there are to link, the fewer links each keeps. */
const LINK_COUNT = { total: 1_000_000, minPerItem: 15, maxPerItem: 200 };
/** A link is divided by the member's item count and by both items' totals, raised to these. */
const DISCOUNT_EXPONENTS = { member: 0.7, from: 0.4, to: 0.3 };

/** Which items the same members choose, from a row of choices for each member. */
export function learnLinks(byMember: Sparse, leastBackers = 1): Sparse {
  const { width, starts, columns, values } = byMember;
  const byItem = transpose(byMember);
  const totals = range(width).map(item =>
    rowSize(byItem, item) >= QUORUM ? sum(rowOf(byItem, item).values()) : 0,
  );
  const discounts = totals.map(total => total && total ** -DISCOUNT_EXPONENTS.to);
  const votes = values.map((value, at) => value * discounts[columns[at]]);
  const affordable = Math.floor(LINK_COUNT.total / totals.filter(Boolean).length);
  const linksPerItem = Math.min(Math.max(affordable, LINK_COUNT.minPerItem), LINK_COUNT.maxPerItem);

  // Shared by all items, and left clean by each: this is the hottest loop of training.
  const strengths = new Float32Array(width);
  const backers = new Int32Array(width);
  const met = new Int32Array(width);

  function tally(item: number): Int32Array {
    let metCount = 0;
    for (const [member, value] of rowOf(byItem, item)) {
      const say = value / (rowSize(byMember, member) + 1) ** DISCOUNT_EXPONENTS.member;
      for (let at = starts[member], end = starts[member + 1]; at < end; at++) {
        const other = columns[at];
        strengths[other] += say * votes[at];
        if (backers[other]++ === 0) {
          met[metCount++] = other;
        }
      }
    }
    return met.subarray(0, metCount);
  }

  function linksOf(item: number): Row {
    const others = tally(item);
    const best: number[] = [];
    let floor = 0;
    for (const other of others) {
      if (strengths[other] > floor && other !== item && backers[other] >= leastBackers) {
        floor = Math.max(addLeader(best, strengths, other, linksPerItem), 0);
      }
    }
    const share = totals[item] ** -DISCOUNT_EXPONENTS.from;
    const links = new Map(best.map(other => [other, share * strengths[other]]));
    for (const other of others) {
      strengths[other] = backers[other] = 0;
    }
    return links;
  }

  return buildSparse(range(width), width, item => (totals[item] > 0 ? linksOf(item) : new Map()));
}

import { addLeader, range, sum } from '../math/numbers';
import { buildSparse, type Row, rowOf, rowSize, type Sparse, transpose } from '../math/sparse';
import { QUORUM } from './voices';

/** Bounds the model's size: `total` is divided among the items, within the per-item limits. */
const LINK_COUNT = { total: 1_000_000, minPerItem: 15, maxPerItem: 200 };
/** A link is divided by the member's item count and by both items' totals, raised to these. */
const DISCOUNT_EXPONENTS = { member: 0.7, from: 0.4, to: 0.3 };

/** Each item's strongest co-occurrences in `byMember`, with at least `minSupport` members each. */
export function learnLinks(byMember: Sparse, minSupport = 1): Sparse {
  const { width, starts, columns, values } = byMember;
  const byItem = transpose(byMember);
  const totals = range(width).map(item =>
    rowSize(byItem, item) >= QUORUM ? sum(rowOf(byItem, item).values()) : 0,
  );
  const discounts = totals.map(total => total && total ** -DISCOUNT_EXPONENTS.to);
  const discountedValues = values.map((value, entry) => value * discounts[columns[entry]]);
  const budgetPerItem = Math.floor(LINK_COUNT.total / totals.filter(Boolean).length);
  const linksPerItem = Math.min(
    Math.max(budgetPerItem, LINK_COUNT.minPerItem),
    LINK_COUNT.maxPerItem,
  );

  // `computeLinks` reuses and resets these buffers, since it is the hot loop of training.
  const strengths = new Float32Array(width);
  const supportCounts = new Int32Array(width);
  const neighbourBuffer = new Int32Array(width);

  function accumulateNeighbours(item: number): Int32Array {
    let neighbourCount = 0;
    for (const [member, value] of rowOf(byItem, item)) {
      const memberWeight = value / (rowSize(byMember, member) + 1) ** DISCOUNT_EXPONENTS.member;
      for (let entry = starts[member], end = starts[member + 1]; entry < end; entry++) {
        const other = columns[entry];
        strengths[other] += memberWeight * discountedValues[entry];
        if (supportCounts[other]++ === 0) {
          neighbourBuffer[neighbourCount++] = other;
        }
      }
    }
    return neighbourBuffer.subarray(0, neighbourCount);
  }

  function computeLinks(item: number): Row {
    const neighbours = accumulateNeighbours(item);
    const topNeighbours: number[] = [];
    let threshold = 0;
    for (const other of neighbours) {
      if (strengths[other] > threshold && other !== item && supportCounts[other] >= minSupport) {
        threshold = Math.max(addLeader(topNeighbours, strengths, other, linksPerItem), 0);
      }
    }
    const itemDiscount = totals[item] ** -DISCOUNT_EXPONENTS.from;
    const links = new Map(topNeighbours.map(other => [other, itemDiscount * strengths[other]]));
    for (const other of neighbours) {
      strengths[other] = supportCounts[other] = 0;
    }
    return links;
  }

  return buildSparse(range(width), width, item =>
    totals[item] > 0 ? computeLinks(item) : new Map(),
  );
}

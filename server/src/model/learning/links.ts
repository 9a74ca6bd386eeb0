import { sum } from '../math/numbers';
import { buildSparse, type Row, rowOf, type Sparse, strongest, transpose } from '../math/sparse';
import { QUORUM } from './voices';

const LINKS_PER_ITEM = 50;

/**
 * Which items the same members choose, from a row of choices for each member. A link counts for
 * less when it comes from a member who chooses much, or joins items that everyone chooses.
 */
export function learnLinks(byMember: Sparse): Sparse {
  const { width, starts, columns, values } = byMember;
  const byItem = transpose(byMember);
  const totals = Array.from({ length: width }, (_, item) => sum(rowOf(byItem, item).values()));
  const discounts = totals.map(total => total ** -0.3);
  const strengths = new Float64Array(width);
  const backers = new Int32Array(width);

  return buildSparse(width, width, item => {
    const met: number[] = [];
    for (const [member, value] of rowOf(byItem, item)) {
      const say = value / (starts[member + 1] - starts[member] + 1) ** 0.7;
      for (let at = starts[member]; at < starts[member + 1]; at++) {
        strengths[columns[at]] += say * values[at];
        if (backers[columns[at]]++ === 0) {
          met.push(columns[at]);
        }
      }
    }
    const links: Row = new Map();
    const share = totals[item] ** -0.7;
    for (const other of met) {
      if (other !== item && backers[other] >= QUORUM) {
        links.set(other, strengths[other] * share * discounts[other]);
      }
      strengths[other] = backers[other] = 0;
    }
    return strongest(links, LINKS_PER_ITEM);
  });
}

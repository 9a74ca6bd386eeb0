import type { Catalogue } from '../model';

const MOST_OF_A_BRAND = 3;

/** Whether a perfume may join a set. */
export type Rule = (perfume: number, set: number[]) => boolean;

export function atMost(most: number, isCounted: (perfume: number) => boolean): Rule {
  return (perfume, set) => !isCounted(perfume) || set.filter(isCounted).length < most;
}

function atMostOfEach(most: number, groups: Int32Array): Rule {
  return (perfume, set) => set.filter(other => groups[other] === groups[perfume]).length < most;
}

/** No other concentration of what one has, one perfume of a line and three of a brand. */
export function varietyRules(
  { products, lines, brands }: Catalogue,
  had: Iterable<number>,
): Rule[] {
  const productsHad = new Set(Array.from(had, perfume => products[perfume]));
  return [
    perfume => !productsHad.has(products[perfume]),
    atMostOfEach(1, lines),
    atMostOfEach(MOST_OF_A_BRAND, brands),
  ];
}

/**
 * Fills a set from the candidates in their order. A rule gives way only when no candidate keeps
 * it along with the rules before it.
 */
export function fillSet(
  kept: number[],
  candidates: number[],
  rules: Rule[],
  size: number,
): number[] {
  const set = [...kept];
  let left = candidates.filter(perfume => !set.includes(perfume));
  while (set.length < size && left.length > 0) {
    const [next] = rules.reduce((allowed, rule) => {
      const keeping = allowed.filter(perfume => rule(perfume, set));
      return keeping.length > 0 ? keeping : allowed;
    }, left);
    set.push(next);
    left = left.filter(perfume => perfume !== next);
  }
  return set;
}

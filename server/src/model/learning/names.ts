import { foldWords } from '../../catalogue/fold';
import { CONCENTRATION_IN_NAME } from '../../catalogue/product-form';
import type { CataloguePerfume } from '../inputs';
import { numbered } from '../math/numbers';

const FILLERS = new Set(
  `a al and by d de des di du eau el for il in l la le les of pour the un une
  parfum perfume cologne toilette
  donna elle femme her him homme lui man men uomo woman women`.split(/\s+/),
);

/** The words that tell a perfume from the others of its brand. */
export function nameWordsOf({ brand, name }: CataloguePerfume): string[] {
  const brandWords = foldWords(brand);
  return foldWords(name).filter(word => !FILLERS.has(word) && !brandWords.includes(word));
}

export function learnProducts(perfumes: CataloguePerfume[]): Int32Array {
  return numbered(
    perfumes.map(({ brand, name }) =>
      [brand, ...foldWords(name.replace(CONCENTRATION_IN_NAME, ''))].join('\n'),
    ),
  );
}

/**
 * A line is a brand's perfumes whose names start alike. Where the brand has a "Poison", its
 * "Hypnotic Poison" brings all that start with "Hypnotic" into that line.
 */
export function learnLines(perfumes: CataloguePerfume[]): Int32Array {
  const names = perfumes.map(perfume =>
    nameWordsOf(perfume).map(word => `${perfume.brand}\n${word}`),
  );
  const pillars = new Set(names.filter(words => words.length === 1).flat());
  const pillarOf = new Map(
    names
      .filter(words => words.length === 2 && !pillars.has(words[0]) && pillars.has(words[1]))
      .map(([first, pillar]) => [first, pillar]),
  );
  return numbered(
    names.map(([first], perfume) => pillarOf.get(first) ?? first ?? perfumes[perfume].brand),
  );
}

import type { Facts } from '../facts';
import { fold, foldWords } from '../fold';
import { CONCENTRATION_IN_NAME, isSideProduct, productFormOf } from '../product-form';
import { remembering } from '../remembering';

/** Houses that the public files call by different names, folded. */
const BRAND_ALIASES = new Map([
  ['afnanperfumes', 'afnan'],
  ['annickgoutal', 'goutal'],
  ['bulgari', 'bvlgari'],
  ['bykilian', 'kilian'],
  ['christiandior', 'dior'],
  ['donnakaran', 'dkny'],
  ['editionsdeparfumsfredericmalle', 'fredericmalle'],
  ['initioparfumsprives', 'initio'],
  ['jomalonelondon', 'jomalone'],
  ['lattafaperfumes', 'lattafa'],
  ['maisonmartinmargiela', 'maisonmargiela'],
  ['pacorabanne', 'rabanne'],
  ['rojadove', 'rojaparfums'],
  ['thierrymugler', 'mugler'],
]);

/** A slug drops "&", so "and" is dropped too. A name of symbols alone is its own key. */
function keyOf(text: string): string {
  const words = foldWords(text).filter(word => word !== 'and');
  return words.join('') || text;
}

export const brandKey = remembering((brand: string) => {
  const key = keyOf(brand);
  return BRAND_ALIASES.get(key) ?? key;
});

/** Brand and name, without the brand, year or concentration that some sources put into a name. */
export function nameKey({ brand, name, year }: Facts): string {
  const house = brandKey(brand);
  const bare = keyOf(
    name
      .replace(/ \(?(\d{4})\)?$/, (ending, digits) => (Number(digits) === year ? '' : ending))
      .replace(CONCENTRATION_IN_NAME, ''),
  );
  return `${house} ${bare.startsWith(house) ? bare.slice(house.length) : bare}`;
}

function formKey({ form }: Facts): string | undefined {
  const { concentration, productType } = productFormOf(form);
  return concentration === 'other' ? fold(productType ?? '') || undefined : concentration;
}

/** What makes a row the same row in the next import. Two files may both count their ids from 1. */
export function rowKey({ identity, facts }: { identity: string | null; facts: Facts }): string {
  if (identity === null) {
    return `name ${nameKey(facts)} ${facts.year} ${formKey(facts)}`;
  }
  return /^https?:/.test(identity) ? identity : `id ${brandKey(facts.brand)} ${identity}`;
}

export const CONFLICT = -1;

/** For two perfumes of one name: a conflict, or how far their years and concentrations agree. */
export function closeness(one: Facts, other: Facts): number {
  const pairs = [
    [one.year, other.year],
    [formKey(one), formKey(other)],
  ];
  const stated = pairs.filter(pair => !pair.includes(undefined));
  if (
    stated.some(([left, right]) => left !== right) ||
    isSideProduct(one.form ?? null) !== isSideProduct(other.form ?? null)
  ) {
    return CONFLICT;
  }
  return pairs.every(([left, right]) => left === right) ? Infinity : stated.length;
}

import type { Facts } from '../facts';
import { fold, foldWords } from '../fold';
import { CONCENTRATION_IN_NAME, isSideProduct, productFormOf, withEdition } from '../product-form';
import { remembering } from '../remembering';

/** Maps a folded brand name to its canonical key, where the public files differ. */
const BRAND_ALIASES = new Map([
  ['afnanperfumes', 'afnan'],
  ['annickgoutal', 'goutal'],
  ['aquolina', 'pinksugar'],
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

function formKey(form: string | undefined): string | undefined {
  const { concentration, productType } = productFormOf(form);
  return concentration === 'other' ? fold(productType ?? '') || undefined : concentration;
}

/** Brand and name, without the brand, year or concentration that some sources repeat in a name. */
export function nameKey({ brand, name, year, form }: Facts): string {
  const words = withEdition(name, form)
    .replace(/ \(?(\d{4})\)?$/, (ending, stated) => (Number(stated) === year ? '' : ending))
    .replace(CONCENTRATION_IN_NAME, (ending, stated) =>
      formKey(stated) === formKey(form) ? '' : ending,
    )
    .split(' ');
  const house = brandKey(brand);
  const whole = keyOf(words.join(' '));
  const beginsWithHouse =
    whole.startsWith(house) &&
    words.some((_, last) => keyOf(words.slice(0, last + 1).join(' ')) === house);
  return `${house} ${beginsWithHouse ? whole.slice(house.length) : whole}`;
}

/** What makes a row the same row in the next import. Two files may both count their ids from 1. */
export function rowKey({ identity, facts }: { identity: string | null; facts: Facts }): string {
  if (identity === null) {
    return `name ${nameKey(facts)} ${facts.year} ${formKey(facts.form)}`;
  }
  const id = identity.replace(/^(\d+)\.0$/, '$1');
  return /^https?:/.test(id) ? id : `id ${brandKey(facts.brand)} ${id}`;
}

export const CONFLICT = -1;

/** For two perfumes of one name: a conflict, or how far their years and concentrations agree. */
export function closeness(one: Facts, other: Facts): number {
  const pairs = [
    [one.year, other.year],
    [formKey(one.form), formKey(other.form)],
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

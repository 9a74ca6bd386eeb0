import type { Layout } from './layout';

const ACCORD_HEADERS = [1, 2, 3, 4, 5].map(rank => `mainaccord${rank}`);

const SMALL_WORD = /^(and|au|by|de|del|des|di|du|en|est|et|for|in|of|ou|pour|sur|the|[dl]'.*)$/;
const INITIALS = /^(ck|ch|dkny|nyc?|vip|ysl|ed[ptc]|ii|iii|iv|vi|vii|viii|ix)$/;

/** The best that can be made of a slug: "terre-d-hermes" becomes "Terre d'Hermes". */
function fromSlug(slug: string): string {
  if (/[\sA-Z]/.test(slug)) {
    return slug;
  }
  const words = slug
    .replace(/\b([dlj])-(?=[aeiouh])/g, "$1'")
    .replace(/(?<=[a-z]{2})-s\b/g, "'s")
    .split(/-+/);
  const capitalise = (word: string, index: number) => {
    if (INITIALS.test(word)) {
      return word.toUpperCase();
    }
    const elided = word.replace(/(?<=^[dl]')./, letter => letter.toUpperCase());
    return index > 0 && SMALL_WORD.test(word)
      ? elided
      : elided.replace(/^./, letter => letter.toUpperCase());
  };
  return words.map(capitalise).join(' ').trim();
}

export const FRAGRANTICA_LAYOUT: Layout = {
  source: 'fragrantica',
  requiredHeaders: ['Perfume', 'Brand'],
  otherHeaders: [
    ...['url', 'Country', 'Gender', 'Rating Count', 'Year', 'Top', 'Middle', 'Base'],
    ...ACCORD_HEADERS,
  ],
  translate: cell => ({
    id: cell('url'),
    brand: fromSlug(cell('Brand')),
    name: fromSlug(cell('Perfume')),
    year: cell('Year'),
    top_notes: cell('Top'),
    heart_notes: cell('Middle'),
    base_notes: cell('Base'),
    accords: ACCORD_HEADERS.map(cell).join(','),
    gender: cell('Gender'),
    country: cell('Country'),
    popularity: cell('Rating Count'),
  }),
};

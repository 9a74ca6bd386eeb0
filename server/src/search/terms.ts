import type { GenderLean, Mood } from '../../../shared/enums';
import type { PerfumeFilter } from '../../../shared/payloads/search';
import type { Condition } from './term-index';
import { prefixesOf, typedWords } from './words';

export interface SearchablePerfume {
  id: string;
  name: string;
  brandId: string;
  brand: string;
  noteIds: string[];
  moods: Mood[];
  genderLean: GenderLean;
  discontinued: boolean;
}

// No typed word holds a colon, so text never matches these.
const facet = (name: string) => (value: string) => `${name}:${value.toLowerCase()}`;
const idTerm = facet('id');
const brandTerm = facet('brand');
const noteTerm = facet('note');
const moodTerm = facet('mood');
const leanTerm = facet('lean');
const STILL_MADE = facet('discontinued')('no');

export const termsOfPerfume = (perfume: SearchablePerfume): string[] => [
  ...prefixesOf(`${perfume.brand} ${perfume.name}`),
  brandTerm(perfume.brandId),
  ...perfume.noteIds.map(noteTerm),
  ...perfume.moods.map(moodTerm),
  leanTerm(perfume.genderLean),
  ...(perfume.discontinued ? [] : [STILL_MADE]),
];

/** For a brand or a note. */
export const termsOfChoice = (id: string, names: string[]): string[] => [
  idTerm(id),
  ...names.flatMap(prefixesOf),
];

export const conditionsOfIds = (ids: string[]): Condition[] => [ids.map(idTerm)];

/** No text finds everything, and a text without a word, such as "%", finds nothing. */
export function conditionsOfText(text = ''): Condition[] {
  const words = typedWords(text);
  return text && words.length === 0 ? [[]] : words.map(word => [word]);
}

export function conditionsOfFilter(filter: PerfumeFilter): Condition[] {
  const { q, brandIds = [], notes = [], moods = [], genderLean, discontinued } = filter;
  const chips = [
    brandIds.map(brandTerm),
    ...notes.map(note => [noteTerm(note)]),
    moods.map(moodTerm),
    genderLean ? [leanTerm(genderLean)] : [],
    discontinued ? [] : [STILL_MADE],
  ];
  return [...conditionsOfText(q), ...chips.filter(terms => terms.length > 0)];
}

import type { PerfumeFilter } from '../../../shared/payloads/search';
import type { Perfume } from '../../../shared/responses/perfumes';
import type { Criteria, Entry } from './search-index';
import { typedWords, wordsOfName } from './words';

export interface SearchablePerfume extends Pick<
  Perfume,
  'id' | 'name' | 'brandId' | 'moods' | 'genderLean' | 'discontinued'
> {
  brand: string;
  noteIds: string[];
}

const tagOf = (kind: string) => (value: string) => `${kind}:${value.toLowerCase()}`;
const idTag = tagOf('id');
const brandTag = tagOf('brand');
const noteTag = tagOf('note');
const moodTag = tagOf('mood');
const leanTag = tagOf('lean');
const STILL_MADE = tagOf('discontinued')('no');

export const perfumeEntry = (perfume: SearchablePerfume): Entry => ({
  words: wordsOfName(`${perfume.brand} ${perfume.name}`),
  tags: [
    brandTag(perfume.brandId),
    ...perfume.noteIds.map(noteTag),
    ...perfume.moods.map(moodTag),
    leanTag(perfume.genderLean),
    ...(perfume.discontinued ? [] : [STILL_MADE]),
  ],
});

/** For a brand or a note. */
export const lookupEntry = (id: string, names: string[]): Entry => ({
  words: names.flatMap(wordsOfName),
  tags: [idTag(id)],
});

export const byIds = (ids: string[]): Criteria => ({ prefixes: [], tagGroups: [ids.map(idTag)] });

/** No text finds everything, and a text without a word, such as "%", finds nothing. */
export function byText(text = ''): Criteria {
  const prefixes = typedWords(text);
  return { prefixes, tagGroups: text && prefixes.length === 0 ? [[]] : [] };
}

export function byFilter(filter: PerfumeFilter): Criteria {
  const { q, brandIds = [], notes = [], moods = [], genderLean, discontinued } = filter;
  const { prefixes, tagGroups } = byText(q);
  const chips = [
    brandIds.map(brandTag),
    ...notes.map(note => [noteTag(note)]),
    moods.map(moodTag),
    genderLean ? [leanTag(genderLean)] : [],
    discontinued ? [] : [STILL_MADE],
  ];
  return { prefixes, tagGroups: [...tagGroups, ...chips.filter(tags => tags.length > 0)] };
}

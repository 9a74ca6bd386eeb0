import type { TFunction } from 'i18next';
import type { LookupFacet } from '../../hooks/useSearch';
import { GENDER_LEANS, MOODS } from '../../shared/enums';
import type { PerfumeFilter } from '../../shared/payloads/search';

/** The parts of the filter that are chosen from a list. */
export const FACETS = ['brandIds', 'notes', 'moods', 'genderLean'] as const;
export type Facet = (typeof FACETS)[number];

export const isLookup = (facet: Facet) => facet === 'brandIds' || facet === 'notes';

export function fixedOptions(facet: Exclude<Facet, LookupFacet>, t: TFunction) {
  return facet === 'moods'
    ? MOODS.map(id => ({ id, name: t(`common.moods.${id}`) }))
    : GENDER_LEANS.map(id => ({ id, name: t(`common.genders.${id}`) }));
}

export const chosenIn = (filter: PerfumeFilter, facet: Facet): string[] =>
  [filter[facet] ?? []].flat();

/** Chooses a value, or drops it if it was chosen. A gender lean replaces the one before. */
export function toggled(filter: PerfumeFilter, facet: Facet, id: string): PerfumeFilter {
  const before = chosenIn(filter, facet);
  const after = before.includes(id) ? before.filter(other => other !== id) : [...before, id];
  return { ...filter, [facet]: facet === 'genderLean' ? after.at(-1) : after };
}

import { CACHE_KEYS } from '../services/cacheKeys';
import { PATHS } from '../services/paths';
import type { LookupQuery, PerfumeFilter } from '../shared/payloads/search';
import type { Brand, Note, Perfume } from '../shared/responses/perfumes';
import { usePagedQuery } from './usePagedQuery';

const LOOKUPS = { brandIds: 'brands', notes: 'notes' } as const;

/** A part of the filter whose values come from the catalogue. */
export type LookupFacet = keyof typeof LOOKUPS;

export function useSearch(filter: PerfumeFilter) {
  // An emptied part equals one that was never set, so both find the same saved results offline.
  const query = Object.fromEntries(Object.entries(filter).filter(([, part]) => String(part || '')));
  return usePagedQuery<Perfume>({
    queryKey: CACHE_KEYS.search.by(query),
    path: PATHS.perfumes.search,
    query,
  });
}

export function useLookup(facet: LookupFacet, query: LookupQuery) {
  const kind = LOOKUPS[facet];
  return usePagedQuery<Brand | Note>({
    queryKey: CACHE_KEYS[kind](query),
    path: PATHS[kind],
    query,
  });
}

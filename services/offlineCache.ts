import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { DAY } from '../shared/durations';
import { PURGE_DELAY_DAYS } from '../shared/limits';
import type { CACHE_KEYS } from './cacheKeys';
import type { PersonalStorage } from './storage';

type QueryKind = keyof typeof CACHE_KEYS;
type SavedQuery = PersistedClient['clientState']['queries'][number];

/** The cache holds other members' nicknames, so nothing in it outlasts their purge. */
export const CACHE_LIFETIME = PURGE_DELAY_DAYS * DAY;

// Android reads back at most 2 MB under one key, and a character takes up to three bytes.
const MAX_CHARACTERS = 600_000;
const MAX_PAGES = 3;

const PRIORITY_KINDS: QueryKind[] = ['account', 'banners', 'trending', 'recommendations'];
const PERSISTED_KINDS: QueryKind[] = [
  ...PRIORITY_KINDS,
  'search',
  'brands',
  'notes',
  'perfume',
  'similarPerfumes',
  'reviews',
  'comments',
  'profile',
  'collection',
];

const isOneOf = (kinds: unknown[], { queryKey }: Pick<SavedQuery, 'queryKey'>) =>
  kinds.includes(queryKey[0]);

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

/** Keeps the last good answer, even if a later fetch failed, and has it fetched again on use. */
function lastAnswerOf(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged(data)
        ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

const byWorth = (one: SavedQuery, other: SavedQuery) =>
  Number(isOneOf(PRIORITY_KINDS, other)) - Number(isOneOf(PRIORITY_KINDS, one)) ||
  other.state.dataUpdatedAt - one.state.dataUpdatedAt;

function bounded(client: PersistedClient): PersistedClient {
  let room = MAX_CHARACTERS;
  const queries = client.clientState.queries
    .filter(query => Date.now() - query.state.dataUpdatedAt < CACHE_LIFETIME)
    .sort(byWorth)
    .map(lastAnswerOf)
    .filter(query => room > 0 && (room -= JSON.stringify(query).length) > 0);
  return { ...client, clientState: { queries, mutations: [] } };
}

/** `getOwnerId` is the cache buster: a cache persisted under another id is discarded. */
export function createPersistOptions(
  storage: PersonalStorage,
  getOwnerId: () => string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'offlineCache',
      serialize: client => JSON.stringify({ ...bounded(client), buster: getOwnerId() }),
      deserialize: saved => bounded(JSON.parse(saved)),
    }),
    buster: getOwnerId(),
    maxAge: CACHE_LIFETIME,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && isOneOf(PERSISTED_KINDS, query),
    },
  };
}

import { onlineManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { DAY } from '../shared/durations';
import { ApiError } from './apiError';
import { CACHE_KEYS } from './cacheKeys';
import { createPersistOptions } from './offlineCache';
import { createQueryClient } from './queryClient';
import { PersonalStorage } from './storage';

const storage = new PersonalStorage();

const save = queryClient =>
  persistQueryClientSave({ queryClient, ...createPersistOptions(storage, () => 'amber') });

async function restore(owner = 'amber') {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(storage, () => owner) });
  return key => queryClient.getQueryData(key);
}

afterEach(() => jest.restoreAllMocks());

test('a full cache stays under 2 MB, and keeps the home rails and the latest perfumes', async () => {
  const client = createQueryClient();
  client.setQueryData(CACHE_KEYS.trending, 'rail', { updatedAt: Date.now() - DAY });
  for (let age = 0; age < 2000; age++) {
    client.setQueryData(CACHE_KEYS.perfume.detail(age), '香'.repeat(2000), {
      updatedAt: Date.now() - age * 1000,
    });
  }

  await save(client);
  const restored = await restore();

  expect(Buffer.byteLength(await storage.getItem('offlineCache'))).toBeLessThan(2_000_000);
  expect(restored(CACHE_KEYS.trending)).toBe('rail');
  expect(restored(CACHE_KEYS.perfume.detail(0))).toHaveLength(2000);
  expect(restored(CACHE_KEYS.perfume.detail(1999))).toBeUndefined();
});

test('an answer expires 14 days after it came, however lately the cache was saved', async () => {
  const client = createQueryClient();
  client.setQueryData(CACHE_KEYS.reviews.ofPerfume('a'), 'old', {
    updatedAt: Date.now() - 13 * DAY,
  });
  client.setQueryData(CACHE_KEYS.reviews.ofPerfume('b'), 'new');
  await save(client);

  const tomorrow = Date.now() + DAY;
  jest.spyOn(Date, 'now').mockReturnValue(tomorrow);
  const restored = await restore();

  expect(restored(CACHE_KEYS.reviews.ofPerfume('a'))).toBeUndefined();
  expect(restored(CACHE_KEYS.reviews.ofPerfume('b'))).toBe('new');
});

test('the last good answer is kept after a failed fetch, and the moderators’ queue never is', async () => {
  const client = createQueryClient();
  client.setQueryData(CACHE_KEYS.banners, 'good');
  client.setQueryData(CACHE_KEYS.adminReports.in('open'), 'reports');
  await client.prefetchQuery({
    queryKey: CACHE_KEYS.banners,
    queryFn: () => Promise.reject(new Error('Down')),
    staleTime: 0,
  });

  await save(client);
  const restored = await restore();

  expect(restored(CACHE_KEYS.banners)).toBe('good');
  expect(restored(CACHE_KEYS.adminReports.in('open'))).toBeUndefined();
});

test('a query that failed with not_found is not persisted', async () => {
  const client = createQueryClient();
  const queryKey = CACHE_KEYS.profile.detail('iris');
  client.setQueryData(queryKey, 'iris’s profile');
  await client.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new ApiError('not_found')),
    staleTime: 0,
  });

  await save(client);

  expect((await restore())(queryKey)).toBeUndefined();
});

test('a member’s cache is thrown away if the app opens without their tokens', async () => {
  const client = createQueryClient();
  client.setQueryData(CACHE_KEYS.account, 'amber’s account');
  await save(client);

  expect((await restore('guest'))(CACHE_KEYS.account)).toBeUndefined();
  expect(await storage.getItem('offlineCache')).toBeNull();
});

test('a write made offline fails at once, and is not queued', async () => {
  const client = createQueryClient();
  onlineManager.setOnline(false);

  const write = client
    .getMutationCache()
    .build(client, { mutationFn: () => Promise.reject(new Error('Offline')) });

  await expect(write.execute()).rejects.toThrow('Offline');
});

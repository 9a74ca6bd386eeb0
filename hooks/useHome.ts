import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { CACHE_KEYS } from '../services/cacheKeys';
import { PATHS } from '../services/paths';
import type { Banner, Perfume } from '../shared/responses/perfumes';
import { usePagedQuery } from './usePagedQuery';
import type { RefreshCallback } from './usePullToRefresh';

const SHOWN_ON_HOME = [
  CACHE_KEYS.banners,
  CACHE_KEYS.account,
  CACHE_KEYS.recommendations.all,
  CACHE_KEYS.trending,
];

// Home stays mounted, so its queries follow its focus to catch up when it is opened again.

export function useBanners() {
  return usePagedQuery<Banner>({
    queryKey: CACHE_KEYS.banners,
    path: PATHS.banners,
    enabled: useIsFocused(),
  });
}

export function useTrending() {
  return usePagedQuery<Perfume>({
    queryKey: CACHE_KEYS.trending,
    path: PATHS.perfumes.trending,
    enabled: useIsFocused(),
  });
}

export function useHomeRefresh(): RefreshCallback {
  const queryClient = useQueryClient();
  return options =>
    Promise.all(
      SHOWN_ON_HOME.map(queryKey => queryClient.invalidateQueries({ queryKey }, options)),
    );
}

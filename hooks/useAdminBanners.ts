import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { CACHE_KEYS } from '../services/cacheKeys';
import { PATHS } from '../services/paths';
import type { BannerPayload } from '../shared/payloads/admin';
import type { Banner, StoredImage } from '../shared/responses/perfumes';
import { usePagedQuery } from './usePagedQuery';

export function useAdminBanners() {
  return usePagedQuery<Banner>({ queryKey: CACHE_KEYS.adminBanners, path: PATHS.admin.banners });
}

function useBannerChange<Change>(send: (change: Change) => Promise<unknown>) {
  const queryClient = useQueryClient();
  const reload = () =>
    Promise.all(
      [CACHE_KEYS.adminBanners, CACHE_KEYS.banners].map(queryKey =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
  return useMutation({
    mutationFn: send,
    onSuccess: reload,
    onError: () => {
      void reload();
    },
  });
}

export function useSaveBanner(id?: string) {
  const { api } = useServices();
  return useBannerChange((banner: BannerPayload) =>
    id ? api.put(PATHS.admin.banner(id), banner) : api.post(PATHS.admin.banners, banner),
  );
}

/** Swaps the banners at `index` and `index + 1`. */
export function useSwapBanners(banners: Banner[]) {
  const { api } = useServices();
  return useBannerChange((index: number) => {
    const ids = banners.map(banner => banner.id);
    [ids[index], ids[index + 1]] = [ids[index + 1], ids[index]];
    return api.put(PATHS.admin.bannerOrder, { ids });
  });
}

export function useUploadBannerImage() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (photo: FormData) => api.post<StoredImage>(PATHS.admin.bannerImages, photo),
  });
}

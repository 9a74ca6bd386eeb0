import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { CACHE_KEYS } from '../services/cacheKeys';
import { PATHS } from '../services/paths';
import type { Perfume, PerfumeDetail } from '../shared/responses/perfumes';
import { usePagedQuery } from './usePagedQuery';

export function usePerfume(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: CACHE_KEYS.perfume.detail(id),
    queryFn: () => api.get<PerfumeDetail>(PATHS.perfumes.detail(id)),
  });
}

export function useSimilarPerfumes(id: string) {
  return usePagedQuery<Perfume>({
    queryKey: CACHE_KEYS.similarPerfumes(id),
    path: PATHS.perfumes.similar(id),
  });
}

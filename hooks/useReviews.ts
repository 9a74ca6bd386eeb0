import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { CACHE_KEYS } from '../services/cacheKeys';
import { PATHS } from '../services/paths';
import type { ReviewPayload } from '../shared/payloads/community';
import type { Review } from '../shared/responses/community';
import { usePagedQuery } from './usePagedQuery';
import { usePostChange } from './usePostChange';

export function useReview(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: CACHE_KEYS.reviews.detail(id),
    queryFn: () => api.get<Review>(PATHS.reviews.detail(id)),
    staleTime: 0,
  });
}

export function usePerfumeReviews(perfumeId: string) {
  return usePagedQuery<Review>({
    queryKey: CACHE_KEYS.reviews.ofPerfume(perfumeId),
    path: PATHS.perfumes.reviews(perfumeId),
  });
}

export function useSaveReview(perfumeId: string, reviewId?: string) {
  const { api } = useServices();
  return usePostChange('review', (review: ReviewPayload) =>
    reviewId
      ? api.put(PATHS.reviews.detail(reviewId), review)
      : api.post(PATHS.reviews.create, { ...review, perfumeId }),
  );
}

export function useDeleteReview() {
  const { api } = useServices();
  return usePostChange('review', (id: string) => api.delete(PATHS.reviews.detail(id)));
}

import { useServices } from '../contexts/ServicesContext';
import { CACHE_KEYS } from '../services/cacheKeys';
import { PATHS } from '../services/paths';
import type { CommentPayload } from '../shared/payloads/community';
import type { Comment } from '../shared/responses/community';
import { usePagedQuery } from './usePagedQuery';
import { usePostChange } from './usePostChange';

export function useComments(reviewId: string) {
  return usePagedQuery<Comment>({
    queryKey: CACHE_KEYS.comments.ofReview(reviewId),
    path: PATHS.reviews.comments(reviewId),
    staleTime: 0,
  });
}

export function useSendComment() {
  const { api } = useServices();
  return usePostChange('comment', (comment: CommentPayload) =>
    api.post(PATHS.comments.create, comment),
  );
}

export function useDeleteComment(id: string) {
  const { api } = useServices();
  return usePostChange('comment', () => api.delete(PATHS.comments.detail(id)));
}

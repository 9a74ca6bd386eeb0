import { useMutation, useQueryClient } from '@tanstack/react-query';
import { CACHE_KEYS } from '../services/cacheKeys';

const SHOWING_POSTS_OR_RATINGS = [
  CACHE_KEYS.reviews.all,
  CACHE_KEYS.comments.all,
  CACHE_KEYS.adminReports.all,
  CACHE_KEYS.profile.all,
  CACHE_KEYS.perfume.all,
  CACHE_KEYS.collection.all,
  CACHE_KEYS.search.all,
  CACHE_KEYS.recommendations.all,
];

/** A mutation that adds, changes, hides or removes a review or a comment. */
export function usePostChange<Change = void>(send: (change: Change) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: send,
    // After a failure too: the change may have been made, and only its answer lost.
    onSettled: () =>
      SHOWING_POSTS_OR_RATINGS.forEach(queryKey => queryClient.invalidateQueries({ queryKey })),
  });
}

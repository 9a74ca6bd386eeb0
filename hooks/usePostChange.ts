import { useMutation, useQueryClient } from '@tanstack/react-query';
import { CACHE_KEYS } from '../services/cacheKeys';
import type { PostType } from '../shared/enums';

const POST_CACHE_KEYS = [CACHE_KEYS.reviews, CACHE_KEYS.comments, CACHE_KEYS.adminReports];
const RATING_CACHE_KEYS = [
  CACHE_KEYS.profile,
  CACHE_KEYS.perfume,
  CACHE_KEYS.collection,
  CACHE_KEYS.search,
  CACHE_KEYS.recommendations,
];
const CACHE_KEYS_BY_POST_TYPE = {
  comment: POST_CACHE_KEYS,
  review: [...POST_CACHE_KEYS, ...RATING_CACHE_KEYS],
};

/** A mutation that adds, changes, hides or removes a review or a comment. */
export function usePostChange<Change = void>(
  postType: PostType,
  sendChange: (change: Change) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendChange,
    // Invalidate on error too: the write may have committed although its response was lost.
    onSettled: () =>
      CACHE_KEYS_BY_POST_TYPE[postType].forEach(({ all }) =>
        queryClient.invalidateQueries({ queryKey: all }),
      ),
  });
}

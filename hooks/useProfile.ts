import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { CACHE_KEYS } from '../services/cacheKeys';
import { PATHS } from '../services/paths';
import { SHELVES } from '../shared/enums';
import type { CollectionItem, Profile, Review, SimilarUser } from '../shared/responses/community';
import { usePagedQuery } from './usePagedQuery';

export const PROFILE_LISTS = [...SHELVES, 'reviews'] as const;
export type ProfileList = (typeof PROFILE_LISTS)[number];

export function useProfile(userId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: CACHE_KEYS.profile.detail(userId),
    queryFn: () => api.get<Profile>(PATHS.users.profile(userId)),
  });
}

export function useProfileList(userId: string, list: ProfileList) {
  return usePagedQuery<Review | CollectionItem>(
    list === 'reviews'
      ? { queryKey: CACHE_KEYS.reviews.ofUser(userId), path: PATHS.users.reviews(userId) }
      : {
          queryKey: CACHE_KEYS.collection.shelf(userId, list),
          path: PATHS.users.collection(userId),
          query: { shelf: list },
        },
  );
}

export function useSetFollowing(followeeId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (following: boolean) =>
      following
        ? api.post(PATHS.follows.create, { followeeId })
        : api.delete(PATHS.follows.detail(followeeId)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CACHE_KEYS.profile.all }),
    onError: useToast().showError,
  });
}

export function useSimilarUsers() {
  return usePagedQuery<SimilarUser>({
    queryKey: CACHE_KEYS.similarUsers,
    path: PATHS.me.similarUsers,
    staleTime: 0,
  });
}

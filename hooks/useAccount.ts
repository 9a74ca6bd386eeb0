import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { CACHE_KEYS } from '../services/cacheKeys';
import { PATHS } from '../services/paths';
import type { NicknamePayload } from '../shared/payloads/accounts';
import type { Account } from '../shared/responses/accounts';
import { useViewer } from './useViewer';

/** The member's own account. For a guest it has no data. */
export function useAccount() {
  const { api } = useServices();
  const { isSignedIn } = useViewer();
  return useQuery({
    queryKey: CACHE_KEYS.account,
    queryFn: () => api.get<Account>(PATHS.me.account),
    enabled: isSignedIn,
  });
}

function useAccountChange<Change>(save: (change: Change) => Promise<Account>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: save,
    onSuccess: async account => {
      await queryClient.cancelQueries({ queryKey: CACHE_KEYS.account });
      queryClient.setQueryData(CACHE_KEYS.account, account);
      for (const { all } of [CACHE_KEYS.profile, CACHE_KEYS.reviews, CACHE_KEYS.comments]) {
        void queryClient.invalidateQueries({ queryKey: all });
      }
    },
  });
}

export function useSaveNickname() {
  const { api } = useServices();
  return useAccountChange((payload: NicknamePayload) => api.put(PATHS.me.nickname, payload));
}

export function useSaveAvatar() {
  const { api } = useServices();
  return useAccountChange((photo: FormData) => api.post(PATHS.me.avatar, photo));
}

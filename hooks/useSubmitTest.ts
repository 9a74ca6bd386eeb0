import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { CACHE_KEYS } from '../services/cacheKeys';
import { PATHS } from '../services/paths';
import type { TasteTestPayload } from '../shared/payloads/taste';
import type { Account, TestResult } from '../shared/responses/accounts';
import type { TestDraft } from './useTestDraft';

export function useSubmitTest(draft: TestDraft) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (payload: TasteTestPayload) => api.post<TestResult>(PATHS.tests, payload),
    onSuccess: async result => {
      await queryClient.cancelQueries({ queryKey: CACHE_KEYS.account });
      queryClient.setQueryData<Account>(
        CACHE_KEYS.account,
        account => account && { ...account, ...result },
      );
      // Reset, so that the old code's picks never show under the new code's title.
      void queryClient.resetQueries({ queryKey: CACHE_KEYS.recommendations.all });
      void queryClient.invalidateQueries({ queryKey: CACHE_KEYS.profile.all });
      void queryClient.invalidateQueries({ queryKey: CACHE_KEYS.similarUsers });
      await draft.discard();
    },
  });
}

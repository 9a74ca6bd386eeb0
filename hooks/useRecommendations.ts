import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { currentLanguage } from '../locales/i18n';
import type { ApiClient } from '../services/apiClient';
import { CACHE_KEYS } from '../services/cacheKeys';
import { PATHS } from '../services/paths';
import { RECOMMENDATION_COUNT } from '../shared/limits';
import type { Recommendation, RecommendationSet } from '../shared/responses/perfumes';
import { useAccount } from './useAccount';

// One at a time, or an earlier answer could bring back a pick that was dismissed since.
const IN_TURN = { id: 'dismissals' };

const fetchPicks = async (api: ApiClient) =>
  (await api.get<RecommendationSet>(PATHS.me.recommendations)).items;

const holds = (picks: Recommendation[], { perfumeId }: Recommendation) =>
  picks.some(pick => pick.perfumeId === perfumeId);

/** Asks the server again each time its screen is opened. Without a scent code it has no data. */
export function useRecommendations(isOpen: boolean) {
  const { api } = useServices();
  const account = useAccount();
  return useQuery({
    queryKey: CACHE_KEYS.recommendations.in(currentLanguage()),
    queryFn: () => fetchPicks(api),
    enabled: isOpen && Boolean(account.data?.scentCode),
    staleTime: 0,
    refetchOnReconnect: ({ state }) => state.data === undefined,
  });
}

/** Changes the picks on screen. Fetching them would reshuffle them, once a shelf has changed. */
export function useEditPicks() {
  const queryClient = useQueryClient();
  const queryKey = CACHE_KEYS.recommendations.in(currentLanguage());
  return async (edit: (picks: Recommendation[]) => Recommendation[]) => {
    await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => Boolean(state.data) });
    queryClient.setQueryData<Recommendation[]>(queryKey, picks => picks && edit(picks));
  };
}

/** "Not for me": replaces `dismissed` with a new pick. Undo reinserts it at `index`. */
export function useDismissal(dismissed: Recommendation, index: number) {
  const { t } = useTranslation();
  const { api } = useServices();
  const toast = useToast();
  const editPicks = useEditPicks();
  const path = PATHS.me.dismissal(dismissed.perfumeId);

  const undoMutation = useMutation({
    scope: IN_TURN,
    mutationFn: async (replacements: Recommendation[]) => {
      await api.delete(path);
      await editPicks(picks => {
        const restored = picks.filter(pick => !holds([dismissed, ...replacements], pick));
        restored.splice(index, 0, dismissed);
        return restored.slice(0, RECOMMENDATION_COUNT);
      });
    },
    onError: toast.showError,
  });

  return useMutation({
    scope: IN_TURN,
    mutationFn: async () => {
      await api.put(path);
      // The dismissal has committed, so a failed fetch only means no replacement.
      const latestPicks = await fetchPicks(api).catch(() => []);
      let replacements: Recommendation[] = [];
      await editPicks(picks => {
        replacements = latestPicks.filter(pick => !holds(picks, pick)).slice(0, 1);
        return picks.flatMap(pick => (holds([dismissed], pick) ? replacements : pick));
      });
      return replacements;
    },
    onSuccess: replacements =>
      toast.show(t('discovery.picks.dismissed', { name: dismissed.perfume.name }), {
        onUndo: () => undoMutation.mutate(replacements),
      }),
    onError: toast.showError,
  });
}

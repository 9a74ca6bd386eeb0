import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { CACHE_KEYS } from '../services/cacheKeys';
import { PATHS } from '../services/paths';
import type { Shelf } from '../shared/enums';
import type { PerfumeDetail } from '../shared/responses/perfumes';
import { useMembersOnly } from './useMembersOnly';
import { useEditPicks } from './useRecommendations';

const SHOWING_SHELVES = [
  CACHE_KEYS.profile.all,
  CACHE_KEYS.collection.all,
  CACHE_KEYS.similarUsers,
];

/** A perfume's shelf, which shows a change at once and goes back if the change is not saved. */
export function useShelving(perfumeId: string, savedShelf: Shelf | null) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const toast = useToast();
  const editPicks = useEditPicks();
  const path = PATHS.collectionItem(perfumeId);
  const pageKey = CACHE_KEYS.perfume.detail(perfumeId);

  const move = useMutation({
    scope: { id: path },
    mutationFn: (shelf: Shelf | null) => (shelf ? api.put(path, { shelf }) : api.delete(path)),
    onSuccess: (_, shelf) => {
      queryClient.setQueryData<PerfumeDetail>(pageKey, perfume => perfume && { ...perfume, shelf });
      return editPicks(picks =>
        picks.map(pick => (pick.perfumeId === perfumeId ? { ...pick, shelf } : pick)),
      );
    },
    onError: toast.showError,
    onSettled: () =>
      [pageKey, ...SHOWING_SHELVES].forEach(queryKey =>
        queryClient.invalidateQueries({ queryKey }),
      ),
  });
  const moveTo = useMembersOnly(move.mutate);
  const current = move.isPending ? move.variables : savedShelf;

  return { current, toggle: (shelf: Shelf) => moveTo(shelf === current ? null : shelf) };
}

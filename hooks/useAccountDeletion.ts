import { useMutation, useQuery } from '@tanstack/react-query';
import { useDeletion } from '../contexts/DeletionContext';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { CACHE_KEYS } from '../services/cacheKeys';
import { type DeletionRequest, savedDeletionRequest } from '../services/deletionRequest';
import { PATHS } from '../services/paths';
import type { DeletionPreview, DeletionStatus } from '../shared/responses/accounts';

export function useDeletionPreview() {
  const { api } = useServices();
  return useQuery({
    queryKey: CACHE_KEYS.deletionPreview,
    queryFn: () => api.get<DeletionPreview>(PATHS.me.deletionPreview),
    gcTime: 0,
  });
}

export function useDataExport() {
  const { api, device } = useServices();
  return useMutation({
    mutationFn: async () =>
      device.files.share({
        name: 'scentiform-data.json',
        mimeType: 'application/json',
        content: JSON.stringify(await api.download(PATHS.me.export), null, 2),
        encoding: 'utf8',
      }),
    onError: useToast().showError,
  });
}

function useShowReceipt() {
  const { endSession } = useServices();
  const { setDeletion } = useDeletion();
  return async (request: DeletionRequest, status: DeletionStatus) => {
    await endSession('left');
    setDeletion({ request, status });
  };
}

export function useDeleteAccount() {
  const { api, queryClient } = useServices();
  const { setDeletion } = useDeletion();
  const showReceipt = useShowReceipt();
  return useMutation({
    mutationFn: async (request: DeletionRequest) => {
      await savedDeletionRequest.write(request);
      try {
        await showReceipt(request, await api.delete(PATHS.me.account, request));
      } catch {
        // No failure proves that the account is whole. Only the receipt key can tell.
        setDeletion({ request });
        await queryClient.resetQueries({ queryKey: CACHE_KEYS.deletionStatus(request.receiptKey) });
      }
    },
    onError: useToast().showError,
  });
}

/** Asks what became of a request that got no answer. `not_found` means that nothing was deleted. */
export function useDeletionCheck(request: DeletionRequest) {
  const { api } = useServices();
  const showReceipt = useShowReceipt();
  return useQuery({
    queryKey: CACHE_KEYS.deletionStatus(request.receiptKey),
    queryFn: async () => {
      const status = await api.getAsGuest<DeletionStatus>(
        PATHS.deletions.status(request.receiptKey),
      );
      await showReceipt(request, status);
      return status;
    },
  });
}

export function useCloseDeletion() {
  const { setDeletion } = useDeletion();
  return () => savedDeletionRequest.clear().finally(() => setDeletion(null));
}

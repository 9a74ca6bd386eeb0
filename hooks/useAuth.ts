import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { PATHS } from '../services/paths';
import type { CodeRequestPayload, SignInPayload } from '../shared/payloads/accounts';
import type { TokenPair } from '../shared/responses/accounts';

export function useRequestCode() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (payload: CodeRequestPayload) => api.post(PATHS.auth.code, payload),
  });
}

/** Resolves after the active queries have been refetched with the new tokens. */
export function useSignIn() {
  const { api, credentials, queryClient } = useServices();
  return useMutation({
    mutationFn: (payload: SignInPayload) => api.post<TokenPair>(PATHS.auth.signIn, payload),
    // If the keychain write fails, the tokens stay in memory, so the refetch is still needed.
    onSuccess: tokens => credentials.adopt(tokens).finally(() => queryClient.invalidateQueries()),
  });
}

/** Clears the device even if the server cannot be told. */
export function useSignOut() {
  const { api, endSession } = useServices();
  return useMutation({
    mutationFn: () => api.post(PATHS.auth.signOut),
    onSettled: () => endSession('left'),
  });
}

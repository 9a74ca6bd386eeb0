import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { PATHS } from '../services/paths';
import type { CodeRequestPayload, SignInPayload } from '../shared/payloads/accounts';

export function useRequestCode() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (payload: CodeRequestPayload) => api.post(PATHS.auth.code, payload),
  });
}

/** Succeeds once the open screens hold the member's own view of what the guest was looking at. */
export function useSignIn() {
  const { api, credentials, queryClient } = useServices();
  return useMutation({
    mutationFn: async (payload: SignInPayload) =>
      credentials.adopt(await api.post(PATHS.auth.signIn, payload)),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

/** Clears the device even if the server cannot be told. */
export function useSignOut() {
  const { api, end } = useServices();
  return useMutation({
    mutationFn: () => api.post(PATHS.auth.signOut),
    onSettled: () => end('left'),
  });
}

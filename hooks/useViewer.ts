import { useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Who is signed in, by the token's claims. The server remains the authority on the role. */
export function useViewer() {
  const { credentials } = useServices();
  const claims = useSyncExternalStore(credentials.subscribe, () => credentials.claims);
  return {
    userId: claims?.sub ?? null,
    isSignedIn: claims !== null,
    isModerator: claims?.role === 'moderator',
  };
}

import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SECOND } from '../shared/durations';
import { CACHE_LIFETIME } from './offlineCache';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: 30 * SECOND, gcTime: CACHE_LIFETIME, retry: false },
      // Otherwise a write made offline is paused, and replayed later.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Has queries pause while offline, and catch up on reconnecting or returning to the app. */
export function followConnectionAndFocus(): void {
  // Left on, the reachability check calls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener(setFocused => {
    const listener = AppState.addEventListener('change', state => setFocused(state === 'active'));
    return () => listener.remove();
  });
}

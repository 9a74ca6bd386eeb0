import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SECOND } from '../shared/durations';
import { failedWith } from './apiError';
import { CACHE_LIFETIME } from './offlineCache';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        // A failed query keeps its data, which must not be rendered or persisted after a 404 or 403.
        if (failedWith(error, 'not_found') || failedWith(error, 'forbidden')) {
          query.setState({ data: undefined });
        }
      },
    }),
    defaultOptions: {
      queries: { staleTime: 30 * SECOND, gcTime: CACHE_LIFETIME, retry: false },
      // Otherwise a write made offline is paused, and replayed later.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Queries pause while offline, and refetch on reconnecting or returning to the foreground. */
export function subscribeToNetworkAndAppState(): void {
  // The default reachability check sends requests to a third-party server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports `inactive` under Control Centre or a system dialog. That must not refetch.
      setFocused(state !== 'background');
      if (state === 'active') {
        // iOS sends no connection events to an app in the background.
        void NetInfo.refresh();
      }
    });
    return () => subscription.remove();
  });
}

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import type { AdSlot } from '../services/ads';
import type { DeviceServices } from '../services/device';
import { launch } from '../services/launch';
import { type Ending, openSession, type Session } from '../services/session';
import type { TokenPair } from '../shared/responses/accounts';
import { useProvided } from './useProvided';

/** What an entry point hands to the app. */
export interface Platform {
  apiUrl: string;
  device: DeviceServices;
  adSlot?: AdSlot;
}

interface CurrentSession extends Session {
  /** How the sessions before this one ended, since launch. */
  endings: Ending[];
}

const ServicesContext = createContext<(Platform & CurrentSession) | null>(null);

export const useServices = () => useProvided(ServicesContext);

/** Mounts its children anew for each session, so no screen remembers the member who left. */
export function ServicesProvider({ children, ...platform }: PropsWithChildren<Platform>) {
  const { apiUrl, device } = platform;
  const [session, setSession] = useState<CurrentSession>();

  useEffect(() => {
    function open(tokens: TokenPair | null, endings: Ending[] = []) {
      const onEnd = (ending: Ending) => open(null, [...endings, ending]);
      setSession({ ...openSession({ apiUrl, device, tokens, onEnd }), endings });
    }
    void launch(device.tokenStore).then(open);
  }, [apiUrl, device]);

  return (
    session && (
      <ServicesContext key={session.endings.length} value={{ ...platform, ...session }}>
        <PersistQueryClientProvider
          client={session.queryClient}
          persistOptions={session.offlineCache}
        >
          {children}
        </PersistQueryClientProvider>
      </ServicesContext>
    )
  );
}

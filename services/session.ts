import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentLanguage } from '../locales/i18n';
import type { TokenPair } from '../shared/responses/accounts';
import { ApiClient } from './apiClient';
import { Credentials } from './credentials';
import type { DeviceServices } from './device';
import { createPersistOptions } from './offlineCache';
import { createQueryClient } from './queryClient';
import { DEVICE_KEYS, PersonalStorage } from './storage';
import { createTransport } from './transport';

/** `refused`: the server no longer accepts the member's tokens. */
export type Ending = 'left' | 'refused';

interface SessionOptions {
  apiUrl: string;
  device: DeviceServices;
  tokens: TokenPair | null;
  onEnd(ending: Ending): void;
}

export type Session = ReturnType<typeof openSession>;

/**
 * Everything that holds one person's data, from launch or the last sign-out to the next.
 * An ended session is never reused, so whatever is still in flight has nowhere to write.
 */
export function openSession({ apiUrl, device, tokens, onEnd }: SessionOptions) {
  const credentials = new Credentials(device.tokenStore, tokens);
  const api = new ApiClient(createTransport(apiUrl, currentLanguage), credentials, () =>
    endSession('refused'),
  );
  const storage = new PersonalStorage();
  const queryClient = createQueryClient();
  const offlineCache = createPersistOptions(storage, () => credentials.claims?.sub ?? 'guest');
  let ended: Promise<void> | undefined;

  async function eraseLocalData(): Promise<void> {
    api.close();
    await Promise.allSettled([
      storage.erase(),
      // Without the `launched` key, the next launch clears the keychain again.
      credentials.erase().catch(() => AsyncStorage.removeItem(DEVICE_KEYS.launched)),
      device.files.removeWrittenFiles(),
    ]);
    queryClient.clear();
  }

  function endSession(ending: Ending): Promise<void> {
    ended ??= eraseLocalData().then(() => onEnd(ending));
    return ended;
  }

  return { api, credentials, storage, queryClient, offlineCache, endSession };
}

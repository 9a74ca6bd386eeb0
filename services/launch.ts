import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenPair } from '../shared/responses/accounts';
import type { TokenStore } from './device';
import { restoreLanguage } from './language';
import { subscribeToNetworkAndAppState } from './queryClient';
import { DEVICE_KEYS } from './storage';

async function restoreTokens(tokenStore: TokenStore): Promise<TokenPair | null> {
  // On iOS the keychain outlives an uninstall.
  if (!(await AsyncStorage.getItem(DEVICE_KEYS.launched))) {
    await tokenStore.clear();
    await AsyncStorage.setItem(DEVICE_KEYS.launched, 'true');
  }
  return tokenStore.read();
}

/** Resolves to the stored tokens. If storage cannot be read, the app still opens, for a guest. */
export async function launch(tokenStore: TokenStore): Promise<TokenPair | null> {
  subscribeToNetworkAndAppState();
  const [tokens] = await Promise.allSettled([restoreTokens(tokenStore), restoreLanguage()]);
  return tokens.status === 'fulfilled' ? tokens.value : null;
}

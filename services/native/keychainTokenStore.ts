import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../device';

const ENTRY = { service: 'app.scentiform.tokens' };

export const keychainTokenStore: TokenStore = {
  async read() {
    // Android can lose the key that decrypts the entry. Signing in again replaces both.
    const entry = await getGenericPassword(ENTRY).catch(() => null);
    return entry ? JSON.parse(entry.password) : null;
  },

  async write(tokens) {
    await setGenericPassword('member', JSON.stringify(tokens), {
      ...ENTRY,
      // A refresh can end after the screen locks, and must still store the rotated token.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await resetGenericPassword(ENTRY);
  },
};

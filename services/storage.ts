import AsyncStorage from '@react-native-async-storage/async-storage';

/** What outlives a sign-out. A deletion's receipt key stays only until its outcome is read. */
export const DEVICE_KEYS = {
  language: 'language',
  launched: 'launched',
  deletionRequest: 'deletionRequest',
};

/** AsyncStorage for one session. Once erased it takes no more writes, however late they come. */
export class PersonalStorage {
  private erased = false;

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.erased) {
      await AsyncStorage.setItem(key, value);
    }
  }

  removeItem(key: string): Promise<void> {
    return AsyncStorage.removeItem(key);
  }

  async erase(): Promise<void> {
    this.erased = true;
    const kept = Object.values(DEVICE_KEYS);
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.removeMany(keys.filter(key => !kept.includes(key)));
  }
}

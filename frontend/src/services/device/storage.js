import AsyncStorage from '@react-native-async-storage/async-storage';

export const CACHE_KEY = 'cache';

/** The device's key-value store. The cache can be fetched again, so it gives way when space is short. */
export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),

  async setItem(key, text) {
    try {
      await AsyncStorage.setItem(key, text);
    } catch {
      await AsyncStorage.removeItem(CACHE_KEY);
      await AsyncStorage.setItem(key, text);
    }
  },

  async entriesUnder(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const pairs = await AsyncStorage.multiGet(keys);
    return pairs.filter(([, text]) => text);
  },
};

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../types';

/**
 * Android stores an entry of over 2 MB and can then never read it. The limit
 * is in characters, and leaves room for those of several bytes.
 */
const MAX_VALUE_LENGTH = 1_500_000;

const storage = createAsyncStorage('trimspan');

export const keyValue: KeyValueStore = {
  get: key => storage.getItem(key),
  async set(key, value) {
    if (value.length > MAX_VALUE_LENGTH) {
      throw new Error(`${key} is too long to store`);
    }
    await storage.setItem(key, value);
  },
  remove: key => storage.removeItem(key),
};

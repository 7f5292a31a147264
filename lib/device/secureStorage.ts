import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from './keyValueStorage';

export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;

// Readable when a notification action launches the app on a locked phone; never restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

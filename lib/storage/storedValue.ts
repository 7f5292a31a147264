import type { SecureStorage } from '@/lib/device/secureStorage';

interface StoredValue<Value> {
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

/** Written with every value, so that a later release can tell which format it has to migrate. */
const FORMAT_VERSION = 1;

export function createStoredValue<Value>(storage: SecureStorage, key: string): StoredValue<Value> {
  return {
    async read() {
      const json = await storage.getItem(key);
      return json === null ? null : (JSON.parse(json) as { value: Value }).value;
    },
    write: (value) => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })),
    remove: () => storage.removeItem(key),
  };
}

/** Values under such a key are invisible to other accounts and are removed on sign-out. */
export function getUserStorageKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

import type { KeyValueStorage } from '@/lib/device/keyValueStorage';

export function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem: (key, value) => Promise.resolve().then(() => localStorage.setItem(prefix + key, value)),
    removeItem: (key) => Promise.resolve().then(() => localStorage.removeItem(prefix + key)),
    getAllKeys: () =>
      Promise.resolve(
        Object.keys(localStorage)
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
      ),
  };
}

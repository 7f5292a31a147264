import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '@/domain/profile';
import type { KeyValueStorage } from '@/lib/device/keyValueStorage';
import type { AppearanceSetting } from '@/lib/device/nativeAppearance';
import { createStoredValue } from '@/lib/storage/storedValue';

/** Preferences of this phone, shared by every account on it. */
export interface Settings {
  appearance: AppearanceSetting;
  language: 'system' | Language;
  textScale: number;
  isAppLockEnabled: boolean;
  /** A code sign-in opens the offer. Dismissing it or adding a passkey closes it. */
  passkeyOfferStatus: 'notOffered' | 'open' | 'closed';
}

export interface SettingsStore {
  state: StoreApi<Settings>;
  load: () => Promise<void>;
  update: (changes: Partial<Settings>) => Promise<void>;
}

export const LARGER_TEXT_SCALE = 1.25;

const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  language: 'system',
  textScale: 1,
  isAppLockEnabled: false,
  passkeyOfferStatus: 'notOffered',
};

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const storedSettings = createStoredValue<Settings>(storage, 'settings');
  const state = createStore<Settings>(() => DEFAULT_SETTINGS);
  return {
    state,
    async load() {
      state.setState((await storedSettings.read()) ?? {});
    },
    update(changes) {
      state.setState(changes);
      return storedSettings.write(state.getState());
    },
  };
}

import type { SignInResult, TokenPair, User } from '@/lib/api/generated';
import type { DeviceServices } from '@/lib/device/deviceServices';
import { createStoredValue } from '@/lib/storage/storedValue';

interface SessionStorage {
  readSession: () => Promise<SignInResult | null>;
  writeSession: (session: SignInResult) => Promise<void>;
  writeTokens: (tokens: TokenPair) => Promise<void>;
  writeUser: (user: User) => Promise<void>;
  removeSession: () => Promise<unknown>;
}

export function createSessionStorage(
  device: Pick<DeviceServices, 'secureStorage' | 'keyValueStorage'>,
): SessionStorage {
  const storedTokens = createStoredValue<TokenPair>(device.secureStorage, 'session.tokens');
  const storedUser = createStoredValue<User>(device.keyValueStorage, 'session.user');
  return {
    async readSession() {
      const [user, tokens] = await Promise.all([storedUser.read(), storedTokens.read()]);
      // The iOS keychain outlives an uninstall, so tokens without a stored user are from an earlier installation.
      if (tokens && !user) await storedTokens.remove();
      return user && tokens && { user, ...tokens };
    },
    async writeSession({ user, ...tokens }) {
      // In this order, an interrupted sign-in cannot pair these tokens with an earlier user's queue.
      await storedUser.write(user);
      await storedTokens.write(tokens);
    },
    writeTokens: storedTokens.write,
    writeUser: storedUser.write,
    removeSession: () => Promise.all([storedTokens.remove(), storedUser.remove()]),
  };
}

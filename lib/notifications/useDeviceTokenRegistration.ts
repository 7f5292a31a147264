import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { registerDeviceToken } from '@/lib/api/generated';
import type { KeyValueStorage } from '@/lib/device/keyValueStorage';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { useUser } from '@/lib/session/useSession';
import { createStoredValue, getUserStorageKey } from '@/lib/storage/storedValue';

async function registerInstallation(storage: KeyValueStorage, userId: string): Promise<string> {
  const storedToken = createStoredValue<string>(storage, getUserStorageKey(userId, 'deviceToken'));
  const token = (await storedToken.read()) ?? randomUUID();
  await storedToken.write(token);
  await registerDeviceToken({ body: { token, platform: Platform.OS } });
  return token;
}

/** A query, so that it waits for a connection and recovers. The server deletes the token with the session. */
export function useDeviceTokenRegistration(): void {
  const { keyValueStorage } = useDeviceServices();
  const userId = useUser().id;
  useQuery({
    queryKey: ['deviceToken'],
    queryFn: () => registerInstallation(keyValueStorage, userId),
    staleTime: Infinity,
  });
}

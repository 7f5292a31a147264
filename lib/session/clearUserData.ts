import type { User } from '@/lib/api/generated';
import type { SessionErrorCode } from '@/lib/api/httpClient';
import type { DeviceServices } from '@/lib/device/deviceServices';
import { deleteRecordCache } from '@/lib/storage/recordCache';
import { getUserStorageKey } from '@/lib/storage/storedValue';
import { QUEUE_STORAGE_NAME } from '@/lib/sync/syncQueue';

export type SessionEndReason = SessionErrorCode | 'signed_out';

async function removeStoredValues(
  { keyValueStorage }: DeviceServices,
  userId: string,
  retainedKey: string | null,
): Promise<void> {
  const keys = await keyValueStorage.getAllKeys();
  const userKeys = keys.filter((key) => key.startsWith(getUserStorageKey(userId, '')) && key !== retainedKey);
  await Promise.all(userKeys.map((key) => keyValueStorage.removeItem(key)));
}

/** An expired session keeps everything, a revoked one keeps only the queue, and the other reasons keep nothing. */
export async function clearUserData(
  device: DeviceServices,
  user: User,
  reason: SessionEndReason,
): Promise<void> {
  if (reason === 'session_expired') return;
  const retainedKey = reason === 'session_revoked' ? getUserStorageKey(user.id, QUEUE_STORAGE_NAME) : null;
  await Promise.all([
    removeStoredValues(device, user.id, retainedKey),
    device.exportedFiles.deleteAllFiles(),
    user.role === 'patient' ? deleteRecordCache(device.sqlite, user.id) : null,
  ]);
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signOut } from '@/lib/api/generated';
import { useRuntime } from '@/lib/runtime/appRuntime';
import type { RecordStore } from '@/lib/sync/recordStore';
import { useSession } from './useSession';

/** Tries to upload the queue, and returns the number of changes that remain on this phone only. */
async function flushQueue(recordStore: RecordStore): Promise<number> {
  const getChangeCount = (): number => Object.keys(recordStore.state.getState().queue).length;
  if (getChangeCount() > 0) await Promise.allSettled([recordStore.sync()]);
  return getChangeCount();
}

export function useSignOut(
  confirmDiscard: (changeCount: number) => Promise<boolean>,
): UseMutationResult<void, Error, void> {
  const { sessionManager } = useRuntime();
  const { recordStore } = useSession();
  return useMutation({
    async mutationFn() {
      const changeCount = recordStore ? await flushQueue(recordStore) : 0;
      if (changeCount > 0 && !(await confirmDiscard(changeCount))) return;
      // Signing out must work offline. The server session then expires unused, because its tokens are deleted here.
      void Promise.allSettled([signOut()]);
      await sessionManager.endSession('signed_out');
    },
  });
}

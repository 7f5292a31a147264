import type { UseMutationResult } from '@tanstack/react-query';
import { DELETION_CONFIRMATION } from '@/domain/account';
import { deleteAccount } from '@/lib/api/generated';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';
import { useRuntime } from '@/lib/runtime/appRuntime';

/** A retry after a lost response gets `account_deleted`, for which the HTTP client ends the session itself. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { sessionManager } = useRuntime();
  return useExclusiveMutation({
    async mutationFn() {
      await deleteAccount({ body: { confirmation: DELETION_CONFIRMATION } });
      await sessionManager.endSession('account_deleted');
    },
    meta: { showsErrorInline: true },
  });
}

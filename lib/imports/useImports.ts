import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/lib/api/errors';
import { listImports, undoImport, type ImportResult, type ImportSummary } from '@/lib/api/generated';
import { createPagedQueryOptions } from '@/lib/api/pagedQuery';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';
import { showErrorToast, showSuccessToast } from '@/lib/feedback/toasts';
import { useSession } from '@/lib/session/useSession';
import { useRecordStore } from '@/lib/sync/useRecords';
import { sumEntryCounts } from './importText';
import { IMPORT_TIMEOUT_MS, uploadImport, type ImportRequest } from './uploadImport';

export interface ImportProgress {
  phase: 'upload' | 'sync';
  /** The finished part of the phase, from 0 to 1. */
  fraction: number;
}

const IMPORTS_QUERY_KEY = ['imports'];

export function useImportList(): UseInfiniteQueryResult<ImportSummary[]> {
  return useInfiniteQuery(
    createPagedQueryOptions(IMPORTS_QUERY_KEY, (cursor) => listImports({ query: { cursor } })),
  );
}

/**
 * A mutation, because a query would upload the file again on every reconnect and foreground.
 * `reset` and unmounting abort the upload.
 */
export function usePreviewImport(
  onProgress: (fraction: number) => void,
): UseMutationResult<ImportResult, Error, ImportRequest> {
  const controllerRef = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn(request: ImportRequest) {
      controllerRef.current = new AbortController();
      return uploadImport(request, { isDryRun: true, signal: controllerRef.current.signal, onProgress });
    },
    meta: { showsErrorInline: true },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    ...mutation,
    reset() {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}

/** Imports a file, then syncs its entries to this phone. `onStored` runs between the two. */
export function useConfirmImport(
  onProgress: (progress: ImportProgress) => void,
  onStored: (result: ImportResult) => void,
): UseMutationResult<ImportResult, Error, ImportRequest> {
  const { t } = useTranslation();
  const recordStore = useRecordStore();
  const queryClient = useQueryClient();
  const { signal } = useSession();
  return useExclusiveMutation({
    async mutationFn(request) {
      const result = await uploadImport(request, {
        isDryRun: false,
        signal,
        onProgress: (fraction) => onProgress({ phase: 'upload', fraction }),
      });
      onStored(result);
      const entryCount = Math.max(sumEntryCounts(result.entryCounts), 1);
      // The import has succeeded even if this sync fails, which the screen shows from `syncError`.
      await Promise.allSettled([
        recordStore.sync((downloadedCount) =>
          onProgress({ phase: 'sync', fraction: downloadedCount / entryCount }),
        ),
      ]);
      return result;
    },
    onSuccess: () => showSuccessToast(t('imports.complete.toast')),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: IMPORTS_QUERY_KEY }),
    meta: { showsErrorInline: true },
  });
}

export function useUndoImport(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const recordStore = useRecordStore();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(id) {
      await undoImport({ path: { id }, timeout: IMPORT_TIMEOUT_MS }).catch((error: unknown) => {
        // Another phone has undone it, or the response to a previous attempt was lost.
        if (!hasErrorCode(error, 'not_found')) throw error;
      });
      await recordStore.sync().then(() => showSuccessToast(t('imports.history.undone')), showErrorToast);
      await queryClient.invalidateQueries({ queryKey: IMPORTS_QUERY_KEY });
    },
  });
}

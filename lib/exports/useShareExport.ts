import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@/domain/calendar';
import { RequestError } from '@/lib/api/errors';
import { getCurrentUser, type ExportAccountData, type ExportLogbookData } from '@/lib/api/generated';
import type { FileType } from '@/lib/device/exportedFiles';
import { useFormatter } from '@/lib/format/useFormatter';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { useSession } from '@/lib/session/useSession';

export type ExportKind = 'logbook' | 'account';

const EXPORT_MUTATION_KEY = ['export'];
const EXPORT_TIMEOUT_MS = 5 * MINUTE_MS;

const EXPORTS: Record<
  ExportKind,
  { path: (ExportLogbookData | ExportAccountData)['url']; fileType: FileType }
> = {
  logbook: { path: '/me/export/logbook', fileType: 'csv' },
  account: { path: '/me/export', fileType: 'json' },
};

/** Downloads an export and opens the share sheet. */
export function useShareExport(kind: ExportKind): UseMutationResult<void, Error, void> {
  const { apiUrl, exportedFiles } = useDeviceServices();
  const session = useSession();
  const { getDate } = useFormatter();
  const { path, fileType } = EXPORTS[kind];

  return useMutation({
    mutationKey: EXPORT_MUTATION_KEY,
    async mutationFn() {
      // The download bypasses the HTTP client, so this request refreshes an expired access token first.
      await getCurrentUser();
      const uri = await exportedFiles
        .downloadFile(`evenday-${kind}-${getDate(Date.now())}.${fileType}`, {
          url: apiUrl + path,
          accessToken: session.getAccessToken(),
          signal: AbortSignal.any([session.signal, AbortSignal.timeout(EXPORT_TIMEOUT_MS)]),
        })
        .catch(() => null);
      if (session.signal.aborted) return;
      // The native error codes do not distinguish a network failure from a full disk.
      if (uri === null) throw new RequestError('download_failed');
      await exportedFiles.shareFile(uri, fileType);
    },
  });
}

export function useIsExporting(): boolean {
  return useIsMutating({ mutationKey: EXPORT_MUTATION_KEY }) > 0;
}

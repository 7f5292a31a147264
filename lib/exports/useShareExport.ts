import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@/domain/calendar';
import { RequestError } from '@/lib/api/errors';
import { getCurrentUser, type ExportAccountData, type ExportLogbookData } from '@/lib/api/generated';
import type { FileType } from '@/lib/device/exportedFiles';
import { useFormatter } from '@/lib/format/useFormatter';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { useSession } from '@/lib/session/useSession';

export type ExportKind = 'logbook' | 'account';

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
  const { getAccessToken } = useSession();
  const { getDate } = useFormatter();
  const { path, fileType } = EXPORTS[kind];

  async function downloadExport(): Promise<string> {
    // The download bypasses the HTTP client, so this request refreshes an expired access token first.
    await getCurrentUser();
    const signal = AbortSignal.timeout(EXPORT_TIMEOUT_MS);
    const fileName = `evenday-${kind}-${getDate(Date.now())}.${fileType}`;
    return exportedFiles
      .downloadFile(fileName, { url: apiUrl + path, accessToken: getAccessToken(), signal })
      .catch(() => Promise.reject(new RequestError(signal.aborted ? 'timeout' : 'unreachable')));
  }

  return useMutation({ mutationFn: async () => exportedFiles.shareFile(await downloadExport(), fileType) });
}

import { MINUTE_MS } from '@/domain/calendar';
import type { EntryType } from '@/domain/entries';
import { MAX_IMPORT_BYTES, type DateOrder } from '@/domain/imports';
import { RequestError } from '@/lib/api/errors';
import type { ImportFileData, ImportFileResponses, ImportResult } from '@/lib/api/generated';
import { client } from '@/lib/api/generated/client.gen';
import { getData } from '@/lib/api/httpClient';
import type { PickedDocument } from '@/lib/device/documentPicker';

export interface ImportRequest {
  document: PickedDocument;
  timezone: string;
  dateOrder?: DateOrder;
  excludedTypes?: EntryType[];
}

interface UploadOptions {
  isDryRun: boolean;
  signal: AbortSignal;
  /** Reports the uploaded fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Allows for the largest file on a slow mobile connection. */
export const IMPORT_TIMEOUT_MS = 10 * MINUTE_MS;

function buildFormData(
  { document, timezone, dateOrder, excludedTypes = [] }: ImportRequest,
  isDryRun: boolean,
): FormData {
  const formData = new FormData();
  formData.append('dryRun', String(isDryRun));
  formData.append('timezone', timezone);
  formData.append('excludedTypes', excludedTypes.join(','));
  if (dateOrder) formData.append('dateOrder', dateOrder);
  formData.append('file', document.formPart);
  return formData;
}

export async function uploadImport(
  request: ImportRequest,
  { isDryRun, signal, onProgress }: UploadOptions,
): Promise<ImportResult> {
  if ((request.document.byteCount ?? 0) > MAX_IMPORT_BYTES) throw new RequestError('payload_too_large');
  onProgress(0);
  // The generated `importFile` accepts only a Blob, which React Native's FormData cannot send.
  return getData(
    client.post<ImportFileResponses, unknown, true>({
      url: '/imports' satisfies ImportFileData['url'],
      body: buildFormData(request, isDryRun),
      bodySerializer: null,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: IMPORT_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    }),
  );
}

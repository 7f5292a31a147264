import { COLLECTION_NAMES, type CollectionName } from '@/domain/sync';
import type { SyncRequest } from '@/lib/api/generated';
import { fakeApi } from './api';

type ServerRecords = Partial<Record<CollectionName, { id: string }[]>>;

/** Serves `POST /sync` with `initialRecords` as the history. Every upload is accepted. */
export function serveSync(initialRecords: ServerRecords = {}): void {
  const history: ServerRecords[] = [initialRecords];
  fakeApi.setHandler('POST /sync', ({ body }) => {
    const request = body as SyncRequest;
    history.push(request);
    const batches = history.slice(request.cursor ?? 0);
    const records = COLLECTION_NAMES.map(
      (name) => [name, batches.flatMap((batch) => batch[name] ?? [])] as const,
    );
    return { ...Object.fromEntries(records), cursor: history.length, hasMore: false, rejectedRecords: [] };
  });
}

export function listUploadedRecords(collection: CollectionName): { id: string }[] {
  return fakeApi.listRequests('POST /sync').flatMap(({ body }) => (body as ServerRecords)[collection] ?? []);
}

import { randomUUID } from 'node:crypto';
import { unescape as decodePercentEncoding } from 'node:querystring';
import { and, eq } from 'drizzle-orm';
import { MAX_IMPORT_FILE_NAME_LENGTH } from '@domain/imports';
import type { AppContext } from '../../context';
import { READ_COMMITTED, type Database } from '../../database/client';
import { imports } from '../../database/schema/imports';
import { ApiError } from '../../http/errors';
import { buildKeyset, createPage, type Page, type PageQuery } from '../../http/pagination';
import { getUser } from '../profile/repository';
import { lockSyncRevision, saveSyncRevisions } from '../sync/revisions';
import { getTimeSpan } from './entryStatistics';
import { processFile, type ImportRequest, type ProcessedFile } from './processFile';
import { createBatchWriter, deleteImportedEntries } from './repository';
import type { ImportOptions, ImportResult, ImportSummary } from './schemas';

/** Duplicates are filtered under the sync lock, so that concurrent uploads of one file store it once. */
function storeImport(
  database: Database,
  request: ImportRequest,
  fileName: string,
): Promise<ProcessedFile & { id: string | null }> {
  const { patientId, timezone, now } = request;
  return database.transaction(async (transaction) => {
    const id = randomUUID();
    const lockedRevision = await lockSyncRevision(transaction, patientId);
    const writeBatch = createBatchWriter(transaction, { patientId, importId: id, lockedRevision, now });
    const processedFile = await processFile(transaction, request, writeBatch);
    const timeSpan = getTimeSpan(processedFile.newStatistics);
    if (!timeSpan) return { id: null, ...processedFile };

    const { format } = processedFile;
    const { entryCounts, totalCount } = processedFile.newStatistics;
    await transaction
      .insert(imports)
      .values({ id, patientId, fileName, format, timezone, ...timeSpan, entryCounts, createdAt: now });
    await saveSyncRevisions(transaction, [{ patientId, latestRevision: lockedRevision + totalCount }]);
    return { id, ...processedFile };
  }, READ_COMMITTED);
}

export async function importFile(
  { database, getNow }: AppContext,
  patientId: string,
  file: { buffer: Buffer; originalname: string },
  { dryRun, dateOrder, excludedTypes = [], ...options }: ImportOptions,
): Promise<ImportResult> {
  const timezone = options.timezone ?? (await getUser(database, patientId)).timezone;
  const request = { patientId, bytes: file.buffer, timezone, dateOrder, excludedTypes, now: getNow() };
  // React Native percent-encodes the name of an uploaded file.
  const fileName = decodePercentEncoding(file.originalname).slice(0, MAX_IMPORT_FILE_NAME_LENGTH);
  const { fileStatistics, newStatistics, ...result } = dryRun
    ? { id: null, ...(await processFile(database, request)) }
    : await storeImport(database, request, fileName);
  return {
    ...result,
    ...(getTimeSpan(fileStatistics) ?? { firstOccurredAt: null, lastOccurredAt: null }),
    timezone,
    entryCounts: newStatistics.entryCounts,
    alertCounts: newStatistics.alertCounts,
  };
}

export async function listImports(
  { database }: AppContext,
  patientId: string,
  query: PageQuery,
): Promise<Page<ImportSummary>> {
  const keyset = buildKeyset({ time: imports.createdAt, id: imports.id }, query);
  const rows = await database
    .select()
    .from(imports)
    .where(and(eq(imports.patientId, patientId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return createPage(rows, query, (row) => ({ time: row.createdAt, id: row.id }));
}

export function undoImport(
  { database, getNow }: AppContext,
  patientId: string,
  importId: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const lockedRevision = await lockSyncRevision(transaction, patientId);
    const [{ affectedRows }] = await transaction
      .delete(imports)
      .where(and(eq(imports.id, importId), eq(imports.patientId, patientId)));
    if (affectedRows === 0) throw new ApiError('not_found', `Import ${importId} does not exist`);

    const write = { patientId, importId, lockedRevision, now: getNow() };
    const deletedCount = await deleteImportedEntries(transaction, write);
    await saveSyncRevisions(transaction, [{ patientId, latestRevision: lockedRevision + deletedCount }]);
  }, READ_COMMITTED);
}

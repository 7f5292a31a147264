import { randomUUID } from 'node:crypto';
import { unescape as decodePercentEncoding } from 'node:querystring';
import { and, eq } from 'drizzle-orm';
import { MAX_IMPORT_FILE_NAME_LENGTH } from '@domain/imports';
import type { AppContext } from '../../context';
import { READ_COMMITTED } from '../../database/client';
import { imports } from '../../database/schema/imports';
import { ApiError } from '../../http/errors';
import { buildKeyset, createPage, type Page, type PageQuery } from '../../http/pagination';
import { getUser } from '../profile/repository';
import { lockSyncRevision, saveSyncRevision } from '../sync/repository';
import { parseFile, type ParsedEntry } from './parseFile';
import { deleteImportedEntries, filterNewEntries, insertImportedEntries } from './repository';
import type { ImportOptions, ImportResult, ImportSummary } from './schemas';
import { countEntries, findResemblances, getTimeSpan } from './summary';

/** Duplicates are filtered under the sync lock, so that concurrent uploads of one file store it once. */
function storeImport(
  { database, getNow }: AppContext,
  patientId: string,
  source: Pick<ImportSummary, 'fileName' | 'format' | 'timezone'>,
  parsedEntries: ParsedEntry[],
): Promise<{ id: string | null; newEntries: ParsedEntry[] }> {
  return database.transaction(async (transaction) => {
    const lockedRevision = await lockSyncRevision(transaction, patientId);
    const newEntries = await filterNewEntries(transaction, patientId, parsedEntries);
    const timeSpan = getTimeSpan(newEntries);
    if (!timeSpan) return { id: null, newEntries };

    const id = randomUUID();
    const now = getNow();
    const { entryCounts } = countEntries(newEntries);
    await transaction
      .insert(imports)
      .values({ id, patientId, ...source, ...timeSpan, entryCounts, createdAt: now });
    await insertImportedEntries(transaction, { patientId, importId: id, lockedRevision, now }, newEntries);
    await saveSyncRevision(transaction, patientId, lockedRevision + newEntries.length);
    return { id, newEntries };
  }, READ_COMMITTED);
}

export async function importFile(
  context: AppContext,
  patientId: string,
  file: { buffer: Buffer; originalname: string },
  { dryRun, dateOrder, excludedTypes = [], ...options }: ImportOptions,
): Promise<ImportResult> {
  const { database, getNow } = context;
  const timezone = options.timezone ?? (await getUser(database, patientId)).timezone;
  const { entries, ...parseSummary } = await parseFile(file.buffer, { timezone, dateOrder, now: getNow() });
  const includedEntries = entries.filter((entry) => !excludedTypes.includes(entry.type));

  // React Native percent-encodes the name of an uploaded file.
  const fileName = decodePercentEncoding(file.originalname).slice(0, MAX_IMPORT_FILE_NAME_LENGTH);
  const { id, newEntries } = dryRun
    ? { id: null, newEntries: await filterNewEntries(database, patientId, includedEntries) }
    : await storeImport(
        context,
        patientId,
        { fileName, format: parseSummary.format, timezone },
        includedEntries,
      );

  return {
    id,
    timezone,
    ...parseSummary,
    ...(getTimeSpan(entries) ?? { firstOccurredAt: null, lastOccurredAt: null }),
    ...countEntries(newEntries),
    duplicateCount: includedEntries.length - newEntries.length,
    excludedCount: entries.length - includedEntries.length,
    resemblances: await findResemblances(database, patientId, includedEntries, newEntries),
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
    await saveSyncRevision(transaction, patientId, lockedRevision + deletedCount);
  }, READ_COMMITTED);
}

import type { EntryType } from '@domain/entries';
import type { QueryExecutor } from '../../database/client';
import { createDuplicateFilter } from './duplicates';
import { addToStatistics, createEntryStatistics, type EntryStatistics } from './entryStatistics';
import { parseFile, type ParsedEntry, type ParsedFile, type ParseOptions } from './parseFile';
import type { BatchWriter } from './repository';
import { findResemblances, hasResemblanceType } from './resemblances';
import type { Resemblance } from './schemas';

export interface ImportRequest extends ParseOptions {
  patientId: string;
  bytes: Buffer;
  excludedTypes: EntryType[];
}

export interface ProcessedFile extends ParsedFile {
  /** Of all valid entries in the file. */
  fileStatistics: EntryStatistics;
  /** Of the entries that are neither excluded nor duplicates. */
  newStatistics: EntryStatistics;
  excludedCount: number;
  duplicateCount: number;
  resemblances: Resemblance[];
}

/** Compares the file with the stored entries, and passes the new ones to `writeBatch`. A preview omits that. */
export async function processFile(
  executor: QueryExecutor,
  { patientId, bytes, excludedTypes, ...parseOptions }: ImportRequest,
  writeBatch?: BatchWriter,
): Promise<ProcessedFile> {
  const filterDuplicates = createDuplicateFilter(executor, patientId);
  const fileStatistics = createEntryStatistics();
  const newStatistics = createEntryStatistics();
  const fileAmounts: ParsedEntry[] = [];
  const newAmounts: ParsedEntry[] = [];
  let includedCount = 0;

  const parsedFile = await parseFile(bytes, parseOptions, async (batch) => {
    const includedEntries = batch.filter((entry) => !excludedTypes.includes(entry.type));
    const newEntries = await filterDuplicates(includedEntries);
    await writeBatch?.(newEntries);
    includedCount += includedEntries.length;
    addToStatistics(fileStatistics, batch);
    addToStatistics(newStatistics, newEntries);
    fileAmounts.push(...includedEntries.filter(hasResemblanceType));
    newAmounts.push(...newEntries.filter(hasResemblanceType));
  });

  return {
    ...parsedFile,
    fileStatistics,
    newStatistics,
    excludedCount: fileStatistics.totalCount - includedCount,
    duplicateCount: includedCount - newStatistics.totalCount,
    resemblances: await findResemblances(executor, patientId, fileAmounts, newAmounts),
  };
}

import { and, eq, inArray, max, min } from 'drizzle-orm';
import { DAY_MS, getLocalDate } from '@domain/calendar';
import { ENTRY_TYPES } from '@domain/entries';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { matchWindow } from '../../database/expressions';
import { entries } from '../../database/schema/records';
import type { FileDownload } from '../../http/route';
import { getUser } from '../profile/repository';
import { formatLogbookRows, LOGBOOK_CSV_HEADER } from './formats/evenday';

/** About 2,000 sensor readings. */
const PAGE_DURATION_MS = 7 * DAY_MS;

/** Pages by time window, which the report index serves, and holds no connection while the client reads. */
async function* generateCsvChunks(
  database: Database,
  patientId: string,
  timeZone: string,
): AsyncGenerator<string> {
  const isPatientEntry = and(eq(entries.patientId, patientId), inArray(entries.type, ENTRY_TYPES));
  const [timeSpan] = await database
    .select({ first: min(entries.occurredAt), last: max(entries.occurredAt) })
    .from(entries)
    .where(isPatientEntry);
  yield LOGBOOK_CSV_HEADER;
  if (!timeSpan?.first || !timeSpan.last) return;

  for (
    let startMs = Date.parse(timeSpan.first);
    startMs <= Date.parse(timeSpan.last);
    startMs += PAGE_DURATION_MS
  ) {
    const rows = await database
      .select()
      .from(entries, { forceIndex: 'entries_report' })
      .where(
        and(isPatientEntry, matchWindow(entries.occurredAt, { startMs, endMs: startMs + PAGE_DURATION_MS })),
      )
      .orderBy(entries.occurredAt, entries.id);
    if (rows.length > 0) yield formatLogbookRows(rows, timeZone);
  }
}

export async function exportLogbook(
  { database, getNow }: AppContext,
  patientId: string,
): Promise<FileDownload> {
  const { timezone } = await getUser(database, patientId);
  return {
    fileName: `evenday-logbook-${getLocalDate(getNow().getTime(), timezone)}.csv`,
    chunks: generateCsvChunks(database, patientId, timezone),
  };
}

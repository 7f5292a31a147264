import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import { getDateWindow, getLocalDate, type LocalDate } from '@domain/calendar';
import { ENTRY_TYPES, type EntryType } from '@domain/entries';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { matchWindow } from '../../database/expressions';
import { consentedEntries } from '../../database/schema/consentViews';
import type { Page } from '../../http/pagination';
import { authorizeClinicianRead, matchParties } from '../careLinks/clinicianAccess';
import type { CareLinkParties } from '../careLinks/repository';
import type { Entry } from '../sync/recordSchemas';
import type { LogbookDay, LogbookQuery } from './schemas';

/** A page ends with the local day that contains its entry of this rank. */
export const MIN_LOGBOOK_PAGE_SIZE = 100;

interface EntryFilter {
  parties: CareLinkParties;
  types: readonly EntryType[];
}

/** Returns the newest `limit` entry times, descending. The index orders by time only within a type. */
async function listLatestTimesMs(
  database: Database,
  { parties, types }: EntryFilter,
  beforeMs: number | null,
  limit: number,
): Promise<number[]> {
  const timeCondition =
    beforeMs === null ? undefined : lt(consentedEntries.occurredAt, new Date(beforeMs).toISOString());
  const rowsByType = await Promise.all(
    types.map((type) =>
      database
        .select({ occurredAt: consentedEntries.occurredAt })
        .from(consentedEntries)
        .where(and(matchParties(consentedEntries, parties), eq(consentedEntries.type, type), timeCondition))
        .orderBy(desc(consentedEntries.occurredAt))
        .limit(limit),
    ),
  );
  const timesMs = rowsByType.flat().map((row) => Date.parse(row.occurredAt));
  return timesMs.sort((left, right) => right - left).slice(0, limit);
}

function groupEntriesByDate(entries: Entry[], timezone: string): LogbookDay[] {
  const daysByDate = new Map<LocalDate, LogbookDay>();
  for (const entry of entries) {
    const date = getLocalDate(Date.parse(entry.occurredAt), timezone);
    const day = daysByDate.get(date) ?? { date, entries: [] };
    day.entries.push(entry);
    daysByDate.set(date, day);
  }
  return [...daysByDate.values()];
}

/** Returns whole days in the patient's time zone, newest first, so that no day's totals span two pages. */
export async function getLogbookPage(
  context: AppContext,
  parties: CareLinkParties,
  query: LogbookQuery,
): Promise<Page<LogbookDay>> {
  const { database } = context;
  const { timezone } = await authorizeClinicianRead(context, parties, 'logbook');
  const filter: EntryFilter = { parties, types: query.type ? [query.type] : ENTRY_TYPES };
  const endDate = query.cursor ?? query.endDate;
  const beforeMs = endDate ? getDateWindow(endDate, endDate, timezone).endMs : null;

  const timesMs = await listLatestTimesMs(database, filter, beforeMs, MIN_LOGBOOK_PAGE_SIZE);
  if (timesMs.length === 0) return { items: [], nextCursor: null };
  const window = getDateWindow(
    getLocalDate(Math.min(...timesMs), timezone),
    getLocalDate(Math.max(...timesMs), timezone),
    timezone,
  );

  const entries = await database
    .select()
    .from(consentedEntries)
    .where(
      and(
        matchParties(consentedEntries, parties),
        inArray(consentedEntries.type, filter.types),
        matchWindow(consentedEntries.occurredAt, window),
      ),
    )
    .orderBy(desc(consentedEntries.occurredAt), consentedEntries.id);
  const [nextTimeMs] = await listLatestTimesMs(database, filter, window.startMs, 1);
  return {
    items: groupEntriesByDate(entries, timezone),
    nextCursor: nextTimeMs === undefined ? null : getLocalDate(nextTimeMs, timezone),
  };
}

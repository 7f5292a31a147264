import { and, count, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { TimeWindow } from '@domain/calendar';
import type { GlucoseContext } from '@domain/entries';
import type {
  HistogramBin,
  ReportEntry,
  ReportMoodLog,
  ReportReading,
  ReportRecords,
} from '@domain/report/input';
import { getPeriodWindow, getPreviousPeriod, type ReportPeriod } from '@domain/report/period';
import type { Database } from '../../database/client';
import { matchWindow, selectEpochMs } from '../../database/expressions';
import { consentedEntries, consentedMoodLogs } from '../../database/schema/consentViews';
import { entries, moodLogs } from '../../database/schema/records';
import { matchParties } from '../careLinks/clinicianAccess';
import type { CareLinkParties } from '../careLinks/repository';

/** A table or its consent view, with the filter that selects one patient's rows. */
interface PatientRows<Table> {
  table: Table;
  patientFilter: SQL | undefined;
}

type EntryRows = PatientRows<typeof entries | typeof consentedEntries>;
type MoodLogRows = PatientRows<typeof moodLogs | typeof consentedMoodLogs>;

type ReadingTuple = [occurredAtMs: number, valueMgdl: number, glucoseContext: GlucoseContext | null];

export interface RecordSources {
  entries: EntryRows;
  moodLogs: MoodLogRows;
}

export function getOwnSources(patientId: string): RecordSources {
  return {
    entries: { table: entries, patientFilter: eq(entries.patientId, patientId) },
    moodLogs: { table: moodLogs, patientFilter: eq(moodLogs.patientId, patientId) },
  };
}

export function getConsentedSources(parties: CareLinkParties): RecordSources {
  return {
    entries: { table: consentedEntries, patientFilter: matchParties(consentedEntries, parties) },
    moodLogs: { table: consentedMoodLogs, patientFilter: matchParties(consentedMoodLogs, parties) },
  };
}

const parseReadingTuples: (json: string) => ReadingTuple[] = JSON.parse;

/**
 * Selects one JSON array, because mapping one row per reading takes four times the CPU time in Node.
 * group_concat builds it in half the time of json_arrayagg. Numbers and enum values need no escaping.
 */
async function listReadings(
  database: Database,
  { table, patientFilter }: EntryRows,
  window: TimeWindow,
): Promise<ReportReading[]> {
  const context = sql`ifnull(concat('"', ${table.glucoseContext}, '"'), 'null')`;
  const tuple = sql`'[', ${selectEpochMs(table.occurredAt)}, ',', ${table.value}, ',', ${context}, ']'`;
  const [row] = await database
    .select({ tuples: sql<string | null>`group_concat(${tuple})` })
    .from(table)
    .where(and(patientFilter, eq(table.type, 'glucose'), matchWindow(table.occurredAt, window)));
  return parseReadingTuples(`[${row?.tuples ?? ''}]`).map(([occurredAtMs, valueMgdl, glucoseContext]) => ({
    occurredAtMs,
    valueMgdl,
    glucoseContext,
  }));
}

function getHistogram(
  database: Database,
  { table, patientFilter }: EntryRows,
  window: TimeWindow,
): Promise<HistogramBin[]> {
  return database
    .select({ valueMgdl: table.value, readingCount: count() })
    .from(table)
    .where(and(patientFilter, eq(table.type, 'glucose'), matchWindow(table.occurredAt, window)))
    .groupBy(table.value);
}

function listOtherEntries(
  database: Database,
  { table, patientFilter }: EntryRows,
  window: TimeWindow,
): Promise<ReportEntry[]> {
  const periodFilter = and(
    inArray(table.type, ['carbs', 'insulin', 'activity', 'medication']),
    matchWindow(table.occurredAt, window),
  );
  return database
    .select({
      occurredAtMs: selectEpochMs(table.occurredAt),
      type: table.type,
      value: table.value,
      unit: table.unit,
      insulinActionClass: table.insulinActionClass,
      medicationName: table.medicationName,
    })
    .from(table)
    .where(and(patientFilter, or(periodFilter, eq(table.type, 'a1c'))));
}

function listMoodLogs(
  database: Database,
  { table, patientFilter }: MoodLogRows,
  window: TimeWindow,
): Promise<ReportMoodLog[]> {
  return database
    .select({ occurredAtMs: selectEpochMs(table.occurredAt), score: table.score })
    .from(table)
    .where(and(patientFilter, matchWindow(table.occurredAt, window)));
}

export async function loadReportRecords(
  database: Database,
  sources: RecordSources,
  period: ReportPeriod,
): Promise<ReportRecords> {
  const window = getPeriodWindow(period);
  const [readings, previousHistogram, otherEntries, periodMoodLogs] = await Promise.all([
    listReadings(database, sources.entries, window),
    getHistogram(database, sources.entries, getPeriodWindow(getPreviousPeriod(period))),
    listOtherEntries(database, sources.entries, window),
    listMoodLogs(database, sources.moodLogs, window),
  ]);
  return { readings, previousHistogram, entries: otherEntries, moodLogs: periodMoodLogs };
}

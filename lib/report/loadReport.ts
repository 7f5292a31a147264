import type { TimeWindow } from '@/domain/calendar';
import type { GlucoseContext } from '@/domain/entries';
import type { TargetRange } from '@/domain/glucose';
import { buildReport, type Report } from '@/domain/report/buildReport';
import type { HistogramBin, ReportEntry, ReportMoodLog, ReportReading } from '@/domain/report/input';
import { getPeriodWindow, getPreviousPeriod, type ReportPeriod } from '@/domain/report/period';
import type { RecordStore } from '@/lib/sync/recordStore';

type ReadingTuple = [occurredAtMs: number, valueMgdl: number, glucoseContext: GlucoseContext | null];

const WINDOW_FILTER = 'occurred_at >= ? AND occurred_at < ?';
const READINGS_SOURCE = `records WHERE collection = 'entries' AND type = 'glucose' AND ${WINDOW_FILTER}`;
const ENTRY_OBJECT = `json_object('occurredAtMs', occurred_at, 'type', type, 'value', value, 'unit', json ->> 'unit',
  'insulinActionClass', insulin_action_class, 'medicationName', json ->> 'medicationName')`;

/** Selects all rows as one JSON text, which is much faster than a native object for each of 26,000 readings. */
async function selectJsonArray<Item>(
  recordStore: RecordStore,
  itemSql: string,
  sourceSql: string,
  { startMs, endMs }: TimeWindow,
): Promise<Item[]> {
  const [row] = await recordStore.selectRows<{ items: string }>({
    sql: `SELECT json_group_array(${itemSql}) AS items FROM ${sourceSql}`,
    params: [startMs, endMs],
  });
  return JSON.parse(row?.items ?? '[]') as Item[];
}

async function listReadings(recordStore: RecordStore, window: TimeWindow): Promise<ReportReading[]> {
  const tupleSql = 'json_array(occurred_at, cast(value AS INTEGER), glucose_context)';
  const tuples = await selectJsonArray<ReadingTuple>(recordStore, tupleSql, READINGS_SOURCE, window);
  return tuples.map(([occurredAtMs, valueMgdl, glucoseContext]) => ({
    occurredAtMs,
    valueMgdl,
    glucoseContext,
  }));
}

function getHistogram(recordStore: RecordStore, window: TimeWindow): Promise<HistogramBin[]> {
  return selectJsonArray(
    recordStore,
    `json_object('valueMgdl', value, 'readingCount', reading_count)`,
    `(SELECT value, count(*) AS reading_count FROM ${READINGS_SOURCE} GROUP BY value)`,
    window,
  );
}

function listEntries(
  recordStore: RecordStore,
  typeFilter: string,
  window: TimeWindow,
): Promise<ReportEntry[]> {
  const sourceSql = `records WHERE collection = 'entries' AND ${typeFilter} AND ${WINDOW_FILTER}`;
  return selectJsonArray(recordStore, ENTRY_OBJECT, sourceSql, window);
}

function listMoodLogs(recordStore: RecordStore, window: TimeWindow): Promise<ReportMoodLog[]> {
  return selectJsonArray(
    recordStore,
    `json_object('occurredAtMs', occurred_at, 'score', json ->> 'score')`,
    `records WHERE collection = 'moodLogs' AND ${WINDOW_FILTER}`,
    window,
  );
}

/** Builds the report from the records on this phone, pending ones included. */
export async function loadReport(
  recordStore: RecordStore,
  period: ReportPeriod,
  targetRange: TargetRange,
): Promise<Report> {
  const window = getPeriodWindow(period);
  const [readings, previousHistogram, treatments, labResults, moodLogs] = await Promise.all([
    listReadings(recordStore, window),
    getHistogram(recordStore, getPeriodWindow(getPreviousPeriod(period))),
    listEntries(recordStore, `type IN ('carbs', 'insulin', 'activity', 'medication')`, window),
    listEntries(recordStore, `type = 'a1c'`, { ...window, startMs: 0 }),
    listMoodLogs(recordStore, window),
  ]);
  const entries = [...treatments, ...labResults];
  return buildReport({ period, targetRange, readings, previousHistogram, entries, moodLogs });
}

import { getLocalDate, type LocalDate } from '@/domain/calendar';
import type { EntryType } from '@/domain/entries';
import type { Entry } from '@/lib/api/generated';

export interface DayHeaderRow {
  kind: 'dayHeader';
  date: LocalDate;
  entries: Entry[];
}

export interface SensorSummaryRow {
  kind: 'sensorSummary';
  date: LocalDate;
  valuesMgdl: number[];
  isExpanded: boolean;
}

type DayItem = SensorSummaryRow | { kind: 'entry'; entry: Entry };

/** `isFirst` and `isLast` give a row's position in its day's card. */
export type LogbookRow = { key: string } & (DayHeaderRow | (DayItem & { isFirst: boolean; isLast: boolean }));

/** A day with at most this many imported readings is taken to come from a meter. */
const MAX_DAILY_METER_READING_COUNT = 15;

function isImportedReading(entry: Entry): boolean {
  return entry.type === 'glucose' && entry.source === 'import';
}

export function separateSensorReadings(dayEntries: Entry[]): {
  sensorReadings: Entry[];
  otherEntries: Entry[];
} {
  const importedReadings = dayEntries.filter(isImportedReading);
  return importedReadings.length > MAX_DAILY_METER_READING_COUNT
    ? {
        sensorReadings: importedReadings,
        otherEntries: dayEntries.filter((entry) => !isImportedReading(entry)),
      }
    : { sensorReadings: [], otherEntries: dayEntries };
}

export function listValues(entries: Entry[], type: EntryType): number[] {
  return entries.filter((entry) => entry.type === type).map((entry) => entry.value);
}

/** Days and their entries keep the order of `entries`. */
export function groupEntriesByDate(entries: Entry[], timeZone: string): Map<LocalDate, Entry[]> {
  const entriesByDate = new Map<LocalDate, Entry[]>();
  for (const entry of entries) {
    const date = getLocalDate(Date.parse(entry.occurredAt), timeZone);
    const dayEntries = entriesByDate.get(date);
    if (dayEntries) dayEntries.push(entry);
    else entriesByDate.set(date, [entry]);
  }
  return entriesByDate;
}

/** Sensor readings come last, so that expanding hundreds of them does not push the other entries away. */
function buildDayItems(date: LocalDate, entries: Entry[], isExpanded: boolean): DayItem[] {
  const createEntryItem = (entry: Entry): DayItem => ({ kind: 'entry', entry });
  const { sensorReadings, otherEntries } = separateSensorReadings(entries);
  if (sensorReadings.length === 0) return entries.map(createEntryItem);
  return [
    ...otherEntries.map(createEntryItem),
    { kind: 'sensorSummary', date, valuesMgdl: listValues(sensorReadings, 'glucose'), isExpanded },
    ...(isExpanded ? sensorReadings.map(createEntryItem) : []),
  ];
}

/** Flattens `entries`, newest first, into the rows of the list. */
export function buildLogbookRows(
  entries: Entry[],
  timeZone: string,
  expandedDates: LocalDate[],
): LogbookRow[] {
  return [...groupEntriesByDate(entries, timeZone)].flatMap(([date, dayEntries]): LogbookRow[] => [
    { kind: 'dayHeader', key: date, date, entries: dayEntries },
    ...buildDayItems(date, dayEntries, expandedDates.includes(date)).map((item, index, items) => ({
      ...item,
      key: item.kind === 'entry' ? item.entry.id : `${date}/sensor`,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

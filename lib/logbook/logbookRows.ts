import type { LocalDate } from '@/domain/calendar';
import type { Entry } from '@/lib/api/generated';
import { groupEntriesByDate, listValues, separateSensorReadings } from '@/lib/entries/entryGroups';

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

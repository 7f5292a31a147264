import { getLocalDate, type LocalDate } from '@/domain/calendar';
import type { EntryType } from '@/domain/entries';
import type { Entry } from '@/lib/api/generated';

/** The types whose values add up to a daily total. */
export const TOTAL_TYPES = ['carbs', 'insulin', 'activity'] as const;
export type TotalType = (typeof TOTAL_TYPES)[number];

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

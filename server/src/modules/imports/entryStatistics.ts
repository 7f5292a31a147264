import { getGlucoseAlertLevel } from '@domain/glucose';
import type { ParsedEntry } from './parseFile';
import type { ImportResult } from './schemas';

export interface EntryStatistics extends Pick<ImportResult, 'entryCounts' | 'alertCounts'> {
  totalCount: number;
  firstTimeMs: number;
  lastTimeMs: number;
}

export function createEntryStatistics(): EntryStatistics {
  return {
    totalCount: 0,
    entryCounts: { glucose: 0, carbs: 0, insulin: 0, activity: 0, medication: 0, a1c: 0 },
    alertCounts: { low: 0, high: 0 },
    firstTimeMs: Infinity,
    lastTimeMs: -Infinity,
  };
}

export function addToStatistics(statistics: EntryStatistics, entries: ParsedEntry[]): void {
  statistics.totalCount += entries.length;
  for (const { type, value, occurredAtMs } of entries) {
    statistics.entryCounts[type] += 1;
    const alertLevel = type === 'glucose' ? getGlucoseAlertLevel(value) : null;
    if (alertLevel) statistics.alertCounts[alertLevel] += 1;
    statistics.firstTimeMs = Math.min(statistics.firstTimeMs, occurredAtMs);
    statistics.lastTimeMs = Math.max(statistics.lastTimeMs, occurredAtMs);
  }
}

export function getTimeSpan(
  statistics: EntryStatistics,
): { firstOccurredAt: Date; lastOccurredAt: Date } | null {
  if (statistics.totalCount === 0) return null;
  return {
    firstOccurredAt: new Date(statistics.firstTimeMs),
    lastOccurredAt: new Date(statistics.lastTimeMs),
  };
}

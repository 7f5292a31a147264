import { randomUUID } from 'node:crypto';
import { UNITS_BY_ENTRY_TYPE } from '@/domain/entries';
import type { Entry, SyncResult } from '@/lib/api/generated';

/** Returns the time `offsetMs` from now in ISO 8601. */
export function getTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildEntry({ type = 'glucose', ...overrides }: Partial<Entry> = {}): Entry {
  const now = getTimestamp();
  return {
    id: randomUUID(),
    type,
    value: 120,
    unit: UNITS_BY_ENTRY_TYPE[type][0],
    source: 'manual',
    occurredAt: now,
    createdAt: now,
    updatedAt: now,
    note: null,
    glucoseContext: null,
    insulinName: null,
    rxcui: null,
    insulinActionClass: null,
    activityKind: null,
    medicationName: null,
    ...overrides,
  };
}

export function buildSyncResult(overrides: Partial<SyncResult> = {}): SyncResult {
  return {
    cursor: 1,
    hasMore: false,
    entries: [],
    moodLogs: [],
    reminders: [],
    rejectedRecords: [],
    ...overrides,
  };
}

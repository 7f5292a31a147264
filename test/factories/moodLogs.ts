import { randomUUID } from 'node:crypto';
import type { MoodLog } from '@/lib/api/generated';
import { getTimestamp } from './records';

export function buildMoodLog(overrides: Partial<MoodLog> = {}): MoodLog {
  const now = getTimestamp();
  return { id: randomUUID(), score: 4, tags: [], note: null, occurredAt: now, updatedAt: now, ...overrides };
}

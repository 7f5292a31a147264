import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { sendRequest, type Caller } from '../support/requests';
import { clock } from '../support/testServer';

/** A record as JSON, in a request or a response. */
export type RecordJson = { id: string; updatedAt: string } & Record<string, unknown>;

const recordListSchema = z.array(z.looseObject({ id: z.string(), updatedAt: z.string() }));

const syncJsonSchema = z.object({
  cursor: z.number(),
  hasMore: z.boolean(),
  entries: recordListSchema,
  moodLogs: recordListSchema,
  reminders: recordListSchema,
  rejectedRecords: z.array(z.object({ id: z.string(), code: z.string() })),
});

export function buildEntry(overrides: Partial<RecordJson> = {}): RecordJson {
  const now = clock.getTimestamp();
  return {
    id: randomUUID(),
    type: 'glucose',
    value: 120,
    unit: 'mgdl',
    source: 'manual',
    occurredAt: now,
    updatedAt: now,
    ...overrides,
  };
}

export function buildMoodLog(overrides: Partial<RecordJson> = {}): RecordJson {
  const now = clock.getTimestamp();
  return { id: randomUUID(), score: 4, tags: [], occurredAt: now, updatedAt: now, ...overrides };
}

export function buildReminder(overrides: Partial<RecordJson> = {}): RecordJson {
  return {
    id: randomUUID(),
    type: 'glucose_check',
    label: '',
    time: '09:00',
    weekdays: [1, 3],
    enabled: true,
    updatedAt: clock.getTimestamp(),
    ...overrides,
  };
}

export function buildDeletion(id: string): RecordJson {
  return { id, updatedAt: clock.getTimestamp(), deletedAt: clock.getTimestamp() };
}

/** Calls `POST /sync`, from the start of the history unless `body` has a cursor. */
export async function postSync(patient: Caller, body: object = {}): Promise<z.output<typeof syncJsonSchema>> {
  const response = await sendRequest(patient, 'post', '/sync', { cursor: null, ...body });
  if (response.status !== 200) throw new Error(`POST /sync returned ${response.status}: ${response.text}`);
  return syncJsonSchema.parse(response.body);
}

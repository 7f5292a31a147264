import { z } from 'zod';
import { isoTimestampSchema, timestampSchema } from '../../http/schemas';
import {
  changeHeaderSchema,
  entryFieldsSchema,
  entrySchema,
  moodLogFieldsSchema,
  moodLogSchema,
  reminderFieldsSchema,
  reminderSchema,
  tombstoneSchema,
} from './recordSchemas';

export const MAX_UPLOADED_RECORD_COUNT = 5000;

/** Documents the full record, but validates only `id` here: an invalid record must not fail the request. */
function createChangeListSchema(fieldsSchema: z.ZodObject): z.ZodDefault<z.ZodType<{ id: string }[]>> {
  const changeSchema = z.union([
    changeHeaderSchema.extend(fieldsSchema.shape),
    changeHeaderSchema.extend({ deletedAt: isoTimestampSchema }),
  ]);
  const { anyOf } = z.toJSONSchema(changeSchema, { io: 'input' });
  return z
    .array(z.looseObject({ id: z.string().max(100) }))
    .max(MAX_UPLOADED_RECORD_COUNT)
    .meta({ type: 'array', items: { anyOf }, maxItems: MAX_UPLOADED_RECORD_COUNT })
    .default([]);
}

export const syncRequestSchema = z
  .object({
    cursor: z
      .int()
      .min(0)
      .nullable()
      .default(null)
      .describe('From the previous response; null on the first sync.'),
    clientTime: timestampSchema.optional().describe("The client's clock, used to correct each updatedAt."),
    includeRecentEntries: z
      .boolean()
      .optional()
      .describe('Adds the last 3 days of entries to this page. A later page repeats them.'),
    entries: createChangeListSchema(entryFieldsSchema),
    moodLogs: createChangeListSchema(moodLogFieldsSchema),
    reminders: createChangeListSchema(reminderFieldsSchema),
  })
  .meta({ id: 'SyncRequest' });
export type SyncRequest = z.output<typeof syncRequestSchema>;

const rejectionCodeSchema = z
  .enum(['invalid_record', 'value_out_of_range', 'time_out_of_range'])
  .meta({ id: 'RejectionCode' });
export type RejectionCode = z.output<typeof rejectionCodeSchema>;

// `register` replaces `meta` here, which would return an uncompiled copy.
export const syncResultSchema = z
  .compile(
    z.object({
      cursor: z.int(),
      hasMore: z.boolean(),
      entries: z.array(z.union([entrySchema, tombstoneSchema])),
      moodLogs: z.array(z.union([moodLogSchema, tombstoneSchema])),
      reminders: z.array(z.union([reminderSchema, tombstoneSchema])),
      rejectedRecords: z.array(z.object({ id: z.string(), code: rejectionCodeSchema })),
    }),
  )
  .register(z.globalRegistry, { id: 'SyncResult' });
export type SyncResult = z.output<typeof syncResultSchema>;

import { z } from 'zod';
import { MAX_REPORT_NOTE_LENGTH, MODERATION_ACTIONS, REPORT_REASONS } from '@domain/community';
import { createPageSchema, pageQuerySchema } from '../../http/pagination';
import { createOptionalTextSchema, idSchema } from '../../http/schemas';
import { postSchema } from '../community/schemas';

export const reportRequestSchema = z.object({
  reason: createOptionalTextSchema(MAX_REPORT_NOTE_LENGTH).meta({
    description: `One of ${REPORT_REASONS.join(', ')}. Any other text counts as "other" and is shown to moderators.`,
  }),
});

export const queueQuerySchema = pageQuerySchema.extend({
  /** `pending` awaits a review. `hidden` was hidden by a moderator and can still be restored. */
  state: z.enum(['pending', 'hidden']).default('pending'),
});
export type QueueQuery = z.output<typeof queueQuerySchema>;

const queueItemSchema = z
  .object({
    ...postSchema.shape,
    reportCount: z.int(),
    reasons: z.array(z.object({ reason: z.enum(REPORT_REASONS), count: z.int() })),
    notes: z.array(z.string()),
  })
  .meta({ id: 'ModerationQueueItem' });
export type QueueItem = z.output<typeof queueItemSchema>;

export const queuePageSchema = createPageSchema(queueItemSchema).meta({ id: 'ModerationQueuePage' });

export const actionRequestSchema = z.object({ postId: idSchema, action: z.enum(MODERATION_ACTIONS) });
export type ActionRequest = z.output<typeof actionRequestSchema>;

const actionRecordSchema = z
  .object({
    id: idSchema,
    /** Null after the author deleted the post or their account. */
    postId: idSchema.nullable(),
    /** Null after the moderator deleted their account. */
    moderatorAlias: z.string().nullable(),
    action: z.enum(MODERATION_ACTIONS),
    reportCount: z.int(),
    createdAt: z.date(),
  })
  .meta({ id: 'ModerationActionRecord' });
export type ActionRecord = z.output<typeof actionRecordSchema>;

export const actionPageSchema = createPageSchema(actionRecordSchema).meta({ id: 'ModerationActionPage' });

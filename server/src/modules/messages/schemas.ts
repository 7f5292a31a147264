import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '@domain/messages';
import { SPECIALTIES } from '@domain/profile';
import { createPageSchema, pageQuerySchema } from '../../http/pagination';
import { idSchema } from '../../http/schemas';

export const messageSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    sequenceNumber: z.int().describe('The position in the thread, counted from 1 without gaps.'),
    senderId: idSchema,
    text: z.string(),
    sentAt: z.date(),
    readAt: z.date().nullable(),
  })
  .meta({ id: 'Message' });
export type Message = z.output<typeof messageSchema>;

export const threadSchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    clinicianId: idSchema,
    participant: z
      .object({
        id: idSchema,
        displayName: z.string(),
        specialty: z.enum(SPECIALTIES).nullable(),
        organization: z.string().nullable(),
      })
      .describe('The member who is not the caller. A patient has no specialty or organization.'),
    isReadOnly: z.boolean().describe('True while the members have no active care link.'),
    unreadCount: z.int().describe('0 in a read-only thread, whose messages cannot be marked as read.'),
    lastMessageAt: z.date().nullable(),
    lastMessage: z.union([messageSchema, z.null()]),
  })
  .meta({ id: 'Thread' });
export type Thread = z.output<typeof threadSchema>;

export const threadPageSchema = createPageSchema(threadSchema).meta({ id: 'ThreadPage' });

export const messagePageQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,10}$/, 'Expected the nextCursor of a previous page')
    .transform(Number)
    .optional(),
});
export type MessagePageQuery = z.output<typeof messagePageQuerySchema>;

export const messagePageSchema = createPageSchema(messageSchema)
  .extend({ thread: threadSchema })
  .meta({ id: 'MessagePage' });
export type MessagePage = z.output<typeof messagePageSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadMessageCount' });

export const sendMessageRequestSchema = z
  .object({
    id: idSchema.describe('Chosen by the client. A retry with the same ID returns the stored message.'),
    threadId: idSchema,
    text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  })
  .meta({ id: 'SendMessageRequest' });
export type SendMessageRequest = z.output<typeof sendMessageRequestSchema>;

export const readMessagesRequestSchema = z
  .object({
    threadId: idSchema,
    throughSequenceNumber: z.int().min(1).describe('The newest message that the reader has on screen.'),
  })
  .meta({ id: 'ReadMessagesRequest' });
export type ReadMessagesRequest = z.output<typeof readMessagesRequestSchema>;

export const newMessageEvent = { name: 'message:new', payload: messageSchema };

export const readReceiptEvent = {
  name: 'message:read',
  payload: z
    .object({ ...readMessagesRequestSchema.shape, readerId: idSchema, readAt: z.date() })
    .meta({ id: 'ReadReceipt' }),
};

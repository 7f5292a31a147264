import { z } from 'zod';
import { AI_CHAT_ROLES, MAX_AI_CHAT_MESSAGE_LENGTH } from '@domain/aiChat';
import { RESPONSE_TYPES } from '@domain/screening/categories';
import { idSchema } from '../../http/schemas';

export const responseTypeSchema = z.enum(RESPONSE_TYPES).meta({ id: 'ScreeningResponseType' });

const aiChatMessageSchema = z
  .object({
    id: idSchema,
    role: z.enum(AI_CHAT_ROLES),
    text: z.string(),
    /** For `crisis` and `urgent_medical`, the app shows the help card after this message. */
    responseType: responseTypeSchema,
    at: z.date(),
  })
  .meta({ id: 'AiChatMessage' });
export type AiChatMessage = z.output<typeof aiChatMessageSchema>;

export const aiChatSchema = z
  .object({ isAvailable: z.boolean(), hasAgreed: z.boolean(), messages: z.array(aiChatMessageSchema) })
  .meta({ id: 'AiChat' });
export type AiChat = z.output<typeof aiChatSchema>;

export const aiChatRequestSchema = z.object({
  /** A retry with the same ID stores no second copy. */
  id: idSchema.optional(),
  text: z.string().trim().min(1).max(MAX_AI_CHAT_MESSAGE_LENGTH),
});
export type AiChatRequest = z.output<typeof aiChatRequestSchema>;

export const aiChatResultSchema = z
  .object({
    responseType: responseTypeSchema,
    /** The whole history, oldest first, including the new message and its reply. */
    messages: z.array(aiChatMessageSchema),
  })
  .meta({ id: 'AiChatResult' });
export type AiChatResult = z.output<typeof aiChatResultSchema>;

import { z } from 'zod';
import { ACTIVITY_KINDS, GLUCOSE_CONTEXTS } from '@domain/entries';
import { MAX_TRANSCRIPT_LENGTH } from '@domain/voice/limits';
import { DRAFT_UNITS, VOICE_ENTRY_TYPES } from '@domain/voice/types';
import { timestampSchema } from '../../http/schemas';
import { uploadedFileSchema } from '../../http/upload';

const MAX_LOCALE_LENGTH = 35;

export const voiceParseRequestSchema = z.object({
  file: uploadedFileSchema.optional(),
  body: z.object({
    text: z.string().trim().min(1).max(MAX_TRANSCRIPT_LENGTH).optional(),
    locale: z
      .string()
      .max(MAX_LOCALE_LENGTH)
      .optional()
      .meta({ description: "A language tag such as `es` or `en-US`. Defaults to the user's language." }),
    recordedAt: timestampSchema.optional(),
  }),
});

export type VoiceParseRequest = z.output<typeof voiceParseRequestSchema>;

const voiceDraftSchema = z
  .object({
    type: z.enum(VOICE_ENTRY_TYPES),
    value: z
      .number()
      .nullable()
      .meta({ description: 'As spoken, and not range-checked. Null when no value was said.' }),
    unit: z.enum(DRAFT_UNITS),
    occurredAt: z.iso.datetime(),
    isTimeApproximate: z.boolean(),
    insulinName: z.string().nullable(),
    rxcui: z.string().nullable(),
    activityKind: z.enum(ACTIVITY_KINDS).nullable(),
    glucoseContext: z.enum(GLUCOSE_CONTEXTS).nullable(),
    span: z
      .object({ start: z.int(), end: z.int() })
      .meta({ description: 'UTF-16 offsets into `transcript`; `end` is exclusive.' }),
  })
  .meta({ id: 'VoiceDraft' });

export const voiceParseResultSchema = z
  .object({ transcript: z.string(), drafts: z.array(voiceDraftSchema) })
  .meta({ id: 'VoiceParseResult' });

export type VoiceParseResult = z.output<typeof voiceParseResultSchema>;

export const aiCapabilitiesSchema = z
  .object({ canTranscribe: z.boolean(), canChat: z.boolean() })
  .meta({ id: 'AiCapabilities' });

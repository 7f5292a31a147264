import { z } from 'zod';
import {
  ENTRY_SOURCES,
  ENTRY_TYPES,
  ENTRY_UNITS,
  GLUCOSE_CONTEXTS,
  INSULIN_ACTION_CLASSES,
  MAX_ENTRY_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@domain/entries';
import { MAX_MOOD_TAG_COUNT, MAX_MOOD_TAG_LENGTH, MOOD_SCORES } from '@domain/moods';
import { MAX_REMINDER_LABEL_LENGTH, REMINDER_TIME_PATTERN, REMINDER_TYPES } from '@domain/reminders';
import { MAX_BASE_VERSION_COUNT } from '@domain/sync';
import { createOptionalTextSchema, idSchema, isoTimestampSchema } from '../../http/schemas';

/** The fields that every uploaded record has. With `deletedAt`, all other fields are ignored. */
export const changeHeaderSchema = z.object({
  id: idSchema,
  updatedAt: isoTimestampSchema,
  deletedAt: isoTimestampSchema.nullish(),
  baseVersions: z
    .array(isoTimestampSchema)
    .max(MAX_BASE_VERSION_COUNT)
    .optional()
    .describe(
      'The updatedAt of each version that this one was edited from. It replaces those regardless of clocks.',
    ),
});

const nameSchema = createOptionalTextSchema(MAX_ENTRY_NAME_LENGTH);
const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

export const entryFieldsSchema = z.object({
  type: z.enum(ENTRY_TYPES),
  value: z.number(),
  unit: z.enum(ENTRY_UNITS),
  occurredAt: isoTimestampSchema,
  source: z.enum(ENTRY_SOURCES),
  note: noteSchema,
  glucoseContext: z.enum(GLUCOSE_CONTEXTS).nullable().default(null),
  insulinName: nameSchema,
  rxcui: z
    .string()
    .regex(/^\d{1,10}$/)
    .nullable()
    .default(null),
  insulinActionClass: z
    .enum(INSULIN_ACTION_CLASSES)
    .nullable()
    .default(null)
    .describe('Used only for an imported dose without insulinName. Otherwise the server derives it.'),
  activityKind: nameSchema,
  medicationName: nameSchema,
  createdAt: isoTimestampSchema.optional(),
});

// A union, because the OpenAPI generator keeps only the first value of a multi-value literal.
export const moodScoreSchema = z.union(MOOD_SCORES.map((score) => z.literal(score)));

export const moodLogFieldsSchema = z.object({
  score: moodScoreSchema,
  tags: z.array(z.string().trim().min(1).max(MAX_MOOD_TAG_LENGTH)).max(MAX_MOOD_TAG_COUNT).default([]),
  note: noteSchema,
  occurredAt: isoTimestampSchema,
});

export const reminderFieldsSchema = z.object({
  type: z.enum(REMINDER_TYPES),
  label: z.string().trim().max(MAX_REMINDER_LABEL_LENGTH),
  time: z.string().regex(REMINDER_TIME_PATTERN),
  weekdays: z.array(z.int().min(0).max(6)).min(1).max(7).describe('0 is Sunday.'),
  enabled: z.boolean(),
});

const versionFields = { id: z.string(), updatedAt: z.iso.datetime() };

export const entrySchema = z
  .object({
    ...versionFields,
    type: z.enum(ENTRY_TYPES),
    value: z.number(),
    unit: z.enum(ENTRY_UNITS),
    occurredAt: z.iso.datetime(),
    source: z.enum(ENTRY_SOURCES),
    note: z.string().nullable(),
    glucoseContext: z.enum(GLUCOSE_CONTEXTS).nullable(),
    insulinName: z.string().nullable(),
    rxcui: z.string().nullable(),
    insulinActionClass: z.enum(INSULIN_ACTION_CLASSES).nullable(),
    activityKind: z.string().nullable(),
    medicationName: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Entry' });
export type Entry = z.output<typeof entrySchema>;

export const moodLogSchema = z
  .object({
    ...versionFields,
    score: moodScoreSchema,
    tags: z.array(z.string()),
    note: z.string().nullable(),
    occurredAt: z.iso.datetime(),
  })
  .meta({ id: 'MoodLog' });
export type MoodLog = z.output<typeof moodLogSchema>;

export const reminderSchema = z
  .object({ ...versionFields, ...reminderFieldsSchema.shape })
  .meta({ id: 'Reminder' });
export type Reminder = z.output<typeof reminderSchema>;

export const tombstoneSchema = z
  .object({ ...versionFields, deletedAt: z.iso.datetime() })
  .meta({ id: 'Tombstone' });
export type Tombstone = z.output<typeof tombstoneSchema>;

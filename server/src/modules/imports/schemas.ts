import { z } from 'zod';
import { ENTRY_TYPES } from '@domain/entries';
import { DATE_ORDERS, IMPORT_FORMATS } from '@domain/imports';
import { timeZoneSchema } from '../../http/schemas';

export const MAX_LISTED_SKIPPED_ROW_COUNT = 500;

const entryTypeSchema = z.enum(ENTRY_TYPES);
const formatSchema = z.enum(IMPORT_FORMATS).meta({ id: 'ImportFormat' });

export const importOptionsSchema = z.object({
  dryRun: z.stringbool().optional().describe('"true" returns the preview and stores nothing.'),
  dateOrder: z.enum(DATE_ORDERS).optional().describe('Used when no date in the file reveals the order.'),
  timezone: timeZoneSchema.optional().describe("Of the file's local times. Defaults to the profile's."),
  excludedTypes: z
    .string()
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(entryTypeSchema))
    .optional()
    .describe('Comma-separated entry types to leave out.'),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

const entryCountsSchema = z
  .object({
    glucose: z.int(),
    carbs: z.int(),
    insulin: z.int(),
    activity: z.int(),
    medication: z.int(),
    a1c: z.int(),
  })
  .meta({ id: 'EntryCounts' });
export type EntryCounts = z.output<typeof entryCountsSchema>;

const skipReasonSchema = z
  .enum([
    'invalid_row',
    'invalid_date',
    'invalid_value',
    'missing_amount',
    'time_out_of_range',
    'value_out_of_range',
    'text_too_long',
    'unsupported_record',
  ])
  .meta({ id: 'SkipReason' });
export type SkipReason = z.output<typeof skipReasonSchema>;

const skippedRowSchema = z
  .object({
    line: z.int().describe('The line of the file on which the row starts, from 1.'),
    reason: skipReasonSchema,
    entryType: entryTypeSchema.nullable().describe('Set when only this value of the row is skipped.'),
  })
  .meta({ id: 'SkippedRow' });
export type SkippedRow = z.output<typeof skippedRowSchema>;

const resemblanceSchema = z
  .object({
    type: entryTypeSchema,
    entryCount: z.int(),
    example: z.object({ value: z.number(), occurredAt: z.date() }),
  })
  .meta({ id: 'ImportResemblance' });
export type Resemblance = z.output<typeof resemblanceSchema>;

export const importResultSchema = z
  .object({
    id: z.string().nullable().describe('Null for a dry run, and when the file adds no entry.'),
    format: formatSchema,
    timezone: z.string(),
    dateOrder: z.enum(DATE_ORDERS).nullable().describe('Null when the dates need no order.'),
    firstOccurredAt: z.date().nullable().describe('Of all valid entries in the file.'),
    lastOccurredAt: z.date().nullable(),
    entryCounts: entryCountsSchema,
    duplicateCount: z.int(),
    excludedCount: z.int(),
    scanCount: z.int().describe('LibreView scans, which are left out.'),
    alertCounts: z
      .object({ low: z.int(), high: z.int() })
      .describe('New readings beyond the glucose alert thresholds.'),
    resemblances: z.array(resemblanceSchema),
    skippedRowCount: z.int(),
    skippedRows: z.array(skippedRowSchema).describe(`The first ${MAX_LISTED_SKIPPED_ROW_COUNT}.`),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.output<typeof importResultSchema>;

export const importSummarySchema = z
  .object({
    id: z.string(),
    fileName: z.string(),
    format: formatSchema,
    timezone: z.string(),
    entryCounts: entryCountsSchema,
    firstOccurredAt: z.date(),
    lastOccurredAt: z.date(),
    createdAt: z.date(),
  })
  .meta({ id: 'ImportSummary' });
export type ImportSummary = z.output<typeof importSummarySchema>;

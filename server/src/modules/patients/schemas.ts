import { z } from 'zod';
import { ENTRY_TYPES } from '@domain/entries';
import { REVIEW_STATUSES } from '@domain/patientReview';
import { idSchema } from '../../http/schemas';
import { patientProfileSchema } from '../profile/schemas';
import { bandCountsSchema, reportQuerySchema } from '../report/schemas';
import { entrySchema } from '../sync/recordSchemas';

export const patientParamsSchema = z.object({ patientId: idSchema });

const linkedPatientFields = { patientId: idSchema, careLinkId: idSchema, displayName: z.string() };

export const patientListItemSchema = z
  .object({
    ...linkedPatientFields,
    reviewStatus: z.enum(REVIEW_STATUSES),
    glucose: z
      .object({
        bandCounts: bandCountsSchema,
        inRangeChangePoints: z.int().nullable(),
        lastReadingAt: z.date().nullable(),
        timezone: z.string(),
      })
      .nullable()
      .describe('The last 14 days. Null without consent.'),
  })
  .meta({ id: 'PatientListItem' });
export type PatientListItem = z.output<typeof patientListItemSchema>;

export const sharedPatientSchema = z
  .object({
    ...linkedPatientFields,
    ...patientProfileSchema.pick({
      diabetesType: true,
      unit: true,
      rangeLow: true,
      rangeHigh: true,
      carePlan: true,
    }).shape,
    timezone: z.string(),
  })
  .meta({ id: 'SharedPatient' });

const optionalDateSchema = reportQuerySchema.shape.endDate;

export const logbookQuerySchema = z.object({
  type: z.enum(ENTRY_TYPES).optional(),
  endDate: optionalDateSchema.describe('The newest local date to include.'),
  cursor: optionalDateSchema.describe('The nextCursor of the previous page.'),
});
export type LogbookQuery = z.output<typeof logbookQuerySchema>;

export const logbookDaySchema = z
  .object({ date: z.iso.date(), entries: z.array(entrySchema) })
  .meta({ id: 'LogbookDay' });
export type LogbookDay = z.output<typeof logbookDaySchema>;

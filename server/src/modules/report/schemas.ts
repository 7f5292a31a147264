import { z } from 'zod';
import { EARLIEST_RECORD_TIME_MS, ENTRY_UNITS, GLUCOSE_CONTEXTS } from '@domain/entries';
import { GLUCOSE_UNITS } from '@domain/glucose';
import { DIABETES_TYPES } from '@domain/profile';
import type { Report } from '@domain/report/buildReport';
import { DAY_PARTS } from '@domain/report/findings/dayParts';
import { MEALS } from '@domain/report/findings/meals';
import { REPORT_DAY_COUNTS } from '@domain/report/period';
import { isWithinRange } from '@domain/numbers';
import { moodScoreSchema } from '../sync/recordSchemas';

const END_DATE_LIMITS_MS = { min: EARLIEST_RECORD_TIME_MS, max: Date.UTC(2099, 11, 31) };

const dayCountSchema = z.union(REPORT_DAY_COUNTS.map((dayCount) => z.literal(dayCount)));

export const reportQuerySchema = z.object({
  dayCount: z.preprocess(Number, dayCountSchema),
  endDate: z.iso
    .date()
    .refine((date) => isWithinRange(Date.parse(date), END_DATE_LIMITS_MS), 'Year must be from 1980 to 2099')
    .optional()
    .meta({ description: "Defaults to today in the patient's time zone" }),
});

export const bandCountsSchema = z.object({
  veryLow: z.int(),
  low: z.int(),
  inRange: z.int(),
  high: z.int(),
  veryHigh: z.int(),
});

const glucoseStatisticsSchema = z
  .object({
    readingCount: z.int(),
    bandCounts: bandCountsSchema,
    averageMgdl: z.number(),
    inRangePercent: z.number(),
    belowRangePercent: z.number(),
    aboveRangePercent: z.number(),
    estimatedA1c: z.number(),
    coefficientOfVariationPercent: z.number(),
  })
  .meta({ id: 'GlucoseStatistics' });

const percentilesSchema = z.object({
  minuteOfDay: z.int(),
  p5Mgdl: z.number(),
  p25Mgdl: z.number(),
  medianMgdl: z.number(),
  p75Mgdl: z.number(),
  p95Mgdl: z.number(),
});

const dailyPatternSchema = z
  .object({
    segments: z.array(z.array(percentilesSchema)),
    points: z.array(z.object({ date: z.iso.date(), minuteOfDay: z.int(), valueMgdl: z.number() })),
  })
  .meta({ id: 'DailyPattern' });

const evidenceSchema = z.object({ dates: z.array(z.iso.date()), observedDayCount: z.int() });

const findingSchema = z
  .discriminatedUnion('kind', [
    evidenceSchema.extend({
      kind: z.enum(['recurring_lows', 'recurring_highs']),
      dayPart: z.enum(DAY_PARTS),
      startHour: z.int(),
      endHour: z.int(),
    }),
    evidenceSchema.extend({
      kind: z.literal('highs_after_meal'),
      meal: z.enum(MEALS),
      peakMinuteOfDay: z.int(),
    }),
    evidenceSchema.extend({
      kind: z.literal('activity_difference'),
      activeAverageMgdl: z.number(),
      inactiveAverageMgdl: z.number(),
    }),
  ])
  .meta({ id: 'Finding' });

const dailyTotalsSchema = z.object({
  carbsGrams: z.number().nullable(),
  insulinUnits: z.number().nullable(),
  mealtimeInsulinUnits: z.number().nullable(),
  longActingInsulinUnits: z.number().nullable(),
  otherInsulinUnits: z.number().nullable(),
  activityMinutes: z.number().nullable(),
});

const daySummarySchema = dailyTotalsSchema
  .extend({ date: z.iso.date(), readingCount: z.int(), averageMgdl: z.number().nullable() })
  .meta({ id: 'DaySummary' });

const medicationSummarySchema = z
  .object({
    medicationName: z.string().nullable(),
    value: z.number(),
    unit: z.enum(ENTRY_UNITS),
    doseCount: z.int(),
    dayCount: z.int(),
    lastDate: z.iso.date(),
  })
  .meta({ id: 'MedicationSummary' });

export const patientReportSchema = z
  .object({
    patient: z.object({
      displayName: z.string(),
      diabetesType: z.enum(DIABETES_TYPES),
      unit: z.enum(GLUCOSE_UNITS),
    }),
    period: z.object({
      startDate: z.iso.date(),
      endDate: z.iso.date(),
      dayCount: dayCountSchema,
      timeZone: z.string(),
    }),
    targetRange: z.object({ rangeLow: z.int(), rangeHigh: z.int() }),
    readingCount: z.int(),
    readingDayCount: z.int(),
    glucose: z.union([glucoseStatisticsSchema, z.null()]),
    change: z.object({ inRangePoints: z.int(), averageMgdl: z.number() }).nullable(),
    dailyPattern: dailyPatternSchema,
    contextAverages: z.array(
      z.object({ glucoseContext: z.enum(GLUCOSE_CONTEXTS), readingCount: z.int(), averageMgdl: z.number() }),
    ),
    findings: z.array(findingSchema),
    days: z.array(daySummarySchema),
    dailyAverages: dailyTotalsSchema,
    moodCounts: z.array(z.object({ score: moodScoreSchema, count: z.int() })),
    medications: z.array(medicationSummarySchema),
    latestLabA1c: z.object({ date: z.iso.date(), value: z.number(), unit: z.enum(ENTRY_UNITS) }).nullable(),
  })
  .meta({ id: 'PatientReport' }) satisfies z.ZodType<Report>;

export type ReportQuery = z.output<typeof reportQuerySchema>;
export type PatientReport = z.output<typeof patientReportSchema>;

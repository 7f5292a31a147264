import { z } from 'zod';
import { DEFAULT_TARGET_RANGE, GLUCOSE_UNITS, TARGET_RANGE_LIMITS_MGDL } from '@domain/glucose';
import {
  DIABETES_TYPES,
  MAX_CARE_PLAN_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_ORGANIZATION_LENGTH,
  MAX_PHONE_NUMBER_LENGTH,
  PHONE_NUMBER_PATTERN,
  SPECIALTIES,
  USER_ROLES,
} from '@domain/profile';
import { idSchema, languageSchema, timeZoneSchema } from '../../http/schemas';

const rangeBoundSchema = z.int().min(TARGET_RANGE_LIMITS_MGDL.min).max(TARGET_RANGE_LIMITS_MGDL.max);

export const patientProfileSchema = z
  .object({
    diabetesType: z.enum(DIABETES_TYPES),
    unit: z.enum(GLUCOSE_UNITS),
    rangeLow: rangeBoundSchema,
    rangeHigh: rangeBoundSchema,
    carePlan: z.string().trim().max(MAX_CARE_PLAN_LENGTH).nullable(),
    emergencyContactName: z.string().trim().max(MAX_DISPLAY_NAME_LENGTH).nullable(),
    emergencyContactPhone: z
      .string()
      .trim()
      .max(MAX_PHONE_NUMBER_LENGTH, { abort: true })
      .regex(PHONE_NUMBER_PATTERN)
      .nullable(),
  })
  .meta({ id: 'PatientProfile' });

export const clinicianProfileSchema = z
  .object({ specialty: z.enum(SPECIALTIES), organization: z.string().trim().max(MAX_ORGANIZATION_LENGTH) })
  .meta({ id: 'ClinicianProfile' });

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    role: z.enum(USER_ROLES).nullable(),
    displayName: z.string(),
    language: languageSchema,
    timezone: z.string(),
    isModerator: z.boolean(),
    createdAt: z.date(),
    patientProfile: z.union([patientProfileSchema, z.null()]),
    clinicianProfile: z.union([clinicianProfileSchema, z.null()]),
  })
  .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;

const accountFields = {
  displayName: z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH),
  timezone: timeZoneSchema,
  language: languageSchema.optional(),
};

export const onboardingRequestSchema = z
  .discriminatedUnion('role', [
    z.object({
      role: z.literal('patient'),
      ...accountFields,
      diabetesType: patientProfileSchema.shape.diabetesType,
      unit: patientProfileSchema.shape.unit,
      rangeLow: rangeBoundSchema.default(DEFAULT_TARGET_RANGE.rangeLow),
      rangeHigh: rangeBoundSchema.default(DEFAULT_TARGET_RANGE.rangeHigh),
    }),
    z.object({ role: z.literal('clinician'), ...accountFields, ...clinicianProfileSchema.shape }),
  ])
  .meta({ id: 'OnboardingRequest' });
export type OnboardingRequest = z.output<typeof onboardingRequestSchema>;

export const profileUpdateSchema = z
  .object({
    ...accountFields,
    patientProfile: patientProfileSchema.partial().strict(),
    clinicianProfile: clinicianProfileSchema.partial().strict(),
  })
  .partial()
  .strict()
  .meta({ id: 'ProfileUpdate' });
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;

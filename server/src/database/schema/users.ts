import { bigint, boolean, mysqlEnum, mysqlTable, smallint, text, varchar } from 'drizzle-orm/mysql-core';
import { GLUCOSE_UNITS } from '@domain/glucose';
import {
  DIABETES_TYPES,
  LANGUAGES,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_ORGANIZATION_LENGTH,
  MAX_PHONE_NUMBER_LENGTH,
  SPECIALTIES,
  USER_ROLES,
} from '@domain/profile';
import { utcDateTime, uuid } from '../columns';

export const users = mysqlTable('users', {
  id: uuid().primaryKey(),
  email: varchar({ length: MAX_EMAIL_LENGTH }).notNull().unique(),
  /** Null until onboarding. */
  role: mysqlEnum(USER_ROLES),
  displayName: varchar({ length: MAX_DISPLAY_NAME_LENGTH }).notNull().default(''),
  language: mysqlEnum(LANGUAGES).notNull().default('en'),
  timezone: varchar({ length: 64 }).notNull().default('UTC'),
  isModerator: boolean().notNull().default(false),
  createdAt: utcDateTime().notNull(),
});

export const patientProfiles = mysqlTable('patient_profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  diabetesType: mysqlEnum(DIABETES_TYPES).notNull(),
  unit: mysqlEnum(GLUCOSE_UNITS).notNull(),
  rangeLow: smallint().notNull(),
  rangeHigh: smallint().notNull(),
  carePlan: text(),
  emergencyContactName: varchar({ length: MAX_DISPLAY_NAME_LENGTH }),
  emergencyContactPhone: varchar({ length: MAX_PHONE_NUMBER_LENGTH }),
  /** The last revision assigned to one of this patient's synced records. */
  syncRevision: bigint({ mode: 'number', unsigned: true }).notNull().default(0),
});

export const clinicianProfiles = mysqlTable('clinician_profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  specialty: mysqlEnum(SPECIALTIES).notNull(),
  organization: varchar({ length: MAX_ORGANIZATION_LENGTH }).notNull(),
});

import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  mysqlEnum,
  mysqlView,
  QueryBuilder,
  smallint,
  text,
  tinyint,
  type ManualViewBuilder,
  type MySqlColumn,
  type MySqlColumnBuilderBase,
} from 'drizzle-orm/mysql-core';
import { GLUCOSE_UNITS } from '@domain/glucose';
import type { MoodScore } from '@domain/moods';
import { DIABETES_TYPES } from '@domain/profile';
import { isoDateTime, uuid } from '../columns';
import { careLinks, glucoseSummaries, glucoseSummaryColumns } from './careLinks';
import { entries, entryColumns, moodLogs } from './records';
import { patientProfiles, users } from './users';

// Clinicians read health data only through these views, always filtered by `clinicianId`.
// Their columns are declared because Drizzle's `casing` option cannot name inferred columns from several tables.

const queryBuilder = new QueryBuilder();
const partyColumns = { clinicianId: uuid().notNull(), patientId: uuid().notNull() };

function matchConsentingLink(patientIdColumn: MySqlColumn): SQL | undefined {
  return and(
    eq(careLinks.patientId, patientIdColumn),
    sql`${careLinks.status} = 'active'`,
    sql`${careLinks.reportConsent} = true`,
  );
}

/** The `merge` algorithm lets a query on the view use the indexes of the base tables. */
function defineView<Name extends string, Columns extends Record<string, MySqlColumnBuilderBase>>(
  name: Name,
  columns: Columns,
): ManualViewBuilder<Name, Columns> {
  return mysqlView(name, columns).algorithm('merge').sqlSecurity('invoker');
}

export const consentedEntries = defineView('consented_entries', { ...entryColumns, ...partyColumns }).as(
  queryBuilder
    .select({ clinicianId: careLinks.clinicianId, ...getTableColumns(entries) })
    .from(entries)
    .innerJoin(careLinks, matchConsentingLink(entries.patientId))
    .getSQL(),
);

/** Mood notes and tags are never shared, so the view has no such columns. */
export const consentedMoodLogs = defineView('consented_mood_logs', {
  ...partyColumns,
  score: tinyint().$type<MoodScore>().notNull(),
  occurredAt: isoDateTime().notNull(),
}).as(
  queryBuilder
    .select({
      clinicianId: careLinks.clinicianId,
      patientId: moodLogs.patientId,
      score: moodLogs.score,
      occurredAt: moodLogs.occurredAt,
    })
    .from(moodLogs)
    .innerJoin(careLinks, matchConsentingLink(moodLogs.patientId))
    .getSQL(),
);

export const consentedPatientProfiles = defineView('consented_patient_profiles', {
  ...partyColumns,
  displayName: text().notNull(),
  timezone: text().notNull(),
  diabetesType: mysqlEnum(DIABETES_TYPES).notNull(),
  unit: mysqlEnum(GLUCOSE_UNITS).notNull(),
  rangeLow: smallint().notNull(),
  rangeHigh: smallint().notNull(),
  carePlan: text(),
  syncRevision: bigint({ mode: 'number', unsigned: true }).notNull(),
}).as(
  queryBuilder
    .select({
      clinicianId: careLinks.clinicianId,
      patientId: careLinks.patientId,
      displayName: users.displayName,
      timezone: users.timezone,
      diabetesType: patientProfiles.diabetesType,
      unit: patientProfiles.unit,
      rangeLow: patientProfiles.rangeLow,
      rangeHigh: patientProfiles.rangeHigh,
      carePlan: patientProfiles.carePlan,
      syncRevision: patientProfiles.syncRevision,
    })
    .from(patientProfiles)
    .innerJoin(users, eq(users.id, patientProfiles.userId))
    .innerJoin(careLinks, matchConsentingLink(patientProfiles.userId))
    .getSQL(),
);

export const consentedGlucoseSummaries = defineView('consented_glucose_summaries', {
  ...glucoseSummaryColumns,
  ...partyColumns,
}).as(
  queryBuilder
    .select({ clinicianId: careLinks.clinicianId, ...getTableColumns(glucoseSummaries) })
    .from(glucoseSummaries)
    .innerJoin(careLinks, matchConsentingLink(glucoseSummaries.patientId))
    .getSQL(),
);

import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { mysqlView, type MySqlColumn, type ViewBuilder } from 'drizzle-orm/mysql-core';
import { careLinks, glucoseSummaries } from './careLinks';
import { entries, moodLogs } from './records';
import { patientProfiles, users } from './users';

// Clinicians read health data only through these views, always filtered by `clinicianId`.

function matchConsentingLink(patientIdColumn: MySqlColumn): SQL | undefined {
  return and(
    eq(careLinks.patientId, patientIdColumn),
    sql`${careLinks.status} = 'active'`,
    sql`${careLinks.reportConsent} = true`,
  );
}

/** The `merge` algorithm lets a query on the view use the indexes of the base tables. */
function defineView<Name extends string>(name: Name): ViewBuilder<Name> {
  return mysqlView(name).algorithm('merge').sqlSecurity('invoker');
}

export const consentedEntries = defineView('consented_entries').as((queryBuilder) =>
  queryBuilder
    .select({ clinicianId: careLinks.clinicianId, ...getTableColumns(entries) })
    .from(entries)
    .innerJoin(careLinks, matchConsentingLink(entries.patientId)),
);

/** Mood notes and tags are never shared, so the view has no such columns. */
export const consentedMoodLogs = defineView('consented_mood_logs').as((queryBuilder) =>
  queryBuilder
    .select({
      clinicianId: careLinks.clinicianId,
      patientId: moodLogs.patientId,
      score: moodLogs.score,
      occurredAt: moodLogs.occurredAt,
    })
    .from(moodLogs)
    .innerJoin(careLinks, matchConsentingLink(moodLogs.patientId)),
);

export const consentedPatientProfiles = defineView('consented_patient_profiles').as((queryBuilder) =>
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
    .innerJoin(careLinks, matchConsentingLink(patientProfiles.userId)),
);

export const consentedGlucoseSummaries = defineView('consented_glucose_summaries').as((queryBuilder) =>
  queryBuilder
    .select({ clinicianId: careLinks.clinicianId, ...getTableColumns(glucoseSummaries) })
    .from(glucoseSummaries)
    .innerJoin(careLinks, matchConsentingLink(glucoseSummaries.patientId)),
);

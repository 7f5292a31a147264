import { and, eq } from 'drizzle-orm';
import { calculateInRangeChangePoints, compareForReview, getReviewStatus } from '@domain/patientReview';
import type { AppContext } from '../../context';
import { careLinks } from '../../database/schema/careLinks';
import { consentedGlucoseSummaries } from '../../database/schema/consentViews';
import { users } from '../../database/schema/users';
import { refreshGlucoseSummaries } from './glucoseSummaries';
import type { PatientListItem } from './schemas';

/** The list is not paged, because its order depends on every patient's figures. */
export async function listPatients(context: AppContext, clinicianId: string): Promise<PatientListItem[]> {
  const { database } = context;
  await refreshGlucoseSummaries(context, clinicianId);
  const [linkedPatients, summaries] = await Promise.all([
    database
      .select({
        careLinkId: careLinks.id,
        patientId: users.id,
        displayName: users.displayName,
        timezone: users.timezone,
      })
      .from(careLinks)
      .innerJoin(users, eq(users.id, careLinks.patientId))
      .where(and(eq(careLinks.clinicianId, clinicianId), eq(careLinks.status, 'active'))),
    database
      .select()
      .from(consentedGlucoseSummaries)
      .where(eq(consentedGlucoseSummaries.clinicianId, clinicianId)),
  ]);
  const summariesByPatientId = new Map(summaries.map((summary) => [summary.patientId, summary]));

  const now = context.getNow();
  return linkedPatients
    .map(({ timezone, ...patient }) => {
      const summary = summariesByPatientId.get(patient.patientId) ?? null;
      return {
        ...patient,
        reviewStatus: getReviewStatus(summary, now),
        glucose: summary && {
          ...summary,
          timezone,
          inRangeChangePoints: calculateInRangeChangePoints(summary),
        },
      };
    })
    .sort(compareForReview);
}

import { getLocalDate } from '@domain/calendar';
import type { TargetRange } from '@domain/glucose';
import { buildReport } from '@domain/report/buildReport';
import { createReportPeriod } from '@domain/report/period';
import type { AppContext } from '../../context';
import { ApiError } from '../../http/errors';
import type { SessionUser } from '../auth/access';
import { authorizeClinicianRead } from '../careLinks/clinicianAccess';
import { getUser } from '../profile/repository';
import { getConsentedSources, getOwnSources, loadReportRecords, type RecordSources } from './repository';
import type { PatientReport, ReportQuery } from './schemas';

interface ReportAccess {
  profile: PatientReport['patient'] & TargetRange & { timezone: string };
  sources: RecordSources;
}

async function authorizeReport(
  context: AppContext,
  user: SessionUser,
  patientId: string,
): Promise<ReportAccess> {
  if (user.role === 'clinician') {
    const parties = { patientId, clinicianId: user.id };
    const profile = await authorizeClinicianRead(context, parties, 'report');
    return { profile, sources: getConsentedSources(parties) };
  }
  const { displayName, timezone, patientProfile } = await getUser(context.database, user.id);
  if (patientId !== user.id || !patientProfile) {
    throw new ApiError('forbidden', `patientId (${patientId}) must be the signed-in patient's ID`);
  }
  return { profile: { ...patientProfile, displayName, timezone }, sources: getOwnSources(user.id) };
}

export async function getPatientReport(
  context: AppContext,
  user: SessionUser,
  patientId: string,
  query: ReportQuery,
): Promise<PatientReport> {
  const { profile, sources } = await authorizeReport(context, user, patientId);
  const endDate = query.endDate ?? getLocalDate(context.getNow().getTime(), profile.timezone);
  const period = createReportPeriod(endDate, query.dayCount, profile.timezone);
  const records = await loadReportRecords(context.database, sources, period);
  return { patient: profile, ...buildReport({ period, targetRange: profile, ...records }) };
}

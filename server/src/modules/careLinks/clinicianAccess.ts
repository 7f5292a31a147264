import { randomUUID } from 'node:crypto';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { MINUTE_MS } from '@domain/calendar';
import type { AppContext } from '../../context';
import { READ_COMMITTED, type QueryExecutor } from '../../database/client';
import { accessEvents } from '../../database/schema/careLinks';
import { consentedPatientProfiles } from '../../database/schema/consentViews';
import { ApiError } from '../../http/errors';
import { lockActiveCareLink, type CareLinkParties } from './repository';

/** Further pages and refetches within this window count as the same access. */
export const ACCESS_LOG_WINDOW_MS = 30 * MINUTE_MS;

type ConsentedPatientProfile = typeof consentedPatientProfiles.$inferSelect;
type Access = CareLinkParties & Pick<typeof accessEvents.$inferSelect, 'resource' | 'at'>;

/** The filter for one clinician and one patient on a consent view or a log table. */
export function matchParties(
  source: Record<keyof CareLinkParties, MySqlColumn>,
  { patientId, clinicianId }: CareLinkParties,
): SQL | undefined {
  return and(eq(source.clinicianId, clinicianId), eq(source.patientId, patientId));
}

/** Throws `access_not_granted` without an active, consenting link, and for an unknown patient alike. */
export async function getConsentedProfile(
  executor: QueryExecutor,
  parties: CareLinkParties,
): Promise<ConsentedPatientProfile> {
  const [profile] = await executor
    .select()
    .from(consentedPatientProfiles)
    .where(matchParties(consentedPatientProfiles, parties));
  if (!profile) {
    throw new ApiError('access_not_granted', 'An active care link with reportConsent is required');
  }
  return profile;
}

async function isAccessRecorded(executor: QueryExecutor, access: Access): Promise<boolean> {
  const windowStart = new Date(access.at.getTime() - ACCESS_LOG_WINDOW_MS);
  const eventCount = await executor.$count(
    accessEvents,
    and(
      matchParties(accessEvents, access),
      eq(accessEvents.resource, access.resource),
      gt(accessEvents.at, windowStart),
    ),
  );
  return eventCount > 0;
}

/** Checks consent, records the read in the patient's access log and returns the patient's profile. */
export async function authorizeClinicianRead(
  { database, getNow }: AppContext,
  parties: CareLinkParties,
  resource: Access['resource'],
): Promise<ConsentedPatientProfile> {
  const profile = await getConsentedProfile(database, parties);
  const access = { ...parties, resource, at: getNow() };
  if (await isAccessRecorded(database, access)) return profile;

  // The check is repeated under the link's lock, so that concurrent requests record one event.
  await database.transaction(async (transaction) => {
    await lockActiveCareLink(transaction, parties);
    if (await isAccessRecorded(transaction, access)) return;
    await transaction.insert(accessEvents).values({ ...access, id: randomUUID() });
  }, READ_COMMITTED);
  return profile;
}

import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context';
import type { Transaction } from '../../database/client';
import { consentEvents } from '../../database/schema/careLinks';
import { ApiError } from '../../http/errors';
import { publishCareLinkChange } from './notifications';
import { lockOwnCareLink, updateCareLink, type CareLinkRow } from './repository';

/** Writes the value together with its ConsentEvent. An unchanged value writes nothing, so a retry logs no second event. */
export async function writeReportConsent(
  transaction: Transaction,
  careLink: CareLinkRow,
  reportConsent: boolean,
  now: Date,
): Promise<CareLinkRow> {
  if (careLink.reportConsent === reportConsent) return careLink;
  await transaction.insert(consentEvents).values({
    id: randomUUID(),
    careLinkId: careLink.id,
    patientId: careLink.patientId,
    clinicianId: careLink.clinicianId,
    action: reportConsent ? 'grant' : 'revoke',
    at: now,
  });
  return updateCareLink(transaction, careLink, { reportConsent, consentChangedAt: now });
}

export async function setReportConsent(
  context: AppContext,
  patientId: string,
  careLinkId: string,
  reportConsent: boolean,
): Promise<CareLinkRow> {
  const updatedLink = await context.database.transaction(async (transaction) => {
    const careLink = await lockOwnCareLink(transaction, patientId, careLinkId);
    if (reportConsent && careLink.status !== 'active') {
      throw new ApiError('care_link_required', `The care link's status is ${careLink.status}, not active`);
    }
    return writeReportConsent(transaction, careLink, reportConsent, context.getNow());
  });
  await publishCareLinkChange(context, updatedLink);
  return updatedLink;
}

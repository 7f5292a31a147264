import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { careLinks } from '../../src/database/schema/careLinks';
import { idParamsSchema } from '../../src/http/schemas';
import { sendRequest, type Caller } from '../support/requests';
import { database } from '../support/testServer';

/** Returns the items of a list, or of its first page. */
export async function getItems(caller: Caller, path: string): Promise<unknown[]> {
  const response = await sendRequest(caller, 'get', path);
  return z.object({ items: z.array(z.unknown()) }).parse(response.body).items;
}

export async function getStoredCareLink(id: string) {
  const [careLink] = await database.select().from(careLinks).where(eq(careLinks.id, id));
  return careLink;
}

export function postInvitation(patient: Caller, inviteEmail: string) {
  return sendRequest(patient, 'post', '/care-links', { inviteEmail });
}

export async function createInvitation(patient: Caller, inviteEmail: string) {
  return idParamsSchema.parse((await postInvitation(patient, inviteEmail)).body);
}

export function putReportConsent(patient: Caller, careLinkId: string, reportConsent: boolean) {
  return sendRequest(patient, 'put', `/care-links/${careLinkId}/consent`, { reportConsent });
}

import type { Page } from '@playwright/test';
import { acceptCareInvitation, inviteClinician, setReportConsent } from '@/lib/api/generated';
import { createClinician, createPatient, type Account } from './accounts';
import { pressButton } from './actions';

interface CareTeam {
  patient: Account;
  clinician: Account;
  careLinkId: string;
}

/** Returns the ID of the new active link. */
export async function createCareLink(
  patient: Account,
  clinician: Account,
  reportConsent: boolean,
): Promise<string> {
  const { data: careLink } = await inviteClinician({
    client: patient.client,
    body: { inviteEmail: clinician.user.email },
  });
  const path = { id: careLink.id };
  await acceptCareInvitation({ client: clinician.client, path });
  await setReportConsent({ client: patient.client, path, body: { reportConsent } });
  return careLink.id;
}

export async function createCareTeam({ reportConsent = false } = {}): Promise<CareTeam> {
  const [patient, clinician] = await Promise.all([createPatient(), createClinician()]);
  return { patient, clinician, careLinkId: await createCareLink(patient, clinician, reportConsent) };
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByLabel('Your message').fill(text);
  await pressButton(page, 'Send');
}

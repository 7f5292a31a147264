import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '@domain/calendar';
import { appointments } from '../../src/database/schema/appointments';
import { createPopulatedAccounts } from '../factories/populatedAccounts';
import { createCareLink, createCareTeam, createPatient } from '../factories/users';
import { sendRequest } from '../support/requests';
import { connectSocket, waitForEvent } from '../support/sockets';
import { clock, database } from '../support/testServer';
import { deleteAccount } from './requests';

describe('when a clinician deletes their account', () => {
  it("the patient's consent log gains a revoke event and loses the name", async () => {
    const { patient, clinician } = await createPopulatedAccounts();
    clock.advance(MINUTE_MS);

    await deleteAccount(clinician);

    const response = await sendRequest(patient, 'get', '/consent-events');
    expect(response.body).toMatchObject({
      items: [
        { action: 'revoke', clinicianName: null },
        { action: 'grant', clinicianName: null },
      ],
    });
  });

  it('a link without consent leaves no consent event', async () => {
    const { patient, clinician } = await createCareTeam();

    await deleteAccount(clinician);

    const response = await sendRequest(patient, 'get', '/consent-events');
    expect(response.body).toMatchObject({ items: [] });
  });

  it("the patient's access log remains without the name", async () => {
    const { patient, clinician } = await createPopulatedAccounts();

    await deleteAccount(clinician);

    const response = await sendRequest(patient, 'get', '/access-events');
    expect(response.body).toMatchObject({ items: [{ resource: 'report', clinicianName: null }] });
  });

  it.each([
    { status: 'booked', expectedStatus: 'cancelled' },
    { status: 'completed', expectedStatus: 'completed' },
  ] as const)("the patient's $status visit is $expectedStatus", async ({ status, expectedStatus }) => {
    const { patient, clinician, resourceId } = await createPopulatedAccounts();
    await database.update(appointments).set({ status }).where(eq(appointments.id, resourceId));

    await deleteAccount(clinician);

    const response = await sendRequest(patient, 'get', `/appointments/${resourceId}`);
    expect(response.body).toMatchObject({ status: expectedStatus, clinicianId: null });
  });
});

it("reopens a deleted patient's slot", async () => {
  const { patient, clinician, resourceId: slotId } = await createPopulatedAccounts();
  const nextPatient = await createPatient();
  await createCareLink(nextPatient, clinician);

  await deleteAccount(patient);

  const response = await sendRequest(nextPatient, 'post', '/appointments', { slotId });
  expect(response.body).toMatchObject({ slotId, status: 'booked' });
});

it.each([
  { deleted: 'patient', recipient: 'clinician', eventName: 'careLink:changed', status: 'removed' },
  { deleted: 'patient', recipient: 'clinician', eventName: 'appointment:changed', status: 'cancelled' },
  { deleted: 'clinician', recipient: 'patient', eventName: 'careLink:changed', status: 'removed' },
  { deleted: 'clinician', recipient: 'patient', eventName: 'appointment:changed', status: 'cancelled' },
  { deleted: 'clinician', recipient: 'otherPatient', eventName: 'careLink:changed', status: 'revoked' },
] as const)(
  'emits $eventName to $recipient when $deleted is deleted',
  async ({ deleted, recipient, eventName, status }) => {
    const accounts = await createPopulatedAccounts();
    const event = waitForEvent(await connectSocket(accounts[recipient]), eventName);

    await deleteAccount(accounts[deleted]);

    expect(await event).toMatchObject({ status });
  },
);

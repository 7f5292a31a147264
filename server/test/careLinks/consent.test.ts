import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '@domain/calendar';
import { getItems, getStoredCareLink, putReportConsent } from '../factories/careLinks';
import { createCareTeam } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { connectSocket, waitForEvent } from '../support/sockets';
import { clock } from '../support/testServer';

describe('PUT /care-links/{id}/consent', () => {
  it.each([
    [true, 200],
    [false, 403],
  ])(
    'with reportConsent %s makes the next report request return %d',
    async (reportConsent, expectedStatus) => {
      const { patient, clinician, careLink } = await createCareTeam({ reportConsent: !reportConsent });
      await putReportConsent(patient, careLink.id, reportConsent);

      const response = await sendRequest(clinician, 'get', `/patients/${patient.id}/report?dayCount=7`);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('logs every grant and revocation, newest first', async () => {
    const { patient, careLink } = await createCareTeam();

    await putReportConsent(patient, careLink.id, true);
    clock.advance(MINUTE_MS);
    await putReportConsent(patient, careLink.id, false);

    expect(await getItems(patient, '/consent-events')).toMatchObject([
      { action: 'revoke', at: clock.getTimestamp(), clinicianName: 'Dr. Ana Rivera' },
      { action: 'grant', at: clock.getTimestamp(-MINUTE_MS), clinicianName: 'Dr. Ana Rivera' },
    ]);
  });

  it('logs one event for two concurrent grants', async () => {
    const { patient, careLink } = await createCareTeam();

    await Promise.all([
      putReportConsent(patient, careLink.id, true),
      putReportConsent(patient, careLink.id, true),
    ]);

    expect(await getItems(patient, '/consent-events')).toHaveLength(1);
  });

  it('keeps the link active after a revocation', async () => {
    const { patient, careLink } = await createCareTeam({ reportConsent: true });

    const response = await putReportConsent(patient, careLink.id, false);

    expect(response.body).toMatchObject({ status: 'active', reportConsent: false });
  });

  it.each(['invited', 'revoked', 'removed'] as const)(
    'rejects a grant on a link with status %s',
    async (status) => {
      const { patient, careLink } = await createCareTeam({ status });

      const response = await putReportConsent(patient, careLink.id, true);

      expect(getError(response)).toEqual({ status: 403, code: 'care_link_required' });
    },
  );

  it.each(['patient', 'clinician'] as const)('emits a revocation to the %s', async (role) => {
    const careTeam = await createCareTeam({ reportConsent: true });
    const event = waitForEvent(await connectSocket(careTeam[role]), 'careLink:changed');

    await putReportConsent(careTeam.patient, careTeam.careLink.id, false);

    expect(await event).toMatchObject({ patientId: careTeam.patient.id, reportConsent: false });
  });
});

describe.each(['patient', 'clinician'] as const)('DELETE /care-links/{id} by the %s', (role) => {
  it('ends the link and its consent', async () => {
    const { careLink, ...parties } = await createCareTeam({ reportConsent: true });

    await sendRequest(parties[role], 'delete', `/care-links/${careLink.id}`);

    expect(await getStoredCareLink(careLink.id)).toMatchObject({ status: 'removed', reportConsent: false });
  });

  it.each([
    [true, [{ action: 'revoke' }]],
    [false, []],
  ])('with reportConsent %s logs %j', async (reportConsent, expectedEvents) => {
    const { careLink, ...parties } = await createCareTeam({ reportConsent });

    await sendRequest(parties[role], 'delete', `/care-links/${careLink.id}`);

    expect(await getItems(parties.patient, '/consent-events')).toMatchObject(expectedEvents);
  });

  it('emits the removal to the clinician', async () => {
    const { careLink, ...parties } = await createCareTeam({ reportConsent: true });
    const event = waitForEvent(await connectSocket(parties.clinician), 'careLink:changed');

    await sendRequest(parties[role], 'delete', `/care-links/${careLink.id}`);

    expect(await event).toMatchObject({ id: careLink.id, status: 'removed', reportConsent: false });
  });
});

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { MINUTE_MS } from '@domain/calendar';
import { users } from '../../src/database/schema/users';
import { createPageSchema } from '../../src/http/pagination';
import { ACCESS_LOG_WINDOW_MS } from '../../src/modules/careLinks/clinicianAccess';
import { createInvitation, getItems, putReportConsent } from '../factories/careLinks';
import { createCareTeam, createEmailAddress, createPatient, type TestUser } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { clock, database } from '../support/testServer';

function getReport({ patient, clinician }: Record<'patient' | 'clinician', TestUser>) {
  return sendRequest(clinician, 'get', `/patients/${patient.id}/report?dayCount=7`);
}

/** Each of the patient's two logs gets one event. */
async function createCareTeamWithLogs() {
  const careTeam = await createCareTeam();
  await putReportConsent(careTeam.patient, careTeam.careLink.id, true);
  await getReport(careTeam);
  return careTeam;
}

describe('GET /care-links', () => {
  it('lists active members before pending invitations', async () => {
    const { patient, clinician } = await createCareTeam({ createdAt: new Date(clock.nowMs + MINUTE_MS) });
    await createInvitation(patient, createEmailAddress());

    expect(await getItems(patient, '/care-links')).toMatchObject([
      {
        status: 'active',
        inviteEmail: clinician.email,
        clinician: { displayName: 'Dr. Ana Rivera', specialty: 'physician', organization: 'Lakeside Clinic' },
      },
      { status: 'invited', clinician: null },
    ]);
  });

  it.each(['revoked', 'removed'] as const)('omits a %s link', async (status) => {
    const { patient } = await createCareTeam({ status });

    expect(await getItems(patient, '/care-links')).toEqual([]);
  });

  it("returns the time of the member's latest access", async () => {
    const careTeam = await createCareTeamWithLogs();
    clock.advance(ACCESS_LOG_WINDOW_MS);

    await getReport(careTeam);

    expect(await getItems(careTeam.patient, '/care-links')).toMatchObject([
      { lastOpenedAt: clock.getTimestamp() },
    ]);
  });
});

describe('GET /access-events', () => {
  it('lists who opened which resource, newest first', async () => {
    const { patient, clinician } = await createCareTeamWithLogs();
    clock.advance(MINUTE_MS);

    await sendRequest(clinician, 'get', `/patients/${patient.id}/logbook`);

    expect(await getItems(patient, '/access-events')).toMatchObject([
      { resource: 'logbook', clinicianName: 'Dr. Ana Rivera', at: clock.getTimestamp() },
      { resource: 'report', clinicianName: 'Dr. Ana Rivera', at: clock.getTimestamp(-MINUTE_MS) },
    ]);
  });

  it('has no event for a refetch within the window', async () => {
    const careTeam = await createCareTeamWithLogs();
    clock.advance(ACCESS_LOG_WINDOW_MS - 1);

    await getReport(careTeam);

    expect(await getItems(careTeam.patient, '/access-events')).toHaveLength(1);
  });

  it('has one event for concurrent requests', async () => {
    const careTeam = await createCareTeam({ reportConsent: true });

    await Promise.all([getReport(careTeam), getReport(careTeam), getReport(careTeam)]);

    expect(await getItems(careTeam.patient, '/access-events')).toHaveLength(1);
  });

  it('has no event for a denied request', async () => {
    const careTeam = await createCareTeam();

    await getReport(careTeam);

    expect(await getItems(careTeam.patient, '/access-events')).toEqual([]);
  });
});

describe.each(['/consent-events', '/access-events'])('GET %s', (path) => {
  it("keeps a deleted clinician's events without the name", async () => {
    const { patient, clinician } = await createCareTeamWithLogs();

    await database.delete(users).where(eq(users.id, clinician.id));

    expect(await getItems(patient, path)).toMatchObject([{ clinicianName: null }]);
  });

  it("omits another patient's events", async () => {
    await createCareTeamWithLogs();

    expect(await getItems(await createPatient(), path)).toEqual([]);
  });
});

describe('cursor paging', () => {
  const pageSchema = createPageSchema(z.unknown());

  it('neither repeats nor skips rows with the same time', async () => {
    const { patient, careLink } = await createCareTeam();
    for (const reportConsent of [true, false, true, false]) {
      await putReportConsent(patient, careLink.id, reportConsent);
    }
    const allItems = await getItems(patient, '/consent-events');
    const { nextCursor } = pageSchema.parse(
      (await sendRequest(patient, 'get', '/consent-events?limit=2')).body,
    );

    const response = await sendRequest(
      patient,
      'get',
      `/consent-events?limit=2&cursor=${String(nextCursor)}`,
    );

    expect(response.body).toEqual({ items: allItems.slice(2), nextCursor: null });
  });

  it.each(['cursor=abc', 'limit=0', 'limit=101'])('rejects %s', async (query) => {
    const response = await sendRequest(await createPatient(), 'get', `/consent-events?${query}`);

    expect(getError(response)).toEqual({ status: 400, code: 'invalid_request' });
  });
});

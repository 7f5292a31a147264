import { screen } from '@testing-library/react-native';
import { DEFAULT_TARGET_RANGE } from '@/domain/glucose';
import { buildSensorReadings, buildTestReport, repeatDaily } from '@/domain/report/test/factories';
import type { PatientListItem } from '@/lib/api/generated';
import { buildCareTeamMember, buildGlucoseSummary, buildPatientListItem } from '@/test/factories/careLinks';
import { buildEntry, getTimestamp } from '@/test/factories/records';
import { buildClinician } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { fakeSocketServer } from '@/test/fakes/socketIo';
import { enterText, pressButton, selectOption, triggerEvent } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const REPORT_ROUTE = 'GET /patients/patient-1/report';
const LOGBOOK_ROUTE = 'GET /patients/patient-1/logbook';

async function renderList(patients: PatientListItem[], invitations: object[] = []) {
  fakeApi.setResponse('GET /patients', { items: patients });
  fakeApi.setResponse('GET /care-invitations', { items: invitations, nextCursor: null });
  await renderApp('/', buildClinician());
}

async function renderPatient() {
  const patient = { displayName: 'Jo Martin', diabetesType: 'type1', unit: 'mmoll' };
  const readings = repeatDaily(7, (date) => buildSensorReadings(date, 60, 2, 3));
  const entries = [buildEntry({ value: 126, occurredAt: '2027-01-08T02:00:00Z' })];
  fakeApi.setResponse('GET /patients/patient-1', {
    ...patient,
    ...DEFAULT_TARGET_RANGE,
    timezone: 'America/New_York',
    carePlan: 'Drink juice.',
  });
  fakeApi.setResponse(REPORT_ROUTE, { ...buildTestReport({ readings }), patient });
  fakeApi.setResponse(LOGBOOK_ROUTE, { items: [{ date: '2027-01-07', entries }], nextCursor: null });
  await renderList([buildPatientListItem({ patientId: 'patient-1' })]);
  await pressButton(/Jo Martin/);
}

/** No request responds afterwards, so only the event itself can change the screen. */
async function endConsent(status: 'active' | 'removed' = 'active') {
  for (const route of ['GET /patients', REPORT_ROUTE, LOGBOOK_ROUTE]) fakeApi.setPending(route);
  await triggerEvent(() => fakeSocketServer.emit('careLink:changed', buildCareTeamMember({ status })));
}

describe('the patient list', () => {
  it("shows a flagged patient's reason for review", async () => {
    await renderList([buildPatientListItem({ reviewStatus: 'noRecentReading' })]);

    expect(screen.getByText('No reading for a week or more')).toBeOnTheScreen();
  });

  it('shows no time in range for 9 readings', async () => {
    await renderList([
      buildPatientListItem({ reviewStatus: 'tooFewReadings', glucose: buildGlucoseSummary({ inRange: 9 }) }),
    ]);

    expect(screen.getByRole('button', { name: /Jo Martin/ })).not.toHaveTextContent(/%/);
  });

  it("dates the last reading in the patient's time zone", async () => {
    await renderList([buildPatientListItem()]);

    expect(screen.getByText('Last reading yesterday')).toBeOnTheScreen();
  });

  it('says when a search matches nobody', async () => {
    await renderList([buildPatientListItem()]);

    await enterText('Search patients', 'zoe');

    expect(screen.getByText('No patient by that name')).toBeOnTheScreen();
  });

  it('declines an invitation after confirmation', async () => {
    fakeApi.setResponse('POST /care-links/link-1/decline', buildCareTeamMember({ status: 'revoked' }));
    await renderList([], [{ id: 'link-1', patientName: 'Noor Haddad', createdAt: getTimestamp() }]);
    await pressButton('Decline Noor Haddad');

    await pressButton('Decline');

    expect(fakeApi.listRequests('POST /care-links/link-1/decline')).toHaveLength(1);
  });
});

describe("a patient's screen", () => {
  it.each([
    ['unit', '7.0 mmol/L'],
    ['time zone', '9:00 PM'],
  ])("shows the logbook in the patient's %s", async (_setting, expectedText) => {
    await renderPatient();

    await selectOption('Logbook');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the logbook on a day of a finding', async () => {
    await renderPatient();
    await pressButton(/Lows overnight/);

    await pressButton(/January 5/);

    expect(fakeApi.listRequests(LOGBOOK_ROUTE)).toMatchObject([{ query: { endDate: '2027-01-05' } }]);
  });

  it.each([
    ['Report', 'Lows overnight'],
    ['Logbook', '7.0 mmol/L'],
    ['Care plan', 'Drink juice.'],
  ])('clears the open %s on a revoke', async (section, healthText) => {
    await renderPatient();
    await selectOption(section);
    const healthElement = screen.getByText(healthText);

    await endConsent();

    expect(healthElement).not.toBeOnTheScreen();
  });

  it('closes an open sheet on a revoke', async () => {
    await renderPatient();
    await pressButton(/Lows overnight/);
    const sheet = screen.getByTestId('sheet');

    await endConsent();

    expect(sheet).not.toBeOnTheScreen();
  });

  it('shows "Access not granted" when the link is removed', async () => {
    await renderPatient();

    await endConsent('removed');

    expect(screen.getByRole('heading', { name: 'Access not granted' })).toBeOnTheScreen();
  });

  it('shows "Access not granted" after a 403 without a socket event', async () => {
    await renderPatient();
    fakeApi.setError(REPORT_ROUTE, 'access_not_granted');

    await selectOption('30 days');

    expect(screen.getByRole('heading', { name: 'Access not granted' })).toBeOnTheScreen();
  });
});

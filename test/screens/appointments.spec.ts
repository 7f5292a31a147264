import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '@/domain/calendar';
import type { Appointment } from '@/lib/api/generated';
import { APPOINTMENT_ID, buildAppointment } from '@/test/factories/appointments';
import { buildCareTeamMember } from '@/test/factories/careLinks';
import { buildClinician, buildPatient } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { serveAppointments } from '@/test/fakes/appointmentServer';
import { fakeSocketServer } from '@/test/fakes/socketIo';
import { advanceTime, pressButton, selectOption, setOnline, triggerEvent } from '@/test/support/interactions';
import { device, renderApp } from '@/test/support/renderApp';

const VISITS_PATH = '/patient/care?section=visits';
const DETAILS_PATH = `/appointments/${APPOINTMENT_ID}`;

function cancelFromServer() {
  serveAppointments(buildAppointment({ status: 'cancelled' }));
  return triggerEvent(() =>
    fakeSocketServer.emit('appointment:changed', { id: APPOINTMENT_ID, status: 'cancelled' }),
  );
}

describe('the list of visits', () => {
  it('shows a skeleton while loading', async () => {
    fakeApi.setPending('GET /appointments');

    await renderApp(VISITS_PATH);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('loads after Retry', async () => {
    fakeApi.setError('GET /appointments', 'internal_error');
    await renderApp(VISITS_PATH);
    serveAppointments();

    await pressButton('Retry');

    expect(screen.getByText('No upcoming visits')).toBeOnTheScreen();
  });

  it('shows the offline state for a period that has not loaded', async () => {
    serveAppointments();
    await renderApp(VISITS_PATH);
    await setOnline(false);

    await selectOption('Past');

    expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  });

  it('offers an invitation instead of a booking when the care team is empty', async () => {
    serveAppointments();
    fakeApi.setResponse('GET /care-links', { items: [] });
    await renderApp(VISITS_PATH);

    await pressButton('Book a visit');

    expect(screen.getByText('Invite your care team first')).toBeOnTheScreen();
  });

  it('explains that booking waits for an invited member to join', async () => {
    serveAppointments();
    const invitedMember = buildCareTeamMember({ status: 'invited', clinicianId: null, clinician: null });
    fakeApi.setResponse('GET /care-links', { items: [invitedMember] });
    await renderApp(VISITS_PATH);

    await pressButton('Book a visit');

    expect(screen.getByText('Your team has not joined yet')).toBeOnTheScreen();
  });

  it('enables Join 10 minutes before the start, without a refresh', async () => {
    serveAppointments(buildAppointment({ start: '2027-01-08T14:10:02Z' }));
    await renderApp(VISITS_PATH);
    expect(screen.getByRole('button', { name: 'Join visit' })).toBeDisabled();

    await advanceTime(3 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Join visit' })).toBeEnabled();
  });

  it('restarts its first load when a visit changes meanwhile', async () => {
    fakeApi.setPending('GET /appointments');
    await renderApp(VISITS_PATH);

    await cancelFromServer();

    expect(screen.getByText('No upcoming visits')).toBeOnTheScreen();
  });

  it('removes a visit that the other party cancels', async () => {
    serveAppointments(buildAppointment());
    await renderApp('/clinician/schedule', buildClinician());

    await cancelFromServer();

    expect(screen.getByText('No upcoming visits')).toBeOnTheScreen();
  });

  it.each<[string, Partial<Appointment>]>([
    ['Completed', { status: 'completed' }],
    ['Dr. Ana Rivera cancelled', { status: 'cancelled', cancelledBy: 'clinician' }],
    ['Deleted account', { status: 'completed', clinician: null, clinicianId: null }],
  ])('shows "%s" on a past visit with %j', async (expectedText, overrides) => {
    serveAppointments(buildAppointment(overrides));
    await renderApp(VISITS_PATH);

    await selectOption('Past');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  it('cancels after a confirmation', async () => {
    serveAppointments(buildAppointment({ start: '2027-01-11T09:00:00Z' }));
    fakeApi.setResponse(`POST ${DETAILS_PATH}/cancel`, buildAppointment({ status: 'cancelled' }));
    await renderApp(DETAILS_PATH);

    await pressButton(/^Cancel visit/);
    await pressButton('Yes, cancel it');

    expect(screen.getByText('Visit cancelled')).toBeOnTheScreen();
  });

  it('closes to a patient 2 hours before the start', async () => {
    serveAppointments(buildAppointment({ start: '2027-01-08T16:00:01Z' }));
    await renderApp(DETAILS_PATH);
    expect(screen.getByText('Cancel visit')).toBeOnTheScreen();

    await advanceTime(2 * SECOND_MS);

    expect(screen.queryByText('Cancel visit')).not.toBeOnTheScreen();
  });

  it('stays open to a clinician within 2 hours of the start', async () => {
    serveAppointments(buildAppointment());

    await renderApp(DETAILS_PATH, buildClinician());

    expect(screen.getByText('Cancel visit')).toBeOnTheScreen();
  });
});

describe.each([buildPatient(), buildClinician()])('the reminders of a $role', (user) => {
  const listReminderTimes = () =>
    device.notifications.getTriggers().map(({ timestampMs }) => new Date(timestampMs).toISOString());

  beforeEach(async () => {
    serveAppointments(buildAppointment({ start: '2027-01-11T09:00:00Z' }));
    await renderApp('/', user);
  });

  it('are scheduled 24 hours and 15 minutes before the start', () => {
    expect(listReminderTimes()).toEqual(['2027-01-10T09:00:00.000Z', '2027-01-11T08:45:00.000Z']);
  });

  it('are removed on cancellation', async () => {
    await cancelFromServer();

    expect(listReminderTimes()).toEqual([]);
  });
});

describe("Home's next visit", () => {
  it.each([
    ['2027-01-08T14:05:00Z', 'Join now'],
    ['2027-01-11T09:00:00Z', 'Cancel visit'],
  ])('at %s opens the screen with "%s"', async (start, expectedText) => {
    serveAppointments(buildAppointment({ start }));
    await renderApp();

    await pressButton(/Visit · /);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import type { CareTeamMember } from '@/lib/api/generated';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/httpClient';
import { buildCareTeamMember } from '@/test/factories/careLinks';
import { getTimestamp } from '@/test/factories/records';
import { fakeApi, FakeApiError } from '@/test/fakes/api';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  pullToRefresh,
  selectOption,
  setOnline,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const TEAM_ROUTE = 'GET /care-links';
const CONSENT_ROUTE = 'PUT /care-links/link-1/consent';

/** Later refetches never respond, so that the screen can show only what a mutation has confirmed. */
async function renderTeam(member: Partial<CareTeamMember> = {}) {
  fakeApi.setResponse(TEAM_ROUTE, { items: [buildCareTeamMember(member)] });
  fakeApi.setHandler(CONSENT_ROUTE, ({ body }) => Object.assign(buildCareTeamMember(member), body));
  fakeApi.setResponse('DELETE /care-links/link-1', undefined);
  await renderApp('/patient/care');
  fakeApi.setPending(TEAM_ROUTE);
}

const toggleConsent = () => pressControl('switch', /Can see my report/);

describe('report consent', () => {
  it("shows the clinician's verified address before granting", async () => {
    await renderTeam();

    await toggleConsent();

    expect(screen.getByText('rivera@example.test')).toBeOnTheScreen();
  });

  it('sends nothing when the sheet is declined', async () => {
    await renderTeam();
    await toggleConsent();

    await pressButton('Not now');

    expect(fakeApi.listRequests(CONSENT_ROUTE)).toEqual([]);
  });

  it('is granted after the sheet is confirmed', async () => {
    await renderTeam();
    await toggleConsent();

    await pressButton('Share my report');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('is revoked with one tap', async () => {
    await renderTeam({ reportConsent: true });

    await toggleConsent();

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('stays on until the server confirms a revoke', async () => {
    await renderTeam({ reportConsent: true });
    fakeApi.setPending(CONSENT_ROUTE);

    await toggleConsent();

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('reports a revoke that fails after the patient has left the list', async () => {
    await renderTeam({ reportConsent: true });
    fakeApi.setHandler(
      CONSENT_ROUTE,
      () =>
        new Promise((_resolve, reject) =>
          setTimeout(reject, REQUEST_TIMEOUT_MS, new FakeApiError('timeout')),
        ),
    );
    await toggleConsent();
    await selectOption('Messages');

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(/^Sharing is still on/)).toBeOnTheScreen();
  });

  it('clears the error of a revoke that the server did apply', async () => {
    await renderTeam({ reportConsent: true });
    fakeApi.setError(CONSENT_ROUTE, 'timeout');
    await toggleConsent();
    fakeApi.setResponse(TEAM_ROUTE, { items: [buildCareTeamMember({ reportConsent: false })] });

    await pullToRefresh();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('says that sharing is still on after an offline revoke', async () => {
    await renderTeam({ reportConsent: true });
    await setOnline(false);

    await toggleConsent();

    expect(screen.getByText(/^Sharing is still on. You're offline/)).toBeOnTheScreen();
  });
});

describe('the team list', () => {
  it('drops a withdrawn invitation', async () => {
    await renderTeam({ status: 'invited', clinicianId: null, clinician: null });
    await pressButton(/rivera@/);

    await pressButton('Withdraw invitation');

    expect(screen.getByText('Bring your team together')).toBeOnTheScreen();
  });

  it('drops a removed member', async () => {
    await renderTeam();
    await pressButton(/Physician · Lakeside Clinic/);
    await pressButton('Remove from my team');

    await pressButton('Remove');

    expect(screen.getByText('Bring your team together')).toBeOnTheScreen();
  });

  it('reports a pull to refresh that times out', async () => {
    await renderTeam();
    fakeApi.setError(TEAM_ROUTE, 'timeout');

    await pullToRefresh();

    expect(screen.getByText(/^That took too long/)).toBeOnTheScreen();
  });

  it('shows a failed load as an error', async () => {
    fakeApi.setError(TEAM_ROUTE, 'internal_error');

    await renderApp('/patient/care');

    expect(screen.getByText("This didn't load")).toBeOnTheScreen();
  });
});

describe('the invitation form', () => {
  it('opens from the empty Home', async () => {
    await renderApp();

    await pressButton(/Invite your care team/);

    expect(screen.getByLabelText('Their e-mail address')).toBeOnTheScreen();
  });

  it.each([
    [' Nurse@Example.test ', [{ body: { inviteEmail: 'nurse@example.test' } }]],
    ['nurse@', []],
  ])('turns %j into the requests %j', async (emailText, expectedRequests) => {
    fakeApi.setResponse('POST /care-links', buildCareTeamMember());
    await renderApp('/care-team/invite');
    await enterText('Their e-mail address', emailText);

    await pressButton('Send invitation');

    expect(fakeApi.listRequests('POST /care-links')).toMatchObject(expectedRequests);
  });

  it.each([
    ['email_unavailable', /couldn't send the e-mail/],
    ['already_invited', /already invited/],
  ] as const)('explains the error %s', async (errorCode, expectedMessage) => {
    fakeApi.setError('POST /care-links', errorCode);
    await renderApp('/care-team/invite');
    await enterText('Their e-mail address', 'nurse@example.test');

    await pressButton('Send invitation');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('the consent log', () => {
  it('names a deleted clinician "Deleted account"', async () => {
    const event = {
      id: 'event-1',
      clinicianName: null,
      careLinkId: null,
      action: 'grant',
      at: getTimestamp(),
    };
    fakeApi.setResponse('GET /consent-events', { items: [event], nextCursor: null });

    await renderApp('/settings/consent-log');

    expect(screen.getByText('Deleted account')).toBeOnTheScreen();
  });
});

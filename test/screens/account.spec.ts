import { screen } from '@testing-library/react-native';
import type { DeviceSession } from '@/lib/api/generated';
import { buildClinician, buildPatient } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { enterText, pressButton } from '@/test/support/interactions';
import { device, renderApp } from '@/test/support/renderApp';

describe('Settings', () => {
  it('shows the version', async () => {
    await renderApp('/settings');

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  it('names the server in the privacy notice', async () => {
    await renderApp('/settings');

    await pressButton(/^Privacy notice/);

    expect(screen.getByText(/the server at api\.evenday\.test/)).toBeOnTheScreen();
  });
});

describe('signed-in devices', () => {
  const currentSession: DeviceSession = {
    id: 'session-1',
    deviceName: 'Test phone',
    createdAt: '2027-01-02T12:00:00Z',
    lastActiveAt: '2027-01-08T12:00:00Z',
    isCurrent: true,
  };
  const otherSession = { ...currentSession, id: 'session-2', deviceName: 'Pixel 9', isCurrent: false };

  it.each([
    { buttonName: /^Sign out Pixel 9/, route: 'DELETE /me/sessions/session-2' },
    { buttonName: 'Sign out all other devices', route: 'DELETE /me/other-sessions' },
  ])('leaves only this phone after $route', async ({ buttonName, route }) => {
    fakeApi.setResponse('GET /me/sessions', { items: [currentSession, otherSession] });
    fakeApi.setHandler(route, () => fakeApi.setResponse('GET /me/sessions', { items: [currentSession] }));
    await renderApp('/settings/devices');

    await pressButton(buttonName);
    await pressButton('Sign out');

    expect(screen.getByText('Only this phone')).toBeOnTheScreen();
  });

  it('offers a retry when the list fails to load', async () => {
    fakeApi.setError('GET /me/sessions', 'internal_error');

    await renderApp('/settings/devices');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function submitDeletion(confirmation = 'DELETE') {
    await renderApp('/settings/delete-account');
    await enterText('Type DELETE to confirm', confirmation);
    await pressButton('Delete my account');
  }

  it.each([
    { user: buildPatient(), exportCount: 2 },
    { user: buildClinician(), exportCount: 1 },
  ])('offers a $user.role $exportCount export(s) first', async ({ user, exportCount }) => {
    await renderApp('/settings/delete-account', user);

    expect(screen.getAllByRole('button', { name: /^Export/ })).toHaveLength(exportCount);
  });

  it.each(['', 'DELET', 'delete'])('refuses the confirmation "%s"', async (confirmation) => {
    fakeApi.setResponse('DELETE /me', '');

    await submitDeletion(confirmation);

    expect(screen.getByRole('alert')).toHaveTextContent(/in capital letters/);
  });

  it('is disabled while an export is being prepared', async () => {
    fakeApi.setPending('GET /me');
    await renderApp('/settings/delete-account');

    await pressButton(/^Export all my data/);

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('clears the phone', async () => {
    fakeApi.setResponse('DELETE /me', '');

    await submitDeletion();

    const stores = [device.keyValueStorage.items, device.secureStorage.items, device.sqlite.databases];
    expect(stores.flatMap((store) => [...store.keys()])).toEqual([]);
  });

  it('stays signed in and shows the error when the request fails', async () => {
    fakeApi.setError('DELETE /me', 'internal_error');

    await submitDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  });

  it('succeeds on a retry after the response was lost', async () => {
    fakeApi.setError('DELETE /me', 'timeout');
    await submitDeletion();
    fakeApi.setError('DELETE /me', 'account_deleted');

    await pressButton(/Retry/);

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { buildEntry } from '@/test/factories/records';
import { buildPatient } from '@/test/factories/users';
import { fakeApi, FakeApiError } from '@/test/fakes/api';
import { fakeSocketServer } from '@/test/fakes/socketIo';
import { listUploadedRecords, serveSync } from '@/test/fakes/syncServer';
import { addReading, pressButton, setOnline, triggerEvent } from '@/test/support/interactions';
import { device, launchApp, renderApp } from '@/test/support/renderApp';

async function queueOfflineReading(patient = buildPatient()) {
  await renderApp('/', patient);
  await setOnline(false);
  await addReading('123');
}

function getStoredData() {
  const hasQueue = [...device.keyValueStorage.items.keys()].some((key) => key.endsWith('syncQueue'));
  return {
    hasQueue,
    hasCache: device.sqlite.databases.size > 0,
    hasTokens: device.secureStorage.items.size > 0,
  };
}

describe('tokens', () => {
  function expireAccessToken(route: string) {
    fakeApi.setHandler(route, ({ authorization }) => {
      throw new FakeApiError(authorization === 'Bearer access-1' ? 'token_expired' : 'not_found');
    });
    fakeApi.setResponse('POST /auth/refresh', { accessToken: 'access-2', refreshToken: 'refresh-2' });
  }

  it('repeats a request with the refreshed access token', async () => {
    expireAccessToken('GET /me');

    await renderApp();

    expect(fakeApi.listRequests('GET /me')).toMatchObject([
      { authorization: 'Bearer access-1' },
      { authorization: 'Bearer access-2' },
    ]);
  });

  it('stays signed in when the refresh response is lost', async () => {
    expireAccessToken('GET /me');
    fakeApi.setError('POST /auth/refresh', 'timeout');

    await renderApp();

    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  });

  it('clears the tokens that outlived an uninstall', async () => {
    await renderApp();
    device.keyValueStorage.items.clear();

    await launchApp();

    expect(getStoredData().hasTokens).toBe(false);
  });
});

describe('a session that the server ends', () => {
  it.each([
    { code: 'session_expired', hasQueue: true, hasCache: true },
    { code: 'session_revoked', hasQueue: true, hasCache: false },
    { code: 'account_deleted', hasQueue: false, hasCache: false },
  ] as const)('$code leaves queue: $hasQueue, cache: $hasCache', async ({ code, ...expectedData }) => {
    await queueOfflineReading();
    fakeApi.setError('POST /sync', code);

    await setOnline(true);

    expect(getStoredData()).toEqual({ ...expectedData, hasTokens: false });
  });

  it('is explained on the welcome screen after the server closes the socket', async () => {
    await renderApp();
    fakeApi.setError('GET /me', 'session_revoked');

    await triggerEvent(() => fakeSocketServer.dropConnection('io server disconnect'));

    expect(screen.getByText(/This phone was signed out/)).toBeOnTheScreen();
  });
});

describe('a second account on the phone', () => {
  it("does not upload the first account's queue", async () => {
    await queueOfflineReading();
    await renderApp('/', buildPatient());

    await setOnline(true);

    expect(listUploadedRecords('entries')).toEqual([]);
  });

  it("does not see the first account's history", async () => {
    serveSync({ entries: [buildEntry()] });
    await renderApp();
    serveSync();

    await renderApp('/', buildPatient());

    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  });
});

describe('signing out with an unsynced entry', () => {
  beforeEach(async () => {
    await queueOfflineReading();
    await launchApp('/settings');
  });

  it('syncs it first when the server is reachable', async () => {
    fakeApi.isReachable = true;

    await pressButton('Sign out');

    expect(listUploadedRecords('entries')).toMatchObject([{ value: 123 }]);
  });

  it('keeps everything after "Stay signed in"', async () => {
    await pressButton('Sign out');

    await pressButton('Stay signed in');

    expect(getStoredData()).toEqual({ hasQueue: true, hasCache: true, hasTokens: true });
  });

  it('deletes exported files after "Discard"', async () => {
    await pressButton('Sign out');

    await pressButton('Discard 1 entry');

    expect(device.exportedFiles.deleteAllFiles).toHaveBeenCalled();
  });

  it('clears the health data even when the tokens cannot be removed', async () => {
    jest.spyOn(device.secureStorage, 'removeItem').mockRejectedValue(new Error('The keychain is locked'));
    await pressButton('Sign out');

    await pressButton('Discard 1 entry');

    expect(getStoredData()).toMatchObject({ hasQueue: false, hasCache: false });
  });

  it('clears everything after "Discard"', async () => {
    await pressButton('Sign out');

    await pressButton('Discard 1 entry');

    expect(getStoredData()).toEqual({ hasQueue: false, hasCache: false, hasTokens: false });
  });
});

it('recovers from a start-up failure through the recovery screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(device.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await renderApp();
  consoleError.mockRestore();

  await pressButton('Retry');

  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});

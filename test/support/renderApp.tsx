import { renderRouter, screen } from 'expo-router/testing-library';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import { dismissAllSheets } from '@/lib/feedback/sheetQueue';
import { createAppRuntime, RuntimeContext, type AppRuntime } from '@/lib/runtime/appRuntime';
import { createSessionStorage } from '@/lib/session/sessionStorage';
import { buildPatient } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { createFakeDevice, type FakeDevice } from '@/test/fakes/deviceServices';
import { resetPhoneLocale } from '@/test/fakes/localization';
import { setNetworkState } from '@/test/fakes/networkMonitor';
import { fakeSocketServer } from '@/test/fakes/socketIo';
import { serveSync } from '@/test/fakes/syncServer';
import { advanceTime } from './interactions';

/** A Friday. Every screen test starts at this time. */
const START_TIME = new Date('2027-01-08T14:00:00Z');

let sqlJs: SqlJsStatic;
let runtime: AppRuntime | undefined;

/** The phone of the current test. Its storage survives `launchApp`. */
export let device: FakeDevice;

async function stopApp(): Promise<void> {
  if (!runtime) return;
  if (!screen.isDetached) await screen.unmountAsync();
  await runtime.sessionManager.state.getState().session?.close();
  runtime.queryClient.clear();
  runtime = undefined;
  dismissAllSheets();
}

/** Starts or restarts the app on whatever `device` has stored. */
export async function launchApp(initialUrl = '/'): Promise<void> {
  await stopApp();
  const appRuntime = createAppRuntime(device);
  runtime = appRuntime;
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <RuntimeContext value={appRuntime}>{children}</RuntimeContext>,
  });
  await advanceTime();
}

/** Starts the app at `initialUrl` with a stored session for `user`. */
export async function renderApp(initialUrl = '/', user = buildPatient()): Promise<void> {
  await createSessionStorage(device).writeSession({
    user,
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
  });
  await launchApp(initialUrl);
}

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  fakeApi.reset();
  fakeSocketServer.reset();
  resetPhoneLocale();
  setNetworkState(true);
  serveSync();
  device = createFakeDevice(sqlJs);
});

afterEach(stopApp);

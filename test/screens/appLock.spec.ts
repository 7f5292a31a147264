import { screen } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';
import { HOUR_MS, SECOND_MS } from '@/domain/calendar';
import { LOCK_TIMEOUT_MS } from '@/lib/appLock/useAppLock';
import { createSettingsStore } from '@/lib/settings/settingsStore';
import { APPOINTMENT_ID, buildAppointment, buildCallState } from '@/test/factories/appointments';
import { buildPatient } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { serveAppointments } from '@/test/fakes/appointmentServer';
import { emitAppState } from '@/test/fakes/appState';
import { fakeSocketServer } from '@/test/fakes/socketIo';
import { advanceTime, enterText, pressButton, pressControl, triggerEvent } from '@/test/support/interactions';
import { device, launchApp, renderApp } from '@/test/support/renderApp';

const queryLockScreen = () => screen.queryByText('Evenday is locked');
const getLockSwitch = () => screen.getByRole('switch', { name: /^App lock/ });
const toggleLock = () => pressControl('switch', /^App lock/);

function setAppState(status: AppStateStatus) {
  return triggerEvent(() => emitAppState(status));
}

function cancelNextPrompt() {
  device.appLock.authenticateOwner.mockResolvedValueOnce('failed');
}

/** Cancels the unlock prompt, if there is one, so that the lock screen stays visible. */
async function leaveAndReturn(durationMs = LOCK_TIMEOUT_MS, status: AppStateStatus = 'background') {
  cancelNextPrompt();
  await setAppState(status);
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

describe('with the lock off', () => {
  beforeEach(() => renderApp('/settings'));

  it('never locks', async () => {
    await leaveAndReturn();

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  it('hides the app in the task switcher once it is turned on', async () => {
    await toggleLock();

    expect(device.appLock.setTaskSwitcherProtection).toHaveBeenLastCalledWith(true);
  });

  it('locks the next cold start once it is turned on', async () => {
    await toggleLock();
    cancelNextPrompt();

    await launchApp();

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  it('asks for a passcode to be set before it can be turned on', async () => {
    device.appLock.authenticateOwner.mockResolvedValue('notEnrolled');

    await toggleLock();

    expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
  });
});

describe('with the lock on', () => {
  beforeEach(() => createSettingsStore(device.keyValueStorage).update({ isAppLockEnabled: true }));

  it.each([
    {
      name: 'the timeout in the background',
      status: 'background',
      durationMs: LOCK_TIMEOUT_MS,
      isLocked: true,
    },
    { name: 'the clock was set back', status: 'background', durationMs: -HOUR_MS, isLocked: true },
    { name: 'an Android system prompt', status: 'background', durationMs: 20 * SECOND_MS, isLocked: false },
    { name: 'an iOS system prompt', status: 'inactive', durationMs: HOUR_MS, isLocked: false },
  ] as const)('is locked after $name: $isLocked', async ({ status, durationMs, isLocked }) => {
    await renderApp();

    await leaveAndReturn(durationMs, status);

    expect(queryLockScreen() !== null).toBe(isLocked);
  });

  it('hides the content while the app is in the background', async () => {
    await renderApp();

    await setAppState('background');

    expect(screen.queryByText('No readings yet')).not.toBeOnTheScreen();
  });

  it('covers an open sheet', async () => {
    await renderApp('/settings');
    await pressButton(/^Appearance/);

    await leaveAndReturn();

    expect(screen.queryByRole('radio', { name: 'Dark' })).not.toBeOnTheScreen();
  });

  it('keeps a half-typed form', async () => {
    await renderApp('/entries/new');
    await enterText('Glucose reading', '14');
    await leaveAndReturn();

    await pressButton('Unlock');

    expect(screen.getByLabelText('Glucose reading')).toHaveDisplayValue('14');
  });

  it('keeps a call connected', async () => {
    serveAppointments(buildAppointment());
    await renderApp(`/appointments/${APPOINTMENT_ID}/call`);
    await pressButton('Join now');
    await triggerEvent(() => fakeSocketServer.emit('call:state', buildCallState()));
    const connection = device.webRtc.getLatestConnection();

    await leaveAndReturn();
    await pressButton('Unlock');

    expect(connection.close).not.toHaveBeenCalled();
  });

  it("does not lock again after a slow unlock on Android's passcode screen", async () => {
    cancelNextPrompt();
    await renderApp();
    device.appLock.authenticateOwner.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 2 * LOCK_TIMEOUT_MS, 'success')),
    );
    await pressButton('Unlock');
    cancelNextPrompt();

    await setAppState('background');
    await advanceTime(2 * LOCK_TIMEOUT_MS);
    await setAppState('active');

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  it('does not lock a new sign-in after the locked session was revoked', async () => {
    cancelNextPrompt();
    fakeApi.setError('GET /me', 'session_revoked');
    await renderApp();
    const user = buildPatient();
    fakeApi.setResponse('GET /me', user);
    fakeApi.setResponse('POST /auth/passkey/sign-in-options', {});
    fakeApi.setResponse('POST /auth/passkey/sign-in', { user, accessToken: 'a', refreshToken: 'r' });

    await pressButton('Use a passkey');

    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  });

  it('stays on when the prompt to turn it off is cancelled', async () => {
    await renderApp('/settings');
    cancelNextPrompt();

    await toggleLock();

    expect(getLockSwitch()).toBeChecked();
  });

  it('shows the app in the task switcher once it is turned off', async () => {
    await renderApp('/settings');

    await toggleLock();

    expect(device.appLock.setTaskSwitcherProtection).toHaveBeenLastCalledWith(false);
  });

  it("turns off when the phone's passcode was removed", async () => {
    device.appLock.authenticateOwner.mockResolvedValue('notEnrolled');

    await renderApp('/settings');

    expect(getLockSwitch()).not.toBeChecked();
  });
});

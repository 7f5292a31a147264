import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { SECOND_MS } from '@/domain/calendar';
import type { Appointment, CallState, User } from '@/lib/api/generated';
import {
  APPOINTMENT_ID,
  buildAppointment,
  buildCallPeer,
  buildCallState,
  buildWaitingCallState,
} from '@/test/factories/appointments';
import { buildClinician } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { serveAppointments } from '@/test/fakes/appointmentServer';
import { emitAppState } from '@/test/fakes/appState';
import { fakeSocketServer } from '@/test/fakes/socketIo';
import { advanceTime, pressButton, setOnline, triggerEvent } from '@/test/support/interactions';
import { device, renderApp } from '@/test/support/renderApp';

async function openCall(overrides?: Partial<Appointment>, user?: User) {
  serveAppointments(buildAppointment(overrides));
  await renderApp(`/appointments/${APPOINTMENT_ID}`, user);
  await triggerEvent(() => router.push(`/appointments/${APPOINTMENT_ID}/call`));
}

const receiveCallState = (state: CallState) => triggerEvent(() => fakeSocketServer.emit('call:state', state));

const setConnectionState = (state: RTCPeerConnectionState) =>
  triggerEvent(() => device.webRtc.getLatestConnection().onStateChange(state));

async function connectCall(overrides?: Partial<Appointment>, user?: User) {
  await openCall(overrides, user);
  await pressButton('Join now');
  await receiveCallState(buildCallState());
  await setConnectionState('connected');
}

describe('before joining', () => {
  it.each<[string, Partial<Appointment>]>([
    ["You're a little early", { start: '2027-01-08T14:11:00Z' }],
    ['The time for this visit has passed', { start: '2027-01-08T13:44:00Z' }],
    ['This visit was cancelled', { status: 'cancelled' }],
    ['Join now', { start: '2027-01-08T13:40:00Z', status: 'in_progress' }],
  ])('shows "%s" for %j', async (expectedText, overrides) => {
    await openCall(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['isCameraGranted', 'isMicrophoneGranted'] as const)(
    'opens Settings when %s is false',
    async (permission) => {
      const openSettings = jest.spyOn(Linking, 'openSettings');
      device.camera.permissions[permission] = false;
      await openCall();

      await pressButton(/Open Settings/);

      expect(openSettings).toHaveBeenCalledTimes(1);
    },
  );

  it('continues once the microphone is allowed in Settings', async () => {
    device.camera.permissions.isMicrophoneGranted = false;
    await openCall();
    device.camera.permissions.isMicrophoneGranted = true;

    await triggerEvent(() => emitAppState('active'));

    expect(screen.getByRole('button', { name: 'Join now' })).toBeEnabled();
  });

  it('joins without video when the camera does not start', async () => {
    await openCall();
    fireEvent(screen.getByTestId('camera-preview'), 'error');

    await pressButton('Join without video');

    expect(device.webRtc.openLocalMedia).toHaveBeenCalledWith(expect.objectContaining({ hasVideo: false }));
  });

  it('releases the camera while another screen is on top', async () => {
    await openCall();

    await triggerEvent(() => router.push('/settings'));

    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('disables joining while offline', async () => {
    await openCall();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Join now' })).toBeDisabled();
  });
});

describe('while waiting', () => {
  beforeEach(async () => {
    await openCall();
    await pressButton('Join now');
    await receiveCallState(buildWaitingCallState());
  });

  it('names the absent party', () => {
    expect(screen.getByText('Waiting for Dr. Ana Rivera')).toBeOnTheScreen();
  });

  it('replaces the camera preview with the self view', () => {
    expect(screen.queryByTestId('camera-preview')).not.toBeOnTheScreen();
    expect(screen.getByTestId('local-stream')).toBeOnTheScreen();
  });

  it('can leave and join again', async () => {
    await pressButton('End');

    await pressButton('Join again');
    await pressButton('Join now');

    expect(device.webRtc.openLocalMedia).toHaveBeenCalledTimes(2);
  });
});

describe('during the call', () => {
  it('shows the time since both parties joined', async () => {
    await connectCall();

    await advanceTime(72 * SECOND_MS);

    expect(screen.getByText('01:12')).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    await connectCall();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('routes the audio once media has connected', async () => {
    await connectCall();

    expect(device.callAudio.startRouting).toHaveBeenCalledTimes(1);
  });

  it("shows that the peer's camera is off", async () => {
    await connectCall();

    await receiveCallState(buildCallState({ peer: buildCallPeer({ isCameraOff: true }) }));

    expect(screen.getByText('Camera is off')).toBeOnTheScreen();
  });

  it('shows the reconnecting state when media stops', async () => {
    await connectCall();

    await setConnectionState('disconnected');

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  it('continues when a refetch of the appointment fails', async () => {
    await connectCall();
    fakeApi.setError(`GET /appointments/${APPOINTMENT_ID}`, 'internal_error');

    await triggerEvent(() =>
      fakeSocketServer.emit('appointment:changed', { id: APPOINTMENT_ID, status: 'in_progress' }),
    );

    expect(device.webRtc.localMedia.release).not.toHaveBeenCalled();
  });

  it('releases its media when the user joins another visit', async () => {
    await connectCall();
    serveAppointments(buildAppointment({ id: 'appointment-2', callId: 'appointment-2' }));
    await triggerEvent(() => router.push('/appointments/appointment-2/call'));

    await pressButton('Join now');

    expect(device.webRtc.localMedia.release).toHaveBeenCalledTimes(1);
  });

  it('asks before back navigation ends the visit', async () => {
    await connectCall();

    await triggerEvent(() => router.back());

    expect(screen.getByText('End this visit?')).toBeOnTheScreen();
  });

  it('continues while a clinician with consent opens the report', async () => {
    await connectCall({ reportConsent: true }, buildClinician());

    await pressButton('Open report');
    await triggerEvent(() => router.back());

    expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
  });

  it('offers no report to a clinician without consent', async () => {
    await connectCall({ reportConsent: false }, buildClinician());

    expect(screen.queryByText('Open report')).not.toBeOnTheScreen();
  });
});

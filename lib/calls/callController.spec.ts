import type { ErrorCode } from '@/lib/api/generated';
import { APPOINTMENT_ID as callId, buildCallState } from '@/test/factories/appointments';
import { fakeSocketServer } from '@/test/fakes/socketIo';
import { createTestCall, listSentPayloads, receiveEvent, startTestCall } from '@/test/support/testCall';
import { JOIN_RETRY_DELAY_MS, type CallController } from './callController';

function rejectJoin(code: ErrorCode, details?: object) {
  fakeSocketServer.handlers.set('call:join', () => ({ error: { code, details } }));
}

function reconnectSocket() {
  fakeSocketServer.dropConnection();
  fakeSocketServer.restoreConnection();
}

describe('joining', () => {
  it('disables the microphone of a user who joins muted', async () => {
    const { webRtc } = await startTestCall({ isMuted: true });

    expect(webRtc.audioTrack.enabled).toBe(false);
  });

  it('rejoins with the settings that changed while the socket was down', async () => {
    const { controller } = await startTestCall();

    fakeSocketServer.dropConnection();
    controller.updateMedia({ isMuted: true });
    fakeSocketServer.restoreConnection();

    expect(listSentPayloads('call:join').at(-1)).toEqual({ callId, isMuted: true, isCameraOff: false });
  });

  it('retries after a transient failure', async () => {
    rejectJoin('database_unavailable');
    await startTestCall();

    await jest.advanceTimersByTimeAsync(JOIN_RETRY_DELAY_MS);

    expect(listSentPayloads('call:join')).toHaveLength(2);
  });

  it('exits with the status of an appointment that closed while the socket was down', async () => {
    const { getSnapshot } = await startTestCall();
    rejectJoin('appointment_closed', { status: 'completed' });

    reconnectSocket();
    await jest.advanceTimersByTimeAsync(0);

    expect(getSnapshot().exit).toEqual({ reason: 'completed' });
  });

  it('exits without joining when the camera fails to open', async () => {
    const { controller, webRtc, getSnapshot } = createTestCall();
    webRtc.openLocalMedia.mockRejectedValue(new Error('NotReadableError'));

    await controller.startCall();

    expect(getSnapshot().exit).toEqual({ reason: 'mediaUnavailable' });
    expect(listSentPayloads('call:join')).toEqual([]);
  });
});

describe('the camera', () => {
  it('is reported as off while the app is in the background', async () => {
    const { controller } = await startTestCall();

    controller.setInBackground(true);

    expect(listSentPayloads('call:media')).toEqual([{ callId, isMuted: false, isCameraOff: true }]);
  });

  it.each([true, false])('returns to isCameraOff %s in the foreground', async (isCameraOff) => {
    const { controller, webRtc } = await startTestCall({ isCameraOff });

    controller.setInBackground(true);
    controller.setInBackground(false);

    expect(webRtc.videoTrack.enabled).toBe(!isCameraOff);
  });

  it('alternates between the rear and the front when flipped', async () => {
    const { controller, webRtc } = await startTestCall();

    await controller.flipCamera();
    await controller.flipCamera();

    expect(webRtc.localMedia.setFacingMode.mock.calls).toEqual([['environment'], ['user']]);
  });
});

describe('exiting', () => {
  it.each<[string, (controller: CallController) => unknown]>([
    ['the user ends the call', (controller) => controller.endCall()],
    ['the screen unmounts', (controller) => controller.dispose()],
    ['the peer ends the call', () => receiveEvent('call:end', { callId, status: 'completed' })],
    ['the user joins on another phone', () => receiveEvent('call:replaced', { callId })],
    [
      'a rejoin is rejected',
      () => {
        rejectJoin('care_link_required');
        reconnectSocket();
      },
    ],
  ])('releases the media and the connection when %s', async (_description, triggerExit) => {
    const { controller, webRtc } = await startTestCall();
    await receiveEvent('call:state', buildCallState());

    triggerExit(controller);
    await jest.advanceTimersByTimeAsync(0);

    expect(webRtc.localMedia.release).toHaveBeenCalledTimes(1);
    expect(webRtc.getLatestConnection().close).toHaveBeenCalledTimes(1);
  });

  it('releases media that finishes opening after the exit', async () => {
    const { controller, webRtc } = createTestCall();

    const pendingStart = controller.startCall();
    controller.dispose();
    await pendingStart;

    expect(webRtc.localMedia.release).toHaveBeenCalledTimes(1);
  });

  it('does not rejoin after the exit', async () => {
    await startTestCall();
    await receiveEvent('call:replaced', { callId });

    reconnectSocket();

    expect(listSentPayloads('call:join')).toHaveLength(1);
  });

  it('ignores the end of another appointment', async () => {
    const { getSnapshot } = await startTestCall();

    await receiveEvent('call:end', { callId: 'appointment-2', status: 'cancelled' });

    expect(getSnapshot().exit).toBeNull();
  });

  it.each([
    ['completed', 'completed'],
    ['in_progress', 'left'],
  ])('maps the call:end status %s to the exit %s', async (status, reason) => {
    const { controller, getSnapshot } = await startTestCall();
    fakeSocketServer.handlers.set('call:end', () => ({ data: { status } }));

    await controller.endCall();

    expect(getSnapshot().exit).toEqual({ reason });
  });

  it('only leaves when call:end cannot reach the server', async () => {
    const { controller, getSnapshot } = await startTestCall();
    await receiveEvent('call:state', buildCallState());
    fakeSocketServer.dropConnection();

    await controller.endCall();

    expect(getSnapshot().exit).toEqual({ reason: 'left' });
  });
});

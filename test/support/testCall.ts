import { createSocketClient } from '@/lib/api/socketClient';
import type { ServerEvents } from '@/lib/api/socketEvents';
import { createCallController } from '@/lib/calls/callController';
import type { JoinSettings } from '@/lib/calls/callSnapshot';
import { APPOINTMENT_ID } from '@/test/factories/appointments';
import { fakeSocketServer } from '@/test/fakes/socketIo';
import { createFakeWebRtc } from '@/test/fakes/webRtc';

/** A call controller on the fake socket and fake WebRTC. */
export function createTestCall(settings: Partial<JoinSettings> = {}) {
  const webRtc = createFakeWebRtc();
  const controller = createCallController({
    callId: APPOINTMENT_ID,
    settings: { hasVideo: true, isMuted: false, isCameraOff: false, ...settings },
    socket: createSocketClient('https://api.evenday.test', () => 'access-1'),
    webRtc,
  });
  return { controller, webRtc, getSnapshot: controller.state.getState };
}

export async function startTestCall(settings?: Partial<JoinSettings>) {
  const call = createTestCall(settings);
  await call.controller.startCall();
  return call;
}

export async function receiveEvent<Name extends keyof ServerEvents>(
  name: Name,
  payload: ServerEvents[Name],
): Promise<void> {
  fakeSocketServer.emit(name, payload);
  await jest.advanceTimersByTimeAsync(0);
}

export function listSentPayloads(eventName: string): unknown[] {
  return fakeSocketServer.receivedEvents
    .filter(({ name }) => name === eventName)
    .map(({ payload }) => payload);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  fakeSocketServer.reset();
});

import {
  APPOINTMENT_ID,
  buildCallPeer,
  buildCallState,
  buildWaitingCallState,
} from '@/test/factories/appointments';
import { fakeSocketServer } from '@/test/fakes/socketIo';
import { createTestCall, listSentPayloads, receiveEvent, startTestCall } from '@/test/support/testCall';
import { CONNECTION_TIMEOUT_MS } from './negotiation';

const SIGNAL = { callId: APPOINTMENT_ID, negotiationId: 'negotiation-1' };
const CANDIDATE = { candidate: 'candidate:1', sdpMid: '0' };

async function startNegotiating({ isOfferer }: { isOfferer: boolean }) {
  const call = await startTestCall();
  await receiveEvent('call:state', buildCallState({ isOfferer }));
  return { ...call, connection: call.webRtc.getLatestConnection() };
}

describe('connecting', () => {
  it('creates no connection while the peer is absent', async () => {
    const { webRtc } = await startTestCall();

    await receiveEvent('call:state', buildWaitingCallState());

    expect(webRtc.connections).toEqual([]);
  });

  it("uses the server's ICE servers", async () => {
    const iceServers = [{ urls: ['turn:turn.evenday.test'], username: 'user', credential: 'signature' }];
    const { webRtc } = await startTestCall();

    await receiveEvent('call:state', buildCallState({ iceServers }));

    expect(webRtc.getLatestConnection().iceServers).toEqual(iceServers);
  });

  it.each([
    { isOfferer: true, offerCount: 1 },
    { isOfferer: false, offerCount: 0 },
  ])('sends $offerCount offer(s) when isOfferer is $isOfferer', async ({ isOfferer, offerCount }) => {
    await startNegotiating({ isOfferer });

    expect(listSentPayloads('call:offer')).toHaveLength(offerCount);
  });

  it('answers an offer', async () => {
    await startNegotiating({ isOfferer: false });

    await receiveEvent('call:offer', { ...SIGNAL, sdp: 'remote-offer' });

    expect(listSentPayloads('call:answer')).toEqual([{ ...SIGNAL, sdp: 'local-answer' }]);
  });
});

describe('event order', () => {
  it('handles a state that precedes the acknowledgement of call:join', async () => {
    const { controller, webRtc } = createTestCall();
    fakeSocketServer.handlers.set('call:join', () => fakeSocketServer.emit('call:state', buildCallState()));

    await controller.startCall();

    expect(webRtc.connections).toHaveLength(1);
  });

  it.each([
    { eventName: 'call:offer', isOfferer: false },
    { eventName: 'call:answer', isOfferer: true },
  ] as const)('buffers a candidate that precedes $eventName', async ({ eventName, isOfferer }) => {
    const { connection } = await startNegotiating({ isOfferer });

    await receiveEvent('call:ice', { ...SIGNAL, candidate: CANDIDATE });
    await receiveEvent(eventName, { ...SIGNAL, sdp: 'remote-description' });

    expect(connection.remoteCandidates).toEqual([CANDIDATE]);
  });

  it('sends a local candidate after the offer that produced it', async () => {
    const { webRtc } = await startTestCall();

    fakeSocketServer.emit('call:state', buildCallState({ isOfferer: true }));
    webRtc.getLatestConnection().onCandidate(CANDIDATE);
    await jest.advanceTimersByTimeAsync(0);

    expect(fakeSocketServer.receivedEvents.map(({ name }) => name)).toEqual([
      'call:join',
      'call:offer',
      'call:ice',
    ]);
  });

  it('ignores a state that arrives after a later revision', async () => {
    const earlierState = buildWaitingCallState();
    const { connection } = await startNegotiating({ isOfferer: true });

    await receiveEvent('call:state', earlierState);

    expect(connection.close).not.toHaveBeenCalled();
  });

  it('ignores an offer from a superseded negotiation', async () => {
    await startNegotiating({ isOfferer: false });
    await receiveEvent('call:state', buildCallState({ negotiationId: 'negotiation-2' }));

    await receiveEvent('call:offer', { ...SIGNAL, sdp: 'remote-offer' });

    expect(listSentPayloads('call:answer')).toEqual([]);
  });

  it('ignores the state changes of a superseded connection', async () => {
    const { connection, webRtc, getSnapshot } = await startNegotiating({ isOfferer: false });
    await receiveEvent('call:state', buildCallState({ negotiationId: 'negotiation-2' }));
    webRtc.getLatestConnection().onStateChange('connected');

    connection.onStateChange('closed');

    expect(getSnapshot().mediaStatus).toBe('connected');
  });
});

describe('recovery', () => {
  it("keeps the connection when the peer's socket drops", async () => {
    const { connection } = await startNegotiating({ isOfferer: true });

    await receiveEvent('call:state', buildCallState({ peer: buildCallPeer({ presence: 'disconnected' }) }));

    expect(connection.close).not.toHaveBeenCalled();
  });

  it('replaces the connection when the peer rejoins', async () => {
    const { connection, webRtc } = await startNegotiating({ isOfferer: true });

    await receiveEvent('call:state', buildCallState({ negotiationId: 'negotiation-2' }));

    expect(connection.close).toHaveBeenCalled();
    expect(webRtc.connections).toHaveLength(2);
  });

  it.each(['disconnected', 'failed'] as const)('restarts ICE when the connection is %s', async (state) => {
    const { connection } = await startNegotiating({ isOfferer: true });

    connection.onStateChange(state);
    await jest.advanceTimersByTimeAsync(0);

    expect(listSentPayloads('call:offer').at(-1)).toEqual({ ...SIGNAL, sdp: 'restart-offer' });
  });

  it.each<{ states: RTCPeerConnectionState[]; joinCount: number }>([
    { states: ['connecting'], joinCount: 2 },
    { states: ['connected'], joinCount: 1 },
    { states: ['connected', 'disconnected'], joinCount: 2 },
    { states: ['connected', 'disconnected', 'connected'], joinCount: 1 },
  ])('has joined $joinCount time(s) at the timeout after $states', async ({ states, joinCount }) => {
    const { connection } = await startNegotiating({ isOfferer: false });

    for (const state of states) connection.onStateChange(state);
    await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS);

    expect(listSentPayloads('call:join')).toHaveLength(joinCount);
  });
});

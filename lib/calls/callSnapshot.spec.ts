import { buildCallPeer, buildCallState } from '@/test/factories/appointments';
import { createInitialSnapshot, getCallPhase } from './callSnapshot';

const INITIAL_SNAPSHOT = createInitialSnapshot({ hasVideo: true, isMuted: false, isCameraOff: false });

it.each([
  ['connecting', 'new', 'connected', true],
  ['peerLeft', 'new', 'left', true],
  ['peerLeft', 'interrupted', 'disconnected', true],
  ['connected', 'connected', 'disconnected', false],
  ['reconnecting', 'interrupted', 'connected', true],
  ['reconnecting', 'new', 'connected', false],
] as const)(
  'is %s when media is %s, the peer is %s and isSocketConnected is %s',
  (expectedPhase, mediaStatus, presence, isSocketConnected) => {
    const serverState = buildCallState({ peer: buildCallPeer({ presence }) });

    expect(getCallPhase({ ...INITIAL_SNAPSHOT, mediaStatus, serverState }, isSocketConnected)).toBe(
      expectedPhase,
    );
  },
);

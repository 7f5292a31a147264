import { Mutex } from 'async-mutex';
import { SECOND_MS } from '@/domain/calendar';
import type { IceServer } from '@/lib/api/generated';
import type { SocketClient } from '@/lib/api/socketClient';
import type { IceCandidate, LocalMedia } from '@/lib/device/webRtc';

export const CONNECTION_TIMEOUT_MS = 20 * SECOND_MS;

interface NegotiationOptions {
  socket: SocketClient;
  localMedia: LocalMedia;
  callId: string;
  negotiationId: string;
  isOfferer: boolean;
  iceServers: IceServer[];
  onRemoteStream: (streamId: string) => void;
  onConnectionChange: (isConnected: boolean) => void;
  /** Called when media has not connected, or reconnected, within CONNECTION_TIMEOUT_MS. */
  onTimeout: () => void;
}

/** One peer connection and its signaling. The server starts a new negotiation whenever either party joins. */
export interface Negotiation {
  id: string;
  receiveOffer: (sdp: string) => void;
  receiveAnswer: (sdp: string) => void;
  receiveCandidate: (candidate: IceCandidate) => void;
  close: () => void;
}

export function startNegotiation(options: NegotiationOptions): Negotiation {
  const { socket, localMedia, callId, negotiationId, isOfferer, iceServers } = options;
  const mutex = new Mutex();
  const earlyCandidates: IceCandidate[] = [];
  let hasRemoteDescription = false;
  let isClosed = false;
  let connectionTimer: ReturnType<typeof setTimeout> | undefined;

  const connection = localMedia.createPeerConnection({
    iceServers,
    onCandidate: (candidate) => void Promise.allSettled([sendCandidate(candidate)]),
    onRemoteStream(streamId) {
      if (!isClosed) options.onRemoteStream(streamId);
    },
    onStateChange: handleStateChange,
  });

  /** Runs `step` after the earlier ones. If it fails, media does not connect and the timeout recovers the call. */
  function enqueueStep(step: () => Promise<void>): void {
    void Promise.allSettled([mutex.runExclusive(() => (isClosed ? undefined : step()))]);
  }

  /** Waits for the running step, so that a candidate follows the description that it belongs to. */
  async function sendCandidate(candidate: IceCandidate): Promise<void> {
    await mutex.waitForUnlock();
    await socket.emit('call:ice', { callId, negotiationId, candidate });
  }

  async function sendDescription(type: 'offer' | 'answer', sdp = ''): Promise<void> {
    await connection.setLocalDescription({ type, sdp });
    await socket.emit(`call:${type}`, { callId, negotiationId, sdp });
  }

  async function sendOffer({ iceRestart }: { iceRestart: boolean }): Promise<void> {
    // Without offerToReceiveVideo, an offerer who has no camera would not see the peer.
    const offer = await connection.createOffer({ iceRestart, offerToReceiveVideo: true });
    await sendDescription('offer', offer.sdp);
  }

  async function applyRemoteDescription(type: 'offer' | 'answer', sdp: string): Promise<void> {
    await connection.setRemoteDescription({ type, sdp });
    hasRemoteDescription = true;
    for (const candidate of earlyCandidates.splice(0)) receiveCandidate(candidate);
  }

  function receiveCandidate(candidate: IceCandidate): void {
    if (hasRemoteDescription) enqueueStep(() => connection.addIceCandidate(candidate));
    else earlyCandidates.push(candidate);
  }

  function startConnectionAttempt(offerOptions: { iceRestart: boolean }): void {
    connectionTimer ??= setTimeout(options.onTimeout, CONNECTION_TIMEOUT_MS);
    if (isOfferer) enqueueStep(() => sendOffer(offerOptions));
  }

  function handleStateChange(state: RTCPeerConnectionState): void {
    if (isClosed) return;
    options.onConnectionChange(state === 'connected');
    if (state === 'connected') {
      clearTimeout(connectionTimer);
      connectionTimer = undefined;
    } else if (state === 'disconnected' || state === 'failed') {
      startConnectionAttempt({ iceRestart: true });
    }
  }

  startConnectionAttempt({ iceRestart: false });

  return {
    id: negotiationId,
    receiveOffer: (sdp) =>
      enqueueStep(async () => {
        await applyRemoteDescription('offer', sdp);
        const answer = await connection.createAnswer();
        await sendDescription('answer', answer.sdp);
      }),
    receiveAnswer: (sdp) => enqueueStep(() => applyRemoteDescription('answer', sdp)),
    receiveCandidate,
    close() {
      isClosed = true;
      clearTimeout(connectionTimer);
      connection.close();
    },
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import { isClosedStatus } from '@/domain/appointments';
import { SECOND_MS } from '@/domain/calendar';
import { isConnectionError } from '@/lib/api/errors';
import type { CallState } from '@/lib/api/generated';
import type { SocketClient } from '@/lib/api/socketClient';
import type { LocalMedia, WebRtcService } from '@/lib/device/webRtc';
import {
  convertJoinError,
  createInitialSnapshot,
  type CallExit,
  type CallSnapshot,
  type JoinSettings,
  type MediaSettings,
} from './callSnapshot';
import { startNegotiation, type Negotiation } from './negotiation';

export const JOIN_RETRY_DELAY_MS = 3 * SECOND_MS;

interface CallOptions {
  callId: string;
  settings: JoinSettings;
  socket: SocketClient;
  webRtc: WebRtcService;
}

/** Runs one call from joining to its exit. Joining again after an exit needs a new controller. */
export interface CallController {
  state: StoreApi<CallSnapshot>;
  startCall: () => Promise<void>;
  updateMedia: (changes: Partial<MediaSettings>) => void;
  /** The system stops the camera of a background app, which the peer would see as a frozen picture. */
  setInBackground: (isInBackground: boolean) => void;
  flipCamera: () => Promise<void>;
  /** Completes the appointment once both parties have joined, and only leaves the call before that. */
  endCall: () => Promise<void>;
  /** Releases the camera and microphone and leaves the appointment open. */
  dispose: () => void;
}

export function createCallController({ callId, settings, socket, webRtc }: CallOptions): CallController {
  const state = createStore(() => createInitialSnapshot(settings));
  let localMedia: LocalMedia | null = null;
  let negotiation: Negotiation | null = null;
  let unsubscribeCallbacks: (() => void)[] = [];
  let joinRetryTimer: ReturnType<typeof setTimeout> | undefined;
  let isCameraSuspended = false;

  const hasExited = (): boolean => state.getState().exit !== null;
  const findNegotiation = (id: string): Negotiation | null => (negotiation?.id === id ? negotiation : null);

  function exitCall(exit: CallExit): void {
    if (hasExited()) return;
    state.setState({ exit, localStreamId: null, remoteStreamId: null });
    clearTimeout(joinRetryTimer);
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
    negotiation?.close();
    localMedia?.release();
    localMedia = null;
  }

  function getMediaSettings(): MediaSettings {
    const { isMuted, isCameraOff } = state.getState();
    return { isMuted, isCameraOff: isCameraOff || isCameraSuspended };
  }

  function updateTracks({ tracks }: LocalMedia): void {
    const { isMuted, isCameraOff } = getMediaSettings();
    for (const track of tracks) track.enabled = track.kind === 'audio' ? !isMuted : !isCameraOff;
  }

  function applyMediaSettings(): void {
    if (!localMedia) return;
    updateTracks(localMedia);
    // After a failure, the next call:join carries the settings.
    void Promise.allSettled([socket.emit('call:media', { callId, ...getMediaSettings() })]);
  }

  async function joinCall(): Promise<void> {
    clearTimeout(joinRetryTimer);
    if (hasExited()) return;
    try {
      await socket.emit('call:join', { callId, ...getMediaSettings() });
    } catch (error) {
      if (isConnectionError(error)) joinRetryTimer = setTimeout(() => void joinCall(), JOIN_RETRY_DELAY_MS);
      else exitCall(convertJoinError(error));
    }
  }

  function handleConnectionChange(isConnected: boolean): void {
    if (isConnected) state.setState({ mediaStatus: 'connected' });
    else if (state.getState().mediaStatus === 'connected') state.setState({ mediaStatus: 'interrupted' });
  }

  function replaceNegotiation({ negotiationId, isOfferer, iceServers }: CallState): void {
    negotiation?.close();
    negotiation = null;
    handleConnectionChange(false);
    state.setState({ remoteStreamId: null });
    if (negotiationId === null || !localMedia) return;
    negotiation = startNegotiation({
      socket,
      localMedia,
      callId,
      negotiationId,
      isOfferer,
      iceServers,
      onRemoteStream: (remoteStreamId) => state.setState({ remoteStreamId }),
      onConnectionChange: handleConnectionChange,
      onTimeout: () => void joinCall(),
    });
  }

  function handleServerState(serverState: CallState): void {
    const lastRevision = state.getState().serverState?.revision ?? 0;
    if (serverState.callId !== callId || serverState.revision <= lastRevision) return;
    state.setState({ serverState });
    if (serverState.negotiationId !== negotiation?.id) replaceNegotiation(serverState);
  }

  function subscribeToSocket(): (() => void)[] {
    return [
      socket.subscribe('call:state', handleServerState),
      socket.subscribe('call:offer', (offer) =>
        findNegotiation(offer.negotiationId)?.receiveOffer(offer.sdp),
      ),
      socket.subscribe('call:answer', (answer) =>
        findNegotiation(answer.negotiationId)?.receiveAnswer(answer.sdp),
      ),
      socket.subscribe('call:ice', (ice) =>
        findNegotiation(ice.negotiationId)?.receiveCandidate(ice.candidate),
      ),
      socket.subscribe('call:end', (event) => {
        if (event.callId === callId) exitCall({ reason: event.status });
      }),
      socket.subscribe('call:replaced', (event) => {
        if (event.callId === callId) exitCall({ reason: 'replaced' });
      }),
      socket.status.subscribe((status) => {
        if (status === 'connected') void joinCall();
      }),
    ];
  }

  async function startCall(): Promise<void> {
    const openedMedia = await webRtc.openLocalMedia(settings).catch(() => null);
    if (!openedMedia) {
      exitCall({ reason: 'mediaUnavailable' });
    } else if (hasExited()) {
      openedMedia.release();
    } else {
      localMedia = openedMedia;
      updateTracks(openedMedia);
      state.setState({ localStreamId: openedMedia.streamId });
      unsubscribeCallbacks = subscribeToSocket();
      await joinCall();
    }
  }

  async function endCall(): Promise<void> {
    if (hasExited()) return;
    // The exit is optimistic, so that releasing the camera never waits for the network.
    exitCall({ reason: state.getState().serverState?.startedAt ? 'completed' : 'left' });
    const result = await socket.emit('call:end', { callId }).catch(() => null);
    state.setState({ exit: { reason: result && isClosedStatus(result.status) ? result.status : 'left' } });
  }

  return {
    state,
    startCall,
    endCall,
    updateMedia(changes) {
      state.setState(changes);
      applyMediaSettings();
    },
    setInBackground(isInBackground) {
      isCameraSuspended = isInBackground;
      applyMediaSettings();
    },
    async flipCamera() {
      const facingMode = state.getState().facingMode === 'user' ? 'environment' : 'user';
      await localMedia?.setFacingMode(facingMode);
      state.setState({ facingMode });
    },
    dispose: () => exitCall({ reason: 'left' }),
  };
}

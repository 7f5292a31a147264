import { CLOSED_APPOINTMENT_STATUSES, type ClosedAppointmentStatus } from '@/domain/appointments';
import { hasErrorCode } from '@/lib/api/errors';
import type { CallState } from '@/lib/api/generated';
import type { FacingMode } from '@/lib/device/webRtc';

export interface MediaSettings {
  isMuted: boolean;
  isCameraOff: boolean;
}

export interface JoinSettings extends MediaSettings {
  /** False when the camera is denied or unavailable, so that the call opens only the microphone. */
  hasVideo: boolean;
}

/** After `left`, the appointment is still open. `replaced` means that the user joined on another phone. */
export type CallExit =
  | { reason: ClosedAppointmentStatus | 'left' | 'replaced' | 'mediaUnavailable' }
  | { reason: 'rejected'; error: unknown };

export interface CallSnapshot extends JoinSettings {
  facingMode: FacingMode;
  localStreamId: string | null;
  remoteStreamId: string | null;
  /** `interrupted` follows `connected` until media flows again. */
  mediaStatus: 'new' | 'connected' | 'interrupted';
  /** The latest `call:state`, or null before the first. */
  serverState: CallState | null;
  /** Null while the call is active. */
  exit: CallExit | null;
}

type CallPhase = 'connecting' | 'waiting' | 'peerLeft' | 'connected' | 'reconnecting';

export function createInitialSnapshot(settings: JoinSettings): CallSnapshot {
  return {
    ...settings,
    facingMode: 'user',
    localStreamId: null,
    remoteStreamId: null,
    mediaStatus: 'new',
    serverState: null,
    exit: null,
  };
}

/** Media is peer to peer, so a call stays `connected` while either socket is down. */
export function getCallPhase(
  { mediaStatus, serverState }: CallSnapshot,
  isSocketConnected: boolean,
): CallPhase {
  if (mediaStatus === 'connected') return 'connected';
  if (!serverState) return 'connecting';
  if (!isSocketConnected) return 'reconnecting';
  if (!serverState.peer) return 'waiting';
  if (serverState.peer.presence !== 'connected') return 'peerLeft';
  return mediaStatus === 'interrupted' ? 'reconnecting' : 'connecting';
}

export function convertJoinError(error: unknown): CallExit {
  const closedStatus = CLOSED_APPOINTMENT_STATUSES.find(
    (status) => hasErrorCode(error, 'appointment_closed') && error.details?.status === status,
  );
  return closedStatus ? { reason: closedStatus } : { reason: 'rejected', error };
}

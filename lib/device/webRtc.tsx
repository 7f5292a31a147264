import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mediaDevices, RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';
import type { CallCandidate, IceServer } from '@/lib/api/generated';

export type IceCandidate = CallCandidate['candidate'];
export type FacingMode = 'user' | 'environment';

export interface SessionDescription {
  type: RTCSdpType;
  sdp?: string;
}

/** The part of the standard RTCPeerConnection that a call uses. */
export interface PeerConnection {
  createOffer(options: RTCOfferOptions): Promise<SessionDescription>;
  createAnswer(): Promise<SessionDescription>;
  setLocalDescription(description: Required<SessionDescription>): Promise<void>;
  setRemoteDescription(description: Required<SessionDescription>): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
}

export interface PeerConnectionOptions {
  iceServers: IceServer[];
  onCandidate: (candidate: IceCandidate) => void;
  onRemoteStream: (streamId: string) => void;
  onStateChange: (state: RTCPeerConnectionState) => void;
}

/** The open microphone and camera. */
export interface LocalMedia {
  streamId: string;
  tracks: { kind: string; enabled: boolean }[];
  setFacingMode: (facingMode: FacingMode) => Promise<void>;
  /** The connection sends `tracks`. */
  createPeerConnection: (options: PeerConnectionOptions) => PeerConnection;
  release: () => void;
}

export interface VideoViewProps {
  streamId: string;
  /** The self view is silent and drawn above the remote video. */
  isSelfView?: boolean;
  isMirrored?: boolean;
}

export interface WebRtcService {
  openLocalMedia: (options: { hasVideo: boolean }) => Promise<LocalMedia>;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}

function createPeerConnection(
  stream: MediaStream,
  { iceServers, onCandidate, onRemoteStream, onStateChange }: PeerConnectionOptions,
): PeerConnection {
  const connection = new RTCPeerConnection({ iceServers });
  for (const track of stream.getTracks()) connection.addTrack(track, stream);
  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) onCandidate(candidate.toJSON());
  });
  connection.addEventListener('track', ({ streams: [remoteStream] }) => {
    if (remoteStream) onRemoteStream(remoteStream.toURL());
  });
  connection.addEventListener('connectionstatechange', () => onStateChange(connection.connectionState));
  return connection;
}

function VideoView({ streamId, isSelfView, isMirrored }: VideoViewProps): ReactNode {
  return (
    <RTCView
      streamURL={streamId}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isSelfView ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const webRtc: WebRtcService = {
  async openLocalMedia({ hasVideo }) {
    const stream = await mediaDevices.getUserMedia({
      audio: true,
      video: hasVideo && { facingMode: 'user' },
    });
    return {
      streamId: stream.toURL(),
      tracks: stream.getTracks(),
      async setFacingMode(facingMode) {
        await stream.getVideoTracks()[0]?.applyConstraints({ facingMode });
      },
      createPeerConnection: (options) => createPeerConnection(stream, options),
      // In react-native-webrtc, track.stop() only disables a track. release() frees the native capturer.
      release: () => stream.release(),
    };
  },
  VideoView,
};

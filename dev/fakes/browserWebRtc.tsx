import { useEffect, useRef, type ReactNode } from 'react';
import type {
  PeerConnection,
  PeerConnectionOptions,
  VideoViewProps,
  WebRtcService,
} from '@/lib/device/webRtc';

const streamsById = new Map<string, MediaStream>();

/** `stream.id` is not a usable key, because the peer's stream keeps it across connections. */
function registerStream(stream: MediaStream): string {
  const streamId = `stream-${streamsById.size}`;
  streamsById.set(streamId, stream);
  return streamId;
}

function createPeerConnection(stream: MediaStream, options: PeerConnectionOptions): PeerConnection {
  const connection = new RTCPeerConnection({ iceServers: options.iceServers });
  connection.onicecandidate = ({ candidate }) => {
    if (candidate) options.onCandidate({ ...candidate.toJSON(), candidate: candidate.candidate });
  };
  connection.ontrack = ({ streams: [remoteStream] }) => {
    if (remoteStream) options.onRemoteStream(registerStream(remoteStream));
  };
  connection.onconnectionstatechange = () => options.onStateChange(connection.connectionState);
  for (const track of stream.getTracks()) connection.addTrack(track, stream);
  return connection;
}

function VideoView({ streamId, isSelfView, isMirrored }: VideoViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = streamsById.get(streamId) ?? null;
  }, [streamId]);
  return (
    <video
      ref={videoRef}
      data-testid={isSelfView ? 'self-video' : 'remote-video'}
      autoPlay
      playsInline
      muted={isSelfView}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

export const browserWebRtc: WebRtcService = {
  async openLocalMedia({ hasVideo }) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: hasVideo });
    return {
      streamId: registerStream(stream),
      tracks: stream.getTracks(),
      // A computer has no rear camera.
      setFacingMode: () => Promise.resolve(),
      createPeerConnection: (options) => createPeerConnection(stream, options),
      release() {
        for (const track of stream.getTracks()) track.stop();
      },
    };
  },
  VideoView,
};

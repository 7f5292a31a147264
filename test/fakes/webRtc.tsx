import { View } from 'react-native';
import type { CameraPreviewProps } from '@/lib/device/camera';
import type {
  FacingMode,
  IceCandidate,
  PeerConnectionOptions,
  SessionDescription,
  VideoViewProps,
} from '@/lib/device/webRtc';

/** Like a real connection, it rejects a candidate that precedes the remote description. */
function createFakeConnection(options: PeerConnectionOptions) {
  const remoteDescriptions: SessionDescription[] = [];
  const remoteCandidates: IceCandidate[] = [];
  return {
    ...options,
    remoteDescriptions,
    remoteCandidates,
    createOffer: ({ iceRestart }: RTCOfferOptions) =>
      Promise.resolve<SessionDescription>({
        type: 'offer',
        sdp: iceRestart ? 'restart-offer' : 'local-offer',
      }),
    createAnswer: () => Promise.resolve<SessionDescription>({ type: 'answer', sdp: 'local-answer' }),
    setLocalDescription: () => Promise.resolve(),
    setRemoteDescription: (description: SessionDescription) =>
      Promise.resolve().then(() => void remoteDescriptions.push(description)),
    addIceCandidate(candidate: IceCandidate) {
      if (remoteDescriptions.length === 0) return Promise.reject(new Error('remoteDescription is null'));
      remoteCandidates.push(candidate);
      return Promise.resolve();
    },
    close: jest.fn(),
  };
}

export function createFakeWebRtc() {
  const connections: ReturnType<typeof createFakeConnection>[] = [];
  const audioTrack = { kind: 'audio', enabled: true };
  const videoTrack = { kind: 'video', enabled: true };
  const localMedia = {
    streamId: 'local-stream',
    tracks: [audioTrack, videoTrack],
    setFacingMode: jest.fn((_facingMode: FacingMode) => Promise.resolve()),
    createPeerConnection(options: PeerConnectionOptions) {
      const connection = createFakeConnection(options);
      connections.push(connection);
      return connection;
    },
    release: jest.fn(),
  };
  return {
    audioTrack,
    videoTrack,
    localMedia,
    connections,
    getLatestConnection() {
      const connection = connections.at(-1);
      if (!connection) throw new Error('createPeerConnection has not been called');
      return connection;
    },
    openLocalMedia: jest.fn((_options: { hasVideo: boolean }) => Promise.resolve(localMedia)),
    VideoView: ({ streamId }: VideoViewProps) => <View testID={streamId} />,
  };
}

/** Assign to `permissions` to set the user's answers. */
export function createFakeCamera() {
  const permissions = { isCameraGranted: true, isMicrophoneGranted: true };
  const getPermissions = () => Promise.resolve({ ...permissions });
  return {
    permissions,
    getPermissions,
    requestPermissions: getPermissions,
    Preview: (props: CameraPreviewProps) => <View testID="camera-preview" {...props} />,
  };
}

export function createFakeCallAudio() {
  return { startRouting: jest.fn(() => Promise.resolve()), stopRouting: jest.fn(() => Promise.resolve()) };
}

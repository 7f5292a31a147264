import { EventEmitter } from 'node:events';
import { mediaDevices } from 'react-native-webrtc';
import { webRtc } from './webRtc';

const mockVideoTrack = { kind: 'video', applyConstraints: jest.fn() };
const mockStream = {
  toURL: () => 'stream-url',
  getTracks: () => [mockVideoTrack],
  getVideoTracks: () => [mockVideoTrack],
  release: jest.fn(),
};
const connectionEvents = new EventEmitter();
const mockConnection = { addTrack: jest.fn(), addEventListener: connectionEvents.on.bind(connectionEvents) };

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: () => Promise.resolve(mockStream) },
  RTCPeerConnection: jest.fn(() => mockConnection),
}));

async function createConnection() {
  const listeners = { onCandidate: jest.fn(), onRemoteStream: jest.fn(), onStateChange: jest.fn() };
  const localMedia = await webRtc.openLocalMedia({ hasVideo: true });
  localMedia.createPeerConnection({ iceServers: [], ...listeners });
  return listeners;
}

it.each([
  { hasVideo: true, video: { facingMode: 'user' } },
  { hasVideo: false, video: false },
])('requests the video constraint $video when hasVideo is $hasVideo', async ({ hasVideo, video }) => {
  const getUserMedia = jest.spyOn(mediaDevices, 'getUserMedia');

  await webRtc.openLocalMedia({ hasVideo });

  expect(getUserMedia).toHaveBeenLastCalledWith({ audio: true, video });
});

it('switches the camera of the existing track', async () => {
  const localMedia = await webRtc.openLocalMedia({ hasVideo: true });

  await localMedia.setFacingMode('environment');

  expect(mockVideoTrack.applyConstraints).toHaveBeenCalledWith({ facingMode: 'environment' });
});

it('releases the native stream', async () => {
  const localMedia = await webRtc.openLocalMedia({ hasVideo: true });

  localMedia.release();

  expect(mockStream.release).toHaveBeenCalled();
});

it('adds the local tracks to a connection', async () => {
  await createConnection();

  expect(mockConnection.addTrack).toHaveBeenCalledWith(mockVideoTrack, mockStream);
});

it('reports candidates as JSON, without the null that ends gathering', async () => {
  const { onCandidate } = await createConnection();

  connectionEvents.emit('icecandidate', { candidate: { toJSON: () => ({ candidate: 'candidate:1' }) } });
  connectionEvents.emit('icecandidate', { candidate: null });

  expect(onCandidate.mock.calls).toEqual([[{ candidate: 'candidate:1' }]]);
});

it('identifies a remote stream by the URL that RTCView takes', async () => {
  const { onRemoteStream } = await createConnection();

  connectionEvents.emit('track', { streams: [mockStream] });

  expect(onRemoteStream).toHaveBeenCalledWith('stream-url');
});

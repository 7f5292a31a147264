import { camera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: () => Promise.resolve({ granted: false }),
    getMicrophonePermissionsAsync: () => Promise.resolve({ granted: true }),
    requestCameraPermissionsAsync: () => Promise.resolve({ granted: true }),
    requestMicrophonePermissionsAsync: () => Promise.resolve({ granted: false }),
  },
}));

it('reads both permissions without requesting them', async () => {
  expect(await camera.getPermissions()).toEqual({ isCameraGranted: false, isMicrophoneGranted: true });
});

it('returns the result of each permission request', async () => {
  expect(await camera.requestPermissions()).toEqual({ isCameraGranted: true, isMicrophoneGranted: false });
});

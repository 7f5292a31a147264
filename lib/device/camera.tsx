import { Camera, CameraView } from 'expo-camera';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface CapturePermissions {
  isCameraGranted: boolean;
  isMicrophoneGranted: boolean;
}

export interface CameraPreviewProps {
  onError: () => void;
}

export interface CameraService {
  getPermissions: () => Promise<CapturePermissions>;
  requestPermissions: () => Promise<CapturePermissions>;
  /** Fills its parent. It holds the camera, so it must unmount before WebRTC opens the camera. */
  Preview: ComponentType<CameraPreviewProps>;
}

function Preview({ onError }: CameraPreviewProps): ReactNode {
  return <CameraView facing="front" onMountError={onError} style={StyleSheet.absoluteFill} />;
}

export const camera: CameraService = {
  getPermissions: async () => ({
    isCameraGranted: (await Camera.getCameraPermissionsAsync()).granted,
    isMicrophoneGranted: (await Camera.getMicrophonePermissionsAsync()).granted,
  }),
  // The requests are sequential because Android shows one permission dialog at a time.
  requestPermissions: async () => ({
    isCameraGranted: (await Camera.requestCameraPermissionsAsync()).granted,
    isMicrophoneGranted: (await Camera.requestMicrophonePermissionsAsync()).granted,
  }),
  Preview,
};

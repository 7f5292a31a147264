import { camera, type CameraService, type CapturePermissions } from '@/lib/device/camera';

async function canCapture(constraints: MediaStreamConstraints): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch {
    return false;
  }
}

/** In a browser, expo-camera's own microphone request leaves the microphone open. */
async function requestPermissions(): Promise<CapturePermissions> {
  return {
    isCameraGranted: await canCapture({ video: true }),
    isMicrophoneGranted: await canCapture({ audio: true }),
  };
}

export const browserCamera: CameraService = { ...camera, requestPermissions };

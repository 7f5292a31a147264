import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CapturePermissions } from '@/lib/device/camera';
import { showErrorToast } from '@/lib/feedback/toasts';
import { useDeviceServices } from '@/lib/runtime/appRuntime';

/** Requests the camera and microphone on mount, and rechecks after a visit to Settings. Null until the user answers. */
export function useCapturePermissions(): CapturePermissions | null {
  const { camera } = useDeviceServices();
  const [permissions, setPermissions] = useState<CapturePermissions | null>(null);
  const isRequestPending = permissions === null;

  useEffect(() => {
    camera.requestPermissions().then(setPermissions, showErrorToast);
  }, [camera]);

  useEffect(() => {
    // The permission dialogs also change the app state.
    if (isRequestPending) return;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') camera.getPermissions().then(setPermissions, showErrorToast);
    });
    return () => subscription.remove();
  }, [camera, isRequestPending]);

  return permissions;
}

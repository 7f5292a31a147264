import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** `notEnrolled` means that the phone has no passcode, and therefore no biometrics either. */
export type AuthenticationResult = 'success' | 'failed' | 'notEnrolled';

export interface AppLockService {
  /** Shows the system's biometric prompt, which falls back to the passcode. */
  authenticateOwner: (promptMessage: string) => Promise<AuthenticationResult>;
  setTaskSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const appLock: AppLockService = {
  async authenticateOwner(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'notEnrolled';
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? 'success' : 'failed';
  },
  setTaskSwitcherProtection(isEnabled) {
    // Android hides the preview through FLAG_SECURE, which also blocks screenshots.
    if (Platform.OS === 'android') return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};

import type { AppLockService } from '@/lib/device/appLock';

/** A confirmation dialog replaces the biometric prompt. */
export const browserAppLock: AppLockService = {
  authenticateOwner: (promptMessage) => Promise.resolve(window.confirm(promptMessage) ? 'success' : 'failed'),
  setTaskSwitcherProtection: () => Promise.resolve(),
};

import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type AppStateStatus } from 'react-native';
import { MINUTE_MS } from '@/domain/calendar';
import { showErrorToast, showToast } from '@/lib/feedback/toasts';
import { useRuntime } from '@/lib/runtime/appRuntime';
import { useSessionStage } from '@/lib/session/useSession';
import { useSettings } from '@/lib/settings/useSettings';

/**
 * The time in the background after which the app locks. It is not zero because Android reports permission
 * prompts, the share sheet and the file picker as `background`.
 */
export const LOCK_TIMEOUT_MS = MINUTE_MS;

interface AppLock {
  isLocked: boolean;
  /** Also true in the background, so that the first frame after a return shows no content. */
  isContentHidden: boolean;
  requestUnlock: () => void;
}

function hasLockTimedOut(startedAtMs: number): boolean {
  const elapsedMs = Date.now() - startedAtMs;
  // A negative duration means that the clock was set back.
  return elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
}

/** Mount this after start-up has loaded the settings and the session: a restored session starts locked. */
export function useAppLock(): AppLock {
  const { t } = useTranslation();
  const { device, settingsStore } = useRuntime();
  const isSignedIn = useSessionStage() !== 'signedOut';
  const isEnabled = useSettings().isAppLockEnabled && isSignedIn;
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInBackground, setIsInBackground] = useState(false);
  const timeoutStartMsRef = useRef<number | null>(null);

  // A session that ends while the app is locked must not lock the next sign-in.
  if (isLocked && !isEnabled) setIsLocked(false);

  const { mutate: requestUnlock } = useMutation({
    async mutationFn() {
      const result = await device.appLock.authenticateOwner(t('appLock.unlockPrompt'));
      if (result === 'failed') return;
      // Android's passcode screen sends the app to the background, and that time must not lock it again.
      if (timeoutStartMsRef.current !== null) timeoutStartMsRef.current = Date.now();
      setIsLocked(false);
      // Only the owner can remove the passcode, and without one the app could never be unlocked.
      if (result === 'notEnrolled') {
        await settingsStore.update({ isAppLockEnabled: false });
        showToast('error', t('appLock.passcodeRemoved'));
      }
    },
  });

  const handleAppStateChange = useEffectEvent((appState: AppStateStatus) => {
    if (appState === 'background') {
      timeoutStartMsRef.current ??= Date.now();
      setIsInBackground(true);
    } else if (appState === 'active') {
      const startedAtMs = timeoutStartMsRef.current;
      if (isEnabled && startedAtMs !== null && hasLockTimedOut(startedAtMs)) setIsLocked(true);
      timeoutStartMsRef.current = null;
      setIsInBackground(false);
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isLocked) requestUnlock();
  }, [isLocked, requestUnlock]);

  useEffect(() => {
    if (!isEnabled) return;
    device.appLock.setTaskSwitcherProtection(true).catch(showErrorToast);
    return () => void device.appLock.setTaskSwitcherProtection(false).catch(showErrorToast);
  }, [device, isEnabled]);

  return { isLocked, isContentHidden: isLocked || (isEnabled && isInBackground), requestUnlock };
}

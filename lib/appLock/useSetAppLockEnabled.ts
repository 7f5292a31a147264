import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';
import { showSuccessToast, showToast } from '@/lib/feedback/toasts';
import { useRuntime } from '@/lib/runtime/appRuntime';

/** Changes the setting after the phone's owner authenticates, which also proves that they can unlock the app. */
export function useSetAppLockEnabled(): UseMutationResult<void, Error, boolean> {
  const { t } = useTranslation();
  const { device, settingsStore } = useRuntime();
  return useExclusiveMutation({
    async mutationFn(isAppLockEnabled) {
      const result = await device.appLock.authenticateOwner(t('appLock.changePrompt'));
      if (result === 'failed') return;
      if (result === 'notEnrolled' && isAppLockEnabled) {
        showToast('error', t('appLock.passcodeRequired'));
        return;
      }
      await settingsStore.update({ isAppLockEnabled });
      showSuccessToast(t(isAppLockEnabled ? 'appLock.enabled' : 'appLock.disabled'));
    },
  });
}

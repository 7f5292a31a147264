import type { UseMutationResult } from '@tanstack/react-query';
import { requestSignInCode, verifySignInCode } from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';
import { useLanguage } from '@/lib/i18n/useLanguage';
import { useRuntime } from '@/lib/runtime/appRuntime';

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const language = useLanguage();
  return useExclusiveMutation({
    mutationFn: (email) => requestSignInCode({ body: { email, language } }),
    meta: { showsErrorInline: true },
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { device, sessionManager, settingsStore } = useRuntime();
  // A paste reports the complete code twice, and a code is single-use.
  return useExclusiveMutation({
    async mutationFn(code) {
      const result = await getData(
        verifySignInCode({ body: { email, code, deviceName: device.deviceName } }),
      );
      await sessionManager.signIn(result);
      const isNewAccount = result.user.role === null;
      if (isNewAccount || settingsStore.state.getState().passkeyOfferStatus === 'notOffered') {
        await settingsStore.update({ passkeyOfferStatus: 'open' });
      }
    },
    meta: { showsErrorInline: true },
  });
}

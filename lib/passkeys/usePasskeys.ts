import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  createPasskeyRegistrationOptions,
  createPasskeySignInOptions,
  deletePasskey,
  listPasskeys,
  registerPasskey,
  signInWithPasskey,
  type Passkey,
} from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { restartQueries } from '@/lib/api/restartQueries';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';
import { showSuccessToast, showToast } from '@/lib/feedback/toasts';
import { useRuntime } from '@/lib/runtime/appRuntime';

const PASSKEYS_QUERY_KEY = ['passkeys'];

export function usePasskeys(): UseQueryResult<Passkey[]> {
  return useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: async () => (await getData(listPasskeys())).items,
  });
}

export function useRegisterPasskey(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { device, settingsStore } = useRuntime();
  return useExclusiveMutation({
    async mutationFn() {
      const result = await device.passkeys.createCredential(
        await getData(createPasskeyRegistrationOptions()),
      );
      if (result.status === 'failed') showToast('error', t('passkeys.creationFailed'));
      if (result.status !== 'success') return;
      await registerPasskey({ body: { credential: result.credential, deviceName: device.deviceName } });
      await restartQueries(queryClient, PASSKEYS_QUERY_KEY);
      await settingsStore.update({ passkeyOfferStatus: 'closed' });
      showSuccessToast(t('passkeys.added'));
    },
  });
}

export function useDeletePasskey(id: string): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deletePasskey({ path: { id } }),
    onSuccess: () => showSuccessToast(t('passkeys.removed')),
    onSettled: () => restartQueries(queryClient, PASSKEYS_QUERY_KEY),
  });
}

/** `requiresCode` is true when the prompt ended without a credential. */
export function usePasskeySignIn(): UseMutationResult<{ requiresCode: boolean }, Error, void> {
  const { device, sessionManager } = useRuntime();
  return useExclusiveMutation({
    async mutationFn() {
      const result = await device.passkeys.getCredential(await getData(createPasskeySignInOptions()));
      if (result.status !== 'success') return { requiresCode: true };
      const body = { credential: result.credential, deviceName: device.deviceName };
      await sessionManager.signIn(await getData(signInWithPasskey({ body })));
      return { requiresCode: false };
    },
    meta: { showsErrorInline: true },
  });
}

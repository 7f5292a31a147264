import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  listDeviceSessions,
  revokeDeviceSession,
  revokeOtherDeviceSessions,
  type DeviceSession,
} from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { restartQueries } from '@/lib/api/restartQueries';
import { showSuccessToast } from '@/lib/feedback/toasts';

type Revocation = UseMutationResult<unknown, Error, void>;

const DEVICE_SESSIONS_QUERY_KEY = ['deviceSessions'];

export function useDeviceSessions(): UseQueryResult<DeviceSession[]> {
  return useQuery({
    queryKey: DEVICE_SESSIONS_QUERY_KEY,
    queryFn: async () => (await getData(listDeviceSessions())).items,
  });
}

function useRevocation(sendRequest: () => Promise<unknown>, successMessage: string): Revocation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: () => showSuccessToast(successMessage),
    onSettled: () => restartQueries(queryClient, DEVICE_SESSIONS_QUERY_KEY),
  });
}

export function useRevokeDeviceSession(id: string): Revocation {
  const { t } = useTranslation();
  return useRevocation(() => revokeDeviceSession({ path: { id } }), t('account.devices.signedOut'));
}

export function useRevokeOtherDeviceSessions(): Revocation {
  const { t } = useTranslation();
  return useRevocation(() => revokeOtherDeviceSessions(), t('account.devices.othersSignedOut'));
}

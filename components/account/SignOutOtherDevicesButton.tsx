import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/sheets';
import { useRevokeOtherDeviceSessions } from '@/lib/account/useDeviceSessions';

export function SignOutOtherDevicesButton(): ReactNode {
  const { t } = useTranslation();
  const mutation = useRevokeOtherDeviceSessions();

  function confirmSignOut(): void {
    confirmAction({
      title: t('account.devices.signOutOthersTitle'),
      message: t('account.devices.signOutOthersMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
      onConfirm: () => mutation.mutate(),
    });
  }

  return (
    <Button
      label={t('account.devices.signOutOthers')}
      variant="danger"
      isLoading={mutation.isPending}
      onPress={confirmSignOut}
    />
  );
}

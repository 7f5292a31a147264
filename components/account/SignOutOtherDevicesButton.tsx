import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/sheets';
import { useRevokeOtherDeviceSessions } from '@/lib/account/useDeviceSessions';

export function SignOutOtherDevicesButton(): ReactNode {
  const { t } = useTranslation();
  const revokeSessions = useRevokeOtherDeviceSessions();

  function confirmSignOut(): void {
    confirmAction({
      title: t('account.devices.signOutOthersTitle'),
      message: t('account.devices.signOutOthersMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
      onConfirm: () => revokeSessions.mutate(),
    });
  }

  return (
    <Button
      label={t('account.devices.signOutOthers')}
      variant="danger"
      isLoading={revokeSessions.isPending}
      onPress={confirmSignOut}
    />
  );
}

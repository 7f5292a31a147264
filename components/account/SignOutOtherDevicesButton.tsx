import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/sheets';
import { useRevokeOtherDeviceSessions } from '@/lib/account/useDeviceSessions';

export function SignOutOtherDevicesButton(): ReactNode {
  const { t } = useTranslation();
  const revokeSessions = useRevokeOtherDeviceSessions();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.devices.signOutOthersTitle'),
      message: t('account.devices.signOutOthersMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) revokeSessions.mutate();
  }

  return (
    <Button
      label={t('account.devices.signOutOthers')}
      variant="danger"
      isLoading={revokeSessions.isPending}
      onPress={() => void confirmSignOut()}
    />
  );
}

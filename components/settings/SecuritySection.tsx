import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { ToggleItem } from '@/components/ui/ToggleItem';
import { useSetAppLockEnabled } from '@/lib/appLock/useSetAppLockEnabled';
import { useSettings } from '@/lib/settings/useSettings';

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const { isAppLockEnabled } = useSettings();
  const appLockMutation = useSetAppLockEnabled();
  return (
    <ListSection title={t('account.securitySection')}>
      <ToggleItem
        icon="lock-closed"
        title={t('appLock.title')}
        subtitle={t('appLock.description')}
        isOn={isAppLockEnabled}
        isDisabled={appLockMutation.isPending}
        onChange={appLockMutation.mutate}
      />
      <ListItem
        icon="key"
        title={t('passkeys.title')}
        subtitle={t('passkeys.description')}
        onPress={() => router.push('/settings/passkeys')}
      />
      <ListItem
        icon="phone-portrait"
        title={t('account.devices.title')}
        subtitle={t('account.devices.description')}
        onPress={() => router.push('/settings/devices')}
      />
    </ListSection>
  );
}

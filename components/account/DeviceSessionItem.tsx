import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { confirmAction } from '@/components/ui/sheets';
import { useRevokeDeviceSession } from '@/lib/account/useDeviceSessions';
import type { DeviceSession } from '@/lib/api/generated';
import { useFormatter } from '@/lib/format/useFormatter';

export function DeviceSessionItem({ session, nowMs }: { session: DeviceSession; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatDate, getDate } = useFormatter();
  const mutation = useRevokeDeviceSession(session.id);
  const name = session.deviceName ?? t('account.devices.unnamed');
  const details = [
    session.isCurrent
      ? t('account.devices.activeNow')
      : t('account.devices.lastActive', { age: formatAge(session.lastActiveAt, nowMs) }),
    t('account.devices.signedInOn', { date: formatDate(getDate(session.createdAt), 'withYear') }),
  ].join('\n');

  function confirmSignOut(): void {
    confirmAction({
      title: t('account.devices.signOutTitle', { name }),
      message: t('account.devices.signOutMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
      onConfirm: () => mutation.mutate(),
    });
  }

  if (session.isCurrent) return <ListItem icon="phone-portrait" title={name} subtitle={details} />;
  return (
    <ListItem
      icon="phone-portrait-outline"
      color="textSecondary"
      title={name}
      subtitle={details}
      aria-label={t('account.devices.signOutLabel', { name, details })}
      trailing={<Icon name="log-out-outline" color="lowText" />}
      isDisabled={mutation.isPending}
      onPress={confirmSignOut}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { confirmAction } from '@/components/ui/sheets';
import type { Passkey } from '@/lib/api/generated';
import { useFormatter } from '@/lib/format/useFormatter';
import { useDeletePasskey } from '@/lib/passkeys/usePasskeys';

export function PasskeyItem({ passkey, nowMs }: { passkey: Passkey; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatDate, getDate } = useFormatter();
  const mutation = useDeletePasskey(passkey.id);
  const name = passkey.deviceName ?? t('passkeys.unnamed');
  const details = [
    t('passkeys.addedOn', { date: formatDate(getDate(passkey.createdAt), 'withYear') }),
    passkey.lastUsedAt
      ? t('passkeys.lastUsed', { age: formatAge(passkey.lastUsedAt, nowMs) })
      : t('passkeys.neverUsed'),
  ].join('\n');

  function confirmRemoval(): void {
    confirmAction({
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage', { name }),
      confirmLabel: t('passkeys.remove'),
      isDestructive: true,
      onConfirm: () => mutation.mutate(),
    });
  }

  return (
    <ListItem
      icon="key"
      title={name}
      subtitle={details}
      aria-label={t('passkeys.removeLabel', { name, details })}
      trailing={<Icon name="trash-outline" color="lowText" />}
      isDisabled={mutation.isPending}
      onPress={confirmRemoval}
    />
  );
}

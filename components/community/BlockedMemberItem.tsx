import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListItem } from '@/components/ui/ListItem';
import { confirmAction } from '@/components/ui/sheets';
import type { CommunityMember } from '@/lib/api/generated';
import { useUnblockMember } from '@/lib/community/useBlocks';

export function BlockedMemberItem({ member }: { member: CommunityMember }): ReactNode {
  const { t } = useTranslation();
  const mutation = useUnblockMember();
  const { alias } = member;

  function confirmUnblock(): void {
    confirmAction({
      title: t('community.blocks.unblockTitle', { alias }),
      message: t('community.blocks.unblockMessage'),
      confirmLabel: t('community.blocks.unblock'),
      onConfirm: () => mutation.mutate(member),
    });
  }

  return (
    <ListItem
      aria-label={t('community.blocks.unblockMember', { alias })}
      leading={<Avatar name={alias} />}
      title={alias}
      badge={<Badge tone="primary" label={t('community.blocks.unblock')} />}
      trailing={null}
      isDisabled={mutation.isPending}
      onPress={confirmUnblock}
    />
  );
}

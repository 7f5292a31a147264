import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockedMemberItem } from '@/components/community/BlockedMemberItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { Illustration } from '@/components/ui/Illustration';
import { PagedListCard } from '@/components/ui/PagedListCard';
import { Screen } from '@/components/ui/Screen';
import { useBlockedMembers } from '@/lib/community/useBlocks';

export default function BlockedUsersRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedMembers();

  return (
    <Screen layout="fixed" title={t('community.blocks.title')}>
      <PagedListCard
        query={query}
        renderItem={(member) => <BlockedMemberItem member={member} />}
        emptyState={
          <EmptyState
            illustration={<Illustration icon="ban" />}
            title={t('community.blocks.emptyTitle')}
            message={t('community.blocks.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

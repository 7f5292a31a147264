import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockedMemberItem } from '@/components/community/BlockedMemberItem';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useBlockedMembers } from '@/lib/community/useBlocks';

export default function BlockedUsersRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedMembers();

  return (
    <Screen layout="fixed" title={t('community.blocks.title')}>
      <PagedList
        variant="rows"
        query={query}
        renderItem={(member) => <BlockedMemberItem member={member} />}
        emptyState={
          <EmptyState
            icon="ban"
            title={t('community.blocks.emptyTitle')}
            message={t('community.blocks.emptyMessage')}
          >
            <Button
              label={t('community.thread.openFeed')}
              variant="tonal"
              onPress={() => router.navigate('/community')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

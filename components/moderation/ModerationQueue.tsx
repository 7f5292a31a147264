import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostSkeleton } from '@/components/community/PostSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useModerationQueue, type QueueState } from '@/lib/moderation/useModeration';
import { QueueItemCard } from './QueueItemCard';

export function ModerationQueue({ state }: { state: QueueState }): ReactNode {
  const { t } = useTranslation();
  const query = useModerationQueue(state);

  return (
    <PagedList
      variant="cards"
      query={query}
      skeleton={<PostSkeleton />}
      renderItem={(item) => <QueueItemCard item={item} state={state} />}
      emptyState={
        <EmptyState
          icon={state === 'pending' ? 'checkmark-done' : 'eye-off-outline'}
          title={t(`moderation.sections.${state}.emptyTitle`)}
          message={t(`moderation.sections.${state}.emptyMessage`)}
        />
      }
    />
  );
}

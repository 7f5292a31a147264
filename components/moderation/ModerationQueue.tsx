import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostList } from '@/components/community/PostList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Illustration } from '@/components/ui/Illustration';
import { useModerationQueue, type QueueState } from '@/lib/moderation/useModeration';
import { QueueItemCard } from './QueueItemCard';

export function ModerationQueue({ state }: { state: QueueState }): ReactNode {
  const { t } = useTranslation();
  const query = useModerationQueue(state);

  return (
    <PostList
      query={query}
      renderPost={(item) => <QueueItemCard item={item} state={state} />}
      emptyState={
        <EmptyState
          illustration={<Illustration icon={state === 'pending' ? 'checkmark-done' : 'eye-off-outline'} />}
          title={t(`moderation.sections.${state}.emptyTitle`)}
          message={t(`moderation.sections.${state}.emptyMessage`)}
        />
      }
    />
  );
}

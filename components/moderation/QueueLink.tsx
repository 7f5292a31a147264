import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { useModerationQueue } from '@/lib/moderation/useModeration';

export function QueueLink(): ReactNode {
  const { t } = useTranslation();
  const { data: items = [], hasNextPage } = useModerationQueue('pending');
  const badgeLabel = t(hasNextPage ? 'moderation.pendingOverflow' : 'moderation.pendingCount', {
    count: items.length,
  });

  return (
    <ListCard>
      <ListItem
        icon="shield-checkmark"
        title={t('moderation.title')}
        badge={items.length > 0 && <Badge tone="warning" label={badgeLabel} />}
        onPress={() => router.push('/community/moderation')}
      />
    </ListCard>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostHeader } from '@/components/community/PostHeader';
import { PostText } from '@/components/community/PostText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ThemedText } from '@/components/ui/ThemedText';
import type { ModerationAction } from '@/domain/community';
import type { ModerationQueueItem } from '@/lib/api/generated';
import { openPost } from '@/lib/community/openPost';
import { getPostKind } from '@/lib/community/postText';
import type { QueueState } from '@/lib/moderation/useModeration';
import { REPORT_REASON_ICONS } from './requestReportReason';
import { useModeratorActions } from './useModeratorActions';

const ACTIONS_BY_STATE: Record<QueueState, ModerationAction[]> = {
  pending: ['restore', 'hide', 'remove'],
  hidden: ['restore', 'remove'],
};

export function QueueItemCard({ item, state }: { item: ModerationQueueItem; state: QueueState }): ReactNode {
  const { t } = useTranslation();
  const { pendingAction, getActionLabel, applyAction } = useModeratorActions(item);

  return (
    <Card testID={`queue-item-${item.id}`}>
      <PostHeader
        post={item}
        action={
          <IconButton
            icon="chatbubbles-outline"
            label={t('moderation.openThread')}
            onPress={() => openPost(item)}
          />
        }
      />
      <PostText text={item.text} />
      <Divider />
      <SectionHeader
        title={t('moderation.reportCount', { count: item.reportCount })}
        detail={t(`community.${getPostKind(item)}.title`)}
      />
      {item.reasons.map(({ reason, count }) => (
        <View key={reason} accessible style={layoutStyles.row}>
          <Icon name={REPORT_REASON_ICONS[reason]} color="highText" size={20} />
          <ThemedText style={layoutStyles.fill}>{t(`moderation.reasons.${reason}`)}</ThemedText>
          <ThemedText weight="bold">{count}</ThemedText>
        </View>
      ))}
      {item.notes.map((note, index) => (
        <ThemedText key={index} variant="caption">
          {t('moderation.note', { note })}
        </ThemedText>
      ))}
      <View style={layoutStyles.wrappingRow}>
        {ACTIONS_BY_STATE[state].map((action) => (
          <Button
            key={action}
            label={getActionLabel(action)}
            variant={action === 'remove' ? 'danger' : 'tonal'}
            size="small"
            isInRow
            isLoading={pendingAction === action}
            isDisabled={pendingAction !== null && pendingAction !== action}
            onPress={() => void applyAction(action)}
          />
        ))}
      </View>
    </Card>
  );
}

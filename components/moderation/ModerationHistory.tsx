import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListItem } from '@/components/ui/ListItem';
import { PagedList } from '@/components/ui/PagedList';
import type { ModerationAction } from '@/domain/community';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { useModerationHistory } from '@/lib/moderation/useModeration';
import type { ColorName } from '@/lib/theme/tokens';
import { MODERATION_ICONS } from './useModeratorActions';

const ACTION_COLORS: Record<ModerationAction, ColorName> = {
  hide: 'highText',
  restore: 'primary',
  remove: 'lowText',
};

export function ModerationHistory(): ReactNode {
  const { t } = useTranslation();
  const query = useModerationHistory();
  const { formatDateTime } = useFormatter();
  const nowMs = useNow();

  return (
    <PagedList
      variant="rows"
      query={query}
      renderItem={({ action, moderatorAlias, reportCount, createdAt }) => (
        <ListItem
          icon={MODERATION_ICONS[action]}
          color={ACTION_COLORS[action]}
          title={t(`moderation.records.${action}`, {
            alias: moderatorAlias ?? t('moderation.formerModerator'),
          })}
          subtitle={`${formatDateTime(createdAt, nowMs)} · ${t('moderation.reportCount', { count: reportCount })}`}
        />
      )}
      emptyState={
        <EmptyState
          icon="time-outline"
          title={t('moderation.sections.history.emptyTitle')}
          message={t('moderation.sections.history.emptyMessage')}
        />
      }
    />
  );
}

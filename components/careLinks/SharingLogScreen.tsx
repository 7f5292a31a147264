import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import type { AccessEvent, ConsentEvent } from '@/lib/api/generated';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { CareTeamButton } from './CareTeamButton';

interface SharingLogScreenProps<LogEvent> {
  logName: 'consentLog' | 'accessLog';
  emptyIcon: IconName;
  query: UseInfiniteQueryResult<LogEvent[]>;
  renderBadge: (event: LogEvent) => ReactNode;
}

export function SharingLogScreen<LogEvent extends ConsentEvent | AccessEvent>({
  logName,
  emptyIcon,
  query,
  renderBadge,
}: SharingLogScreenProps<LogEvent>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const nowMs = useNow();
  return (
    <Screen layout="fixed" title={t(`careLinks.${logName}.title`)}>
      <PagedList
        variant="rows"
        query={query}
        emptyState={
          <EmptyState
            icon={emptyIcon}
            title={t(`careLinks.${logName}.emptyTitle`)}
            message={t(`careLinks.${logName}.emptyMessage`)}
          >
            <CareTeamButton />
          </EmptyState>
        }
        renderItem={(event) => (
          <ListItem
            icon="person-outline"
            color="textSecondary"
            leading={event.clinicianName === null ? undefined : <Avatar name={event.clinicianName} />}
            title={event.clinicianName ?? t('careLinks.deletedAccount')}
            subtitle={formatDateTime(event.at, nowMs)}
            badge={renderBadge(event)}
          />
        )}
      />
    </Screen>
  );
}

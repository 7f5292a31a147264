import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceSessionItem } from '@/components/account/DeviceSessionItem';
import { SignOutOtherDevicesButton } from '@/components/account/SignOutOtherDevicesButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useDeviceSessions } from '@/lib/account/useDeviceSessions';
import type { DeviceSession } from '@/lib/api/generated';
import { useNow } from '@/lib/format/useNow';

function DeviceSessionList({ sessions }: { sessions: DeviceSession[] }): ReactNode {
  const nowMs = useNow();
  return (
    <ListCard>
      {sessions.map((session) => (
        <DeviceSessionItem key={session.id} session={session} nowMs={nowMs} />
      ))}
    </ListCard>
  );
}

export default function DevicesRoute(): ReactNode {
  const { t } = useTranslation();
  const sessionsQuery = useDeviceSessions();
  return (
    <Screen title={t('account.devices.title')} onRefresh={sessionsQuery.refetch}>
      <QueryContent query={sessionsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {(sessions) => (
          <>
            <SectionHeader title={t('account.devices.current')} />
            <DeviceSessionList sessions={sessions.filter(({ isCurrent }) => isCurrent)} />
            <SectionHeader title={t('account.devices.others')} />
            {sessions.every(({ isCurrent }) => isCurrent) ? (
              <EmptyState
                icon="shield-checkmark-outline"
                title={t('account.devices.emptyTitle')}
                message={t('account.devices.emptyMessage')}
              />
            ) : (
              <>
                <DeviceSessionList sessions={sessions.filter(({ isCurrent }) => !isCurrent)} />
                <SignOutOtherDevicesButton />
                <Footnote icon="shield-checkmark-outline" text={t('account.devices.advice')} />
              </>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

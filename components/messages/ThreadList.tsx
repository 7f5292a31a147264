import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { PagedList } from '@/components/ui/PagedList';
import type { UserRole } from '@/domain/profile';
import { useNow } from '@/lib/format/useNow';
import { useThreads } from '@/lib/messages/useThreads';
import { ThreadItem } from './ThreadItem';

const CONTACT_LIST_ROUTES = { patient: '/patient/care?section=team', clinician: '/clinician' } as const;

export function ThreadList({ userRole }: { userRole: UserRole }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const threadsQuery = useThreads();
  return (
    <PagedList
      variant="rows"
      query={threadsQuery}
      renderItem={(thread) => <ThreadItem thread={thread} nowMs={nowMs} />}
      emptyState={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('messages.emptyTitle')}
          message={t(`messages.emptyList.${userRole}.message`)}
        >
          <Button
            label={t(`messages.emptyList.${userRole}.action`)}
            icon="people-outline"
            variant="tonal"
            onPress={() => router.navigate(CONTACT_LIST_ROUTES[userRole])}
          />
        </EmptyState>
      }
      footer={
        <Footnote
          icon="information-circle-outline"
          text={`${t('messages.emergencyNotice')} ${t('messages.emergencyAdvice')}`}
        />
      }
    />
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareTeamButton } from '@/components/careLinks/CareTeamButton';
import { MemberDetails } from '@/components/careLinks/MemberDetails';
import { closeScreen } from '@/components/navigation/closeScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { confirmAction } from '@/components/ui/sheets';
import { isActiveMember, useCareTeam, useRemoveMember } from '@/lib/careLinks/useCareTeam';

export default function MemberRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const teamQuery = useCareTeam();
  const mutation = useRemoveMember(id, t('careLinks.member.removed'));
  const member = teamQuery.data?.filter(isActiveMember).find((candidate) => candidate.id === id);

  function confirmRemoval(name: string): void {
    confirmAction({
      title: t('careLinks.member.removeTitle', { name }),
      message: t('careLinks.member.removeMessage'),
      confirmLabel: t('careLinks.member.removeConfirm'),
      isDestructive: true,
      onConfirm: () => mutation.mutate(undefined, { onSuccess: closeScreen }),
    });
  }

  return (
    <Screen title={t('careLinks.member.title')} onRefresh={teamQuery.refetch}>
      <QueryContent query={teamQuery}>
        {() =>
          member ? (
            <>
              <MemberDetails member={member} />
              <Button
                label={t('careLinks.member.remove')}
                icon="person-remove-outline"
                variant="danger"
                isLoading={mutation.isPending}
                onPress={() => confirmRemoval(member.clinician.displayName)}
              />
            </>
          ) : (
            <EmptyState
              icon="person-remove-outline"
              tone="neutral"
              title={t('careLinks.member.missingTitle')}
              message={t('careLinks.member.missingMessage')}
            >
              <CareTeamButton />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}

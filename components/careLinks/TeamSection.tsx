import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenBody } from '@/components/ui/Screen';
import type { CareTeamMember } from '@/lib/api/generated';
import { isActiveMember, useCareTeam } from '@/lib/careLinks/useCareTeam';
import { MemberCard } from './MemberCard';
import { SentInvitationItem } from './SentInvitationItem';

function MemberList({ members }: { members: CareTeamMember[] }): ReactNode {
  const { t } = useTranslation();
  if (members.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('careLinks.emptyTitle')}
        message={t('careLinks.emptyMessage')}
      >
        <Button
          label={t('careLinks.invitation.title')}
          icon="person-add"
          onPress={() => router.push('/care-team/invite')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      {members.filter(isActiveMember).map((member) => (
        <MemberCard key={member.id} member={member} />
      ))}
      <ListCard>
        {members
          .filter(({ status }) => status === 'invited')
          .map((careLink) => (
            <SentInvitationItem key={careLink.id} careLink={careLink} />
          ))}
      </ListCard>
    </>
  );
}

export function TeamSection(): ReactNode {
  const { t } = useTranslation();
  const teamQuery = useCareTeam();
  return (
    <ScreenBody onRefresh={teamQuery.refetch}>
      <QueryContent query={teamQuery}>{(members) => <MemberList members={members} />}</QueryContent>
      <Footnote icon="lock-closed" text={t('careLinks.privacyNote')} />
    </ScreenBody>
  );
}

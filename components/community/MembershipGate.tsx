import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import type { CommunityMembership } from '@/lib/api/generated';
import { useMembership } from '@/lib/community/useMembership';
import { MembershipForm } from './MembershipForm';
import { PostSkeleton } from './PostSkeleton';

interface MembershipProps {
  /** Returns a whole screen. */
  children: (membership: CommunityMembership) => ReactNode;
}

/** A failed refetch keeps `children` mounted, because they may hold a draft. */
export function MembershipLoader({ children }: MembershipProps): ReactNode {
  const { t } = useTranslation();
  const query = useMembership();
  if (query.data) return children(query.data);

  return (
    <Screen title={t('community.title')}>
      <QueryContent query={query} skeleton={<PostSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

/** Shows the guidelines in place of `children` until the user has accepted them. */
export function MembershipGate({ children }: MembershipProps): ReactNode {
  return (
    <MembershipLoader>
      {(membership) =>
        membership.hasAcceptedGuidelines ? (
          children(membership)
        ) : (
          <MembershipForm mode="join" savedAlias={membership.alias} />
        )
      }
    </MembershipLoader>
  );
}

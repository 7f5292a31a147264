import type { ReactNode } from 'react';
import { MembershipForm } from '@/components/community/MembershipForm';
import { MembershipLoader } from '@/components/community/MembershipGate';

export default function AliasRoute(): ReactNode {
  return (
    <MembershipLoader>{({ alias }) => <MembershipForm mode="edit" savedAlias={alias} />}</MembershipLoader>
  );
}

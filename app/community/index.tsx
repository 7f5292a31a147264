import type { ReactNode } from 'react';
import { FeedScreen } from '@/components/community/FeedScreen';
import { MembershipGate } from '@/components/community/MembershipGate';

export default function CommunityRoute(): ReactNode {
  return <MembershipGate>{({ notices }) => <FeedScreen notices={notices} />}</MembershipGate>;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MembershipGate } from '@/components/community/MembershipGate';
import { ThreadScreen } from '@/components/community/ThreadScreen';

export default function PostRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MembershipGate>{() => <ThreadScreen postId={id} />}</MembershipGate>;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MembershipGate } from '@/components/community/MembershipGate';
import { PostScreen } from '@/components/community/PostScreen';

export default function PostRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MembershipGate>{() => <PostScreen postId={id} />}</MembershipGate>;
}

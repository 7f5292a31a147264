import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MembershipGate } from '@/components/community/MembershipGate';
import { PostForm } from '@/components/community/PostForm';
import { POST_TOPICS } from '@/domain/community';

export default function NewPostRoute(): ReactNode {
  const params = useLocalSearchParams<{ topic?: string }>();
  const initialTopic = POST_TOPICS.find((topic) => topic === params.topic);
  return (
    <MembershipGate>{({ alias }) => <PostForm alias={alias} initialTopic={initialTopic} />}</MembershipGate>
  );
}

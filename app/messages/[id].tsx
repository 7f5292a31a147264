import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ConversationScreen } from '@/components/messages/ConversationScreen';

export default function ThreadRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConversationScreen key={id} threadId={id} />;
}

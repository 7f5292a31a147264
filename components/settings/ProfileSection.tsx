import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { useUser } from '@/lib/session/useSession';

export function ProfileSection(): ReactNode {
  const { displayName, email } = useUser();
  return (
    <ListCard>
      <ListItem
        leading={<Avatar name={displayName} color="primary" size={56} />}
        title={displayName}
        subtitle={email}
        onPress={() => router.push('/settings/profile')}
      />
    </ListCard>
  );
}

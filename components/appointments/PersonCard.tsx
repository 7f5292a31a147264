import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { PersonRow } from '@/components/ui/PersonRow';

export function PersonCard({
  name,
  subtitle,
  children,
}: PropsWithChildren<{ name: string; subtitle: string }>): ReactNode {
  return (
    <Card>
      <View accessible>
        <PersonRow name={name} subtitle={subtitle} />
      </View>
      {children}
    </Card>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { useTheme } from '@/lib/theme/useTheme';

export function PersonCard({
  name,
  subtitle,
  children,
}: PropsWithChildren<{ name: string; subtitle: string }>): ReactNode {
  const { isCompact } = useTheme();
  return (
    <Card>
      <View accessible style={layoutStyles.row}>
        {!isCompact && <Avatar name={name} />}
        <View style={layoutStyles.fill}>
          <ThemedText weight="semibold">{name}</ThemedText>
          <ThemedText variant="caption">{subtitle}</ThemedText>
        </View>
      </View>
      {children}
    </Card>
  );
}

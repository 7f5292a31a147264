import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Avatar } from './Avatar';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

interface PersonRowProps extends PropsWithChildren {
  name: string;
  subtitle: string;
  subtitleLineCount?: number;
  avatarColor?: ColorName;
}

/** An avatar with a name and a subtitle, for use inside a card. `children` end the row. */
export function PersonRow({
  name,
  subtitle,
  subtitleLineCount,
  avatarColor,
  children,
}: PersonRowProps): ReactNode {
  const { isCompact } = useTheme();
  return (
    <View style={layoutStyles.row}>
      {!isCompact && <Avatar name={name} color={avatarColor} />}
      <View style={layoutStyles.fill}>
        <ThemedText weight="semibold">{name}</ThemedText>
        <ThemedText variant="caption" numberOfLines={subtitleLineCount}>
          {subtitle}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/lib/theme/useTheme';
import { Card } from './Card';
import { IconTile, type IconTileProps } from './IconTile';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

interface IconCardProps extends IconTileProps, PropsWithChildren {
  title: string;
  message: string;
}

/** A card with an icon, a heading and a paragraph. `children` follow the paragraph. */
export function IconCard({ title, message, children, ...tileProps }: IconCardProps): ReactNode {
  const { isCompact } = useTheme();
  return (
    <Card>
      <View style={layoutStyles.row}>
        {!isCompact && <IconTile {...tileProps} />}
        <ThemedText role="heading" weight="semibold" style={layoutStyles.fill}>
          {title}
        </ThemedText>
      </View>
      <ThemedText color="textSecondary">{message}</ThemedText>
      {children}
    </Card>
  );
}

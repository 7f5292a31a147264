import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor, RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconTileProps } from './IconTile';
import { layoutStyles } from './layoutStyles';
import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';

interface FeatureCardProps extends IconTileProps {
  title: string;
  description: string;
  onPress: () => void;
}

/** A large link to one area of the app. */
export function FeatureCard({
  icon,
  color = 'primary',
  title,
  description,
  onPress,
}: FeatureCardProps): ReactNode {
  const { colors, isNarrow, isCompact } = useTheme();
  return (
    <PressableArea onPress={() => onPress()}>
      <Card style={[!isCompact && layoutStyles.row, styles.card]}>
        <View style={[layoutStyles.centered, styles.disc, { backgroundColor: getTintColor(colors, color) }]}>
          <View style={[styles.sun, { backgroundColor: colors.sun }]} />
          <Icon name={icon} color={color} size={34} />
        </View>
        <View style={!isCompact && layoutStyles.fill}>
          <ThemedText variant="subtitle">{title}</ThemedText>
          <ThemedText variant="caption">{description}</ThemedText>
        </View>
        {!isNarrow && <Icon name="chevron-forward" color="textSecondary" size={20} />}
      </Card>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, paddingVertical: SPACING.page },
  disc: { width: 72, height: 72, borderRadius: RADIUS.pill },
  sun: { position: 'absolute', top: 0, right: 0, width: 18, height: 18, borderRadius: RADIUS.pill },
});

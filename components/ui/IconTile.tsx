import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor, RADIUS, type ColorName } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

export interface IconTileProps {
  icon: IconName;
  color?: ColorName;
}

export function IconTile({ icon, color = 'primary' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[layoutStyles.centered, styles.tile, { backgroundColor: getTintColor(colors, color) }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: RADIUS.tile },
});

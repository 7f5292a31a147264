import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/lib/theme/tokens';
import { useTextStyle } from '@/lib/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

/** A caption with an icon, directly on the background. */
export function Footnote({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const { lineHeight } = useTextStyle('caption');
  return (
    <View style={[layoutStyles.row, styles.footnote]}>
      <View style={[layoutStyles.centered, { height: lineHeight }]}>
        <Icon name={icon} color="textSecondary" size={18} />
      </View>
      <ThemedText variant="caption" style={layoutStyles.fill}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { alignItems: 'flex-start', paddingHorizontal: SPACING.xs },
});

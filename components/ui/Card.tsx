import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, SURFACE_SHADOW } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, style, children, ...viewProps }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]}>
      {title !== undefined && (
        <View style={layoutStyles.spacedRow}>
          <ThemedText role="heading" weight="semibold" style={layoutStyles.shrink}>
            {title}
          </ThemedText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.card, gap: SPACING.gap, boxShadow: SURFACE_SHADOW },
});

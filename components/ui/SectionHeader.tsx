import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/lib/theme/tokens';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactNode {
  return (
    <View style={[layoutStyles.spacedRow, styles.header]}>
      <ThemedText role="heading" variant="caption" weight="semibold" style={styles.title}>
        {title}
      </ThemedText>
      {detail !== undefined && (
        <ThemedText variant="caption" style={layoutStyles.shrink}>
          {detail}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
});

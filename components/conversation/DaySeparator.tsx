import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/lib/theme/tokens';

export function DaySeparator({ label }: { label: string }): ReactNode {
  return (
    <View accessible role="heading" style={styles.separator}>
      <Badge label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.gap },
});

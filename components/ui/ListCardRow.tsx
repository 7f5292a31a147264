import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Divider } from './Divider';

interface ListCardRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive rows look like a single `ListCard`. */
export function ListCardRow({ isFirst, isLast, children }: ListCardRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.card },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACING.gap,
  },
});

import { StyleSheet } from 'react-native';
import { SPACING } from '@/lib/theme/tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  column: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  /** Children sit at both ends, and wrap when large text leaves no room. */
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    rowGap: SPACING.xs,
  },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  baselineRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
  /** For the content container of a list that fills a screen. */
  listContent: { paddingHorizontal: SPACING.page, paddingTop: SPACING.xs, paddingBottom: SPACING.page },
  pageMargins: { paddingHorizontal: SPACING.page },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, SPACING } from '@/lib/theme/tokens';
import { layoutStyles } from './layoutStyles';
import { ScreenBody, type ScreenBodyProps } from './Screen';
import { ThemedText } from './ThemedText';

interface TabScreenProps extends ScreenBodyProps {
  title?: string;
  headerAction?: ReactNode;
  /** Stays under the title while the body scrolls. */
  header?: ReactNode;
}

/** The root screen of a tab, with a large title in place of the native header. */
export function TabScreen({ title, headerAction, header, ...bodyProps }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[layoutStyles.fill, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        {title !== undefined && (
          <View style={[layoutStyles.spacedRow, styles.titleRow]}>
            <ThemedText role="heading" variant="heading">
              {title}
            </ThemedText>
            {headerAction}
          </View>
        )}
        {header}
      </View>
      <ScreenBody {...bodyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.sm,
  },
  titleRow: { minHeight: CONTROL_HEIGHT.minimum, alignContent: 'center' },
});

import { useRef, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type Role,
} from 'react-native';
import { SPACING } from '@/lib/theme/tokens';
import { Chip } from './Chip';

interface ChipLayoutProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  role?: Role;
  /** One line that scrolls to the screen edges, instead of wrapping. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
}

export interface SelectionProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChipLayout({
  label,
  role = 'group',
  isScrollable,
  scrollViewRef,
  children,
}: ChipLayoutProps): ReactNode {
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.chips, isScrollable ? styles.singleLine : styles.wrapped]}
    >
      {children}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

/** A single choice. For several, put `Chip`s with the checkbox role in a `ChipLayout`. */
export function ChipGroup<Value extends string | number>({
  options,
  getOptionLabel,
  value,
  onChange,
  ...layoutProps
}: SelectionProps<Value> & Pick<ChipLayoutProps, 'isScrollable'>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  // Selecting a chip adds its check mark, so this runs for each selection as well as for the initial value.
  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(layout.x + (layout.width - windowWidth) / 2, 0) });
  }

  return (
    <ChipLayout {...layoutProps} role="radiogroup" scrollViewRef={scrollViewRef}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          onLayout={(event) => {
            if (option === value) centerChip(event);
          }}
        />
      ))}
    </ChipLayout>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.page },
  chips: { flexDirection: 'row', gap: SPACING.sm },
  singleLine: { paddingHorizontal: SPACING.page },
  wrapped: { flexWrap: 'wrap' },
});

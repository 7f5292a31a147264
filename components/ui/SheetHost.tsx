import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentSheet, type SheetRequest } from '@/lib/feedback/sheetQueue';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { layoutStyles } from './layoutStyles';

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

function Handle(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.handle, { backgroundColor: colors.surface }]}>
      <View style={[styles.handleBar, { backgroundColor: colors.outline }]} />
    </View>
  );
}

function Sheet({ content, dismiss }: SheetRequest): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [dismiss]);

  return (
    <Animated.View
      exiting={FadeOut.duration(150)}
      onAccessibilityEscape={dismiss}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        // By default the sheet is one accessibility element, which hides its controls from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        // Content panning would capture the drags of the iOS date picker.
        enableContentPanningGesture={false}
        enableOverDrag={false}
        topInset={insets.top + SPACING.page}
        backdropComponent={Backdrop}
        backgroundComponent={null}
        handleComponent={Handle}
        onClose={dismiss}
      >
        <BottomSheetScrollView style={{ backgroundColor: colors.surface }}>
          <View testID="sheet" style={[styles.content, { paddingBottom: insets.bottom + SPACING.page }]}>
            {content}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

/** Shows the sheets of `showSheet` over `children`, which screen readers skip in the meantime. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const sheet = useCurrentSheet();
  return (
    <>
      <View aria-hidden={sheet !== undefined} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
      {sheet && <Sheet key={sheet.id} {...sheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    padding: SPACING.gap,
    // Overlaps the content, so that no gap shows at a fractional sheet position.
    marginBottom: -1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  handleBar: { width: 40, height: 4, borderRadius: RADIUS.pill },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingTop: SPACING.xs },
});

import { Stack } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { layoutStyles } from './layoutStyles';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

export interface ScreenBodyProps extends PropsWithChildren {
  /** `scroll` adds margins, gaps and scrolling. `fixed` is for a screen whose child is its own list. */
  layout?: 'scroll' | 'fixed';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
}

interface ScreenProps extends ScreenBodyProps {
  title: string;
  headerAction?: ReactNode;
}

/** `bottomInset` is the safe area that the body has to keep clear itself. */
export function ScreenBody({
  layout = 'scroll',
  footer,
  onRefresh,
  bottomInset = 0,
  children,
}: ScreenBodyProps & { bottomInset?: number }): ReactNode {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { backgroundColor: colors.background }]}
    >
      {footer}
    </View>
  ) : null;

  if (layout === 'fixed') {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={[layoutStyles.fill, { marginBottom: bottomInset }]}
      >
        <View style={layoutStyles.fill}>{children}</View>
        {footerView}
      </KeyboardAvoidingView>
    );
  }
  return (
    <View style={[layoutStyles.fill, footerView && { paddingBottom: bottomInset }]}>
      <KeyboardAwareScrollView
        // Lets a hardware keyboard scroll a screen that has no controls.
        tabIndex={0}
        bottomOffset={footerHeight + SPACING.section}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.page + (footerView ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footerView && <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>}
    </View>
  );
}

/** A stack screen with the native header. */
export function Screen({ title, headerAction, ...bodyProps }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Stack.Screen
        options={{
          title,
          headerRight: headerAction ? () => <View testID="header-action">{headerAction}</View> : undefined,
        }}
      />
      <ScreenBody {...bodyProps} bottomInset={insets.bottom} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.gap,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '@/lib/feedback/toasts';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

/** Clears the tab bar and a footer button. */
const BOTTOM_OFFSET = 84;

function ToastContent({ type, text1, isVisible, hide, props: { action } }: ToastParams): ReactNode {
  const { colors, isCompact } = useTheme();
  const isStacked = isCompact && action !== undefined;
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  if (!isVisible) return null;
  return (
    <View style={[!isStacked && layoutStyles.row, styles.toast, { backgroundColor: colors.text }]}>
      {!isStacked && (
        <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="background" />
      )}
      <View style={[styles.message, !isStacked && layoutStyles.fill]}>
        <ThemedText variant="caption" weight="semibold" color="background" maxScale={1.5}>
          {text1}
        </ThemedText>
        {action?.prompt !== undefined && (
          <ThemedText variant="caption" color="background" maxScale={1.5}>
            {action.prompt}
          </ThemedText>
        )}
      </View>
      {action && (
        <PressableArea
          style={[layoutStyles.centered, styles.action, isStacked && styles.stackedAction]}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <ThemedText weight="bold" color="primaryContainer" maxScale={1.25}>
            {action.label}
          </ThemedText>
        </PressableArea>
      )}
    </View>
  );
}

const renderToast = (params: ToastParams): ReactNode => <ToastContent {...params} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and Android's edge-to-edge window does not resize for it.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
      avoidKeyboard={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: CONTROL_HEIGHT.primary,
    marginHorizontal: SPACING.page,
    paddingHorizontal: 16,
    borderRadius: RADIUS.input,
  },
  message: { paddingVertical: SPACING.gap },
  action: { minHeight: CONTROL_HEIGHT.minimum, minWidth: CONTROL_HEIGHT.minimum },
  stackedAction: { alignSelf: 'flex-end', marginTop: -SPACING.gap },
});

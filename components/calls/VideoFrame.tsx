import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface VideoPlaceholderProps {
  name: string;
  title: string;
  message?: string;
  /** The height to keep clear for a view that floats over the bottom edge. */
  bottomInset?: number;
}

export function VideoFrame({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.frame, { backgroundColor: colors.surface }]}>{children}</View>;
}

/** Covers a `VideoFrame` while it has no picture. */
export function VideoPlaceholder({
  name,
  title,
  message,
  bottomInset = 0,
}: VideoPlaceholderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.primaryContainer, colors.surface]}
      style={[layoutStyles.centered, styles.placeholder]}
    >
      <View style={layoutStyles.fill} />
      <Avatar name={name} size={112} color="onPrimaryContainer" />
      <View accessible aria-live="polite" style={styles.text}>
        <ThemedText weight="semibold" align="center">
          {title}
        </ThemedText>
        {message !== undefined && (
          <ThemedText variant="caption" align="center">
            {message}
          </ThemedText>
        )}
      </View>
      <View style={[layoutStyles.fill, { minHeight: bottomInset }]} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 220, borderRadius: RADIUS.card, overflow: 'hidden' },
  placeholder: { flexGrow: 1, padding: SPACING.page },
  text: { gap: SPACING.xs, marginTop: SPACING.gap },
});

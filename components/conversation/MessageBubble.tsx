import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface MessageBubbleProps {
  text: string;
  isOwn: boolean;
  /** Read by screen readers, which cannot tell the sender from the bubble's alignment. */
  senderName: string;
  /** Shown under the bubble, such as the time or the delivery status. */
  caption?: string;
  captionIcon?: IconName;
}

const TAIL_RADIUS = 6;

export function MessageBubble({
  text,
  isOwn,
  senderName,
  caption,
  captionIcon,
}: MessageBubbleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={[senderName, text, caption].filter(Boolean).join(', ')}
      style={[styles.message, { alignItems: isOwn ? 'flex-end' : 'flex-start' }]}
    >
      <View
        style={[
          styles.bubble,
          isOwn
            ? { backgroundColor: colors.primary, borderBottomRightRadius: TAIL_RADIUS }
            : { backgroundColor: colors.surface, borderBottomLeftRadius: TAIL_RADIUS },
        ]}
      >
        <ThemedText selectable color={isOwn ? 'onPrimary' : 'text'}>
          {text}
        </ThemedText>
      </View>
      {caption !== undefined && (
        <View style={styles.caption}>
          <ThemedText variant="caption" style={layoutStyles.shrink}>
            {caption}
          </ThemedText>
          {captionIcon && <Icon name={captionIcon} size={16} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xs },
  bubble: { maxWidth: '86%', paddingHorizontal: 16, paddingVertical: 10, borderRadius: RADIUS.input },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});

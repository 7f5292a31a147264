import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { ThemedText } from './ThemedText';

/** An unread count, in the colours of the tab badges. It renders nothing for 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t('messages.unreadCount', { count })}
      style={[styles.badge, { backgroundColor: colors.lowText }]}
    >
      <ThemedText variant="caption" weight="bold" color="surface" align="center" maxScale={1.25}>
        {count}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 20, paddingHorizontal: 6, borderRadius: RADIUS.pill },
});

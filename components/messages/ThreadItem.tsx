import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListItem } from '@/components/ui/ListItem';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Thread } from '@/lib/api/generated';
import { useFormatter } from '@/lib/format/useFormatter';
import { SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

export function ThreadItem({ thread, nowMs }: { thread: Thread; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { getDate, formatDate, formatTime } = useFormatter();
  const { participant, lastMessage, unreadCount } = thread;
  if (!lastMessage) return null;

  const { senderId, text, sentAt } = lastMessage;
  const isFromToday = getDate(sentAt) === getDate(nowMs);
  return (
    <ListItem
      leading={
        <Avatar name={participant.displayName} color={thread.isReadOnly ? 'textSecondary' : undefined} />
      }
      title={participant.displayName}
      subtitle={senderId === participant.id ? text : t('messages.ownPreview', { text })}
      subtitleLineCount={2}
      badge={
        <View style={isCompact ? layoutStyles.row : styles.status}>
          <ThemedText variant="caption">
            {isFromToday ? formatTime(sentAt) : formatDate(getDate(sentAt), 'short')}
          </ThemedText>
          <CountBadge count={unreadCount} />
        </View>
      }
      trailing={null}
      onPress={() => router.push(`/messages/${thread.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: SPACING.xs, paddingTop: 2 },
});

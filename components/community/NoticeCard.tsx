import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import type { ModerationNotice } from '@/lib/api/generated';
import { getPostKind } from '@/lib/community/postText';
import { useDeletePost } from '@/lib/community/usePosts';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { confirmDeletion } from './confirmations';
import { PostText } from './PostText';

const EXCERPT_LINE_COUNT = 2;

/** Tells an author that their post or reply was hidden or removed. */
export function NoticeCard({ notice }: { notice: ModerationNotice }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mutation = useDeletePost();
  const kind = getPostKind(notice);
  const status = notice.status === 'removed' ? 'removed' : 'hidden';

  async function deletePost(): Promise<void> {
    if (await confirmDeletion(notice, t)) mutation.mutate(notice);
  }

  return (
    <Card style={styles.card}>
      <ListItem
        icon="eye-off"
        color="highText"
        title={t(`community.${kind}.${status}`)}
        subtitle={t(`community.notices.${notice.isAwaitingReview ? 'awaitingReview' : status}`)}
      />
      <View style={[styles.excerpt, { backgroundColor: colors.background }]}>
        <PostText text={notice.text} numberOfLines={EXCERPT_LINE_COUNT} />
      </View>
      <Button
        label={t(`community.${kind}.delete`)}
        variant="plain"
        size="small"
        isLoading={mutation.isPending}
        onPress={() => void deletePost()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  excerpt: { padding: SPACING.gap, borderRadius: RADIUS.tile },
});

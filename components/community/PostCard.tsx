import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PressableArea } from '@/components/ui/PressableArea';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Post } from '@/lib/api/generated';
import { openPost } from '@/lib/community/openPost';
import { CONTROL_HEIGHT, SPACING } from '@/lib/theme/tokens';
import { PostHeader } from './PostHeader';
import { PostMenuButton } from './PostMenuButton';
import { PostText } from './PostText';
import { ReactionButton } from './ReactionButton';

interface PostCardProps {
  post: Post;
  /** Truncates the text and links to the post's own screen. */
  isPreview?: boolean;
}

const PREVIEW_LINE_COUNT = 8;

export function PostCard({ post, isPreview }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const { text, parentId, reactions, replyCount } = post;

  return (
    <Card testID={`post-${post.id}`} style={styles.card}>
      <PostHeader post={post} action={<PostMenuButton post={post} />} />
      {isPreview ? (
        <PressableArea onPress={() => openPost(post)} style={styles.textLink}>
          <PostText text={text} numberOfLines={PREVIEW_LINE_COUNT} />
        </PressableArea>
      ) : (
        <PostText text={text} selectable />
      )}
      {parentId === null && (
        <View style={[layoutStyles.spacedRow, styles.footer]}>
          <View style={styles.reactions}>
            {reactions.map((reaction) => (
              <ReactionButton key={reaction.kind} post={post} savedReaction={reaction} />
            ))}
          </View>
          {isPreview && (
            <PressableArea onPress={() => openPost(post)} style={styles.repliesLink}>
              <ThemedText variant="caption" weight="semibold" color="primary" align="right">
                {replyCount === 0 && !post.hidden
                  ? t('community.replyAction')
                  : t('community.replyCount', { count: replyCount })}
              </ThemedText>
            </PressableArea>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: 14 },
  // Extends a single line to the minimum touch height without moving the text.
  textLink: { paddingVertical: SPACING.gap, marginVertical: -SPACING.gap },
  footer: { rowGap: 0, marginBottom: -SPACING.sm },
  reactions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 6 },
  repliesLink: {
    minWidth: CONTROL_HEIGHT.minimum,
    minHeight: CONTROL_HEIGHT.minimum,
    justifyContent: 'center',
  },
});

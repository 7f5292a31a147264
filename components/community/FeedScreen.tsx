import type { FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueueLink } from '@/components/moderation/QueueLink';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { POST_TOPICS, type PostTopic } from '@/domain/community';
import type { ModerationNotice, Post } from '@/lib/api/generated';
import { COMMUNITY_QUERY_KEY } from '@/lib/community/communityCache';
import { useFeed } from '@/lib/community/usePosts';
import { useUser } from '@/lib/session/useSession';
import { SPACING } from '@/lib/theme/tokens';
import { NoticeCard } from './NoticeCard';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

const FILTER_OPTIONS = ['all', ...POST_TOPICS] as const;

export function FeedScreen({ notices }: { notices: ModerationNotice[] }): ReactNode {
  const { t } = useTranslation();
  const { isModerator } = useUser();
  const queryClient = useQueryClient();
  const [topic, setTopic] = useState<PostTopic>();
  const query = useFeed(topic);
  const listRef = useRef<FlashListRef<Post>>(null);
  const newestPost = query.data?.[0];
  const newOwnPostId = newestPost?.isOwn ? newestPost.id : null;

  useEffect(() => {
    if (newOwnPostId) listRef.current?.scrollToTop();
  }, [newOwnPostId]);

  function openComposer(): void {
    router.push({ pathname: '/community/new', params: { topic } });
  }

  const composeButton = (
    <Button
      icon="create-outline"
      size="header"
      label={t('community.publish')}
      accessibilityLabel={t('community.compose')}
      onPress={openComposer}
    />
  );

  return (
    <Screen layout="fixed" title={t('community.title')} headerAction={composeButton}>
      <View style={[layoutStyles.pageMargins, styles.filters]}>
        <ChipGroup
          isScrollable
          label={t('community.filter')}
          options={FILTER_OPTIONS}
          getOptionLabel={(option) => t(`community.filters.${option}`)}
          value={topic ?? 'all'}
          onChange={(option) => setTopic(option === 'all' ? undefined : option)}
        />
        {query.data && <ConnectionBanner message={t('community.offline')} />}
      </View>
      <PagedList
        // Each topic starts at its newest post.
        key={topic}
        ref={listRef}
        variant="cards"
        query={query}
        skeleton={<PostSkeleton />}
        renderItem={(post) => <PostCard post={post} isPreview />}
        onRefresh={() =>
          queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY }, { throwOnError: true })
        }
        header={
          <View style={(isModerator || notices.length > 0) && styles.section}>
            {isModerator && <QueueLink />}
            {notices.map((notice) => (
              <NoticeCard key={notice.id} notice={notice} />
            ))}
          </View>
        }
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('community.emptyTitle')}
            message={t(`community.prompts.${topic ?? 'all'}`)}
          >
            <Button icon="create-outline" label={t('community.composeFirst')} onPress={openComposer} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.gap, paddingBottom: SPACING.sm },
  section: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});

import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '@/components/conversation/Composer';
import { useFormExit } from '@/components/navigation/useFormExit';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Footnote } from '@/components/ui/Footnote';
import { PagedList } from '@/components/ui/PagedList';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MAX_POST_LENGTH } from '@/domain/community';
import { hasErrorCode } from '@/lib/api/errors';
import type { Post } from '@/lib/api/generated';
import { usePostDraft } from '@/lib/community/usePostDraft';
import { usePostThread } from '@/lib/community/usePosts';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { usePublishPost } from './usePublishPost';

function UnavailablePostState(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('community.thread.unavailableTitle')}
        message={t('community.thread.unavailableMessage')}
      >
        <Button
          label={t('community.thread.openFeed')}
          variant="tonal"
          onPress={() => router.dismissTo('/community')}
        />
      </EmptyState>
    </ScreenBody>
  );
}

function RepliesHeader({ replyCount }: { replyCount: number }): ReactNode {
  const { t } = useTranslation();
  return replyCount === 0 ? (
    <Footnote icon="chatbubble-outline" text={t('community.thread.noReplies')} />
  ) : (
    <SectionHeader title={t('community.replyCount', { count: replyCount })} />
  );
}

export function PostScreen({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePostThread(postId);
  const { draft, editDraft, confirmDelivery } = usePostDraft();
  const mutation = usePublishPost(postId);
  const listRef = useRef<FlashListRef<Post>>(null);
  const post = query.data?.find(({ parentId }) => parentId === null);
  const newReplyId = query.data?.find(({ id }) => id === mutation.data?.id)?.id;
  const isRemovedByViewer = query.data !== undefined && !post;
  const isUnavailable = isRemovedByViewer || hasErrorCode(query.error, 'not_found', 'invalid_request');
  const hasDraft = draft.text.trim() !== '';
  useFormExit({ hasChanges: hasDraft, isFinished: isRemovedByViewer && !hasDraft });

  useEffect(() => {
    if (newReplyId) listRef.current?.scrollToEnd();
  }, [newReplyId]);

  function sendReply(text: string): void {
    mutation.mutate({ id: draft.id, text }, { onSuccess: () => confirmDelivery(text) });
  }

  function renderNotice(): ReactNode {
    if (isUnavailable) return null;
    if (post?.hidden) return <Banner icon="lock-closed-outline" message={t('community.thread.closed')} />;
    if (mutation.isError) return <ErrorBanner error={mutation.error} />;
    return <ConnectionBanner message={t('community.offline')} />;
  }

  const footer = (
    <>
      {renderNotice()}
      <Composer
        placeholder={t('community.thread.placeholder')}
        value={draft.text}
        onChangeText={(text) => editDraft({ text })}
        onSend={sendReply}
        maxLength={MAX_POST_LENGTH}
        isSending={mutation.isPending}
        isClosed={isUnavailable || post?.hidden}
      />
    </>
  );

  return (
    <Screen layout="fixed" title={t('community.post.title')} footer={query.data && footer}>
      {isUnavailable ? (
        <UnavailablePostState />
      ) : (
        <PagedList
          ref={listRef}
          variant="cards"
          query={query}
          skeleton={<PostSkeleton />}
          renderItem={(item) => (
            <>
              <PostCard post={item} />
              {item.parentId === null && <RepliesHeader replyCount={item.replyCount} />}
            </>
          )}
        />
      )}
    </Screen>
  );
}

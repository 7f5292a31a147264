import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showHelpSheet } from '@/components/crisisHelp/showHelpSheet';
import { getResponseType } from '@/domain/screening/categories';
import { screenMessage } from '@/domain/screening/screenMessage';
import { createPost, createReply, type CreatedPost } from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { useExclusiveMutation } from '@/lib/api/useExclusiveMutation';
import { refetchCommunity } from '@/lib/community/communityCache';
import { getPostKind } from '@/lib/community/postText';
import type { PostDraft } from '@/lib/community/usePostDraft';
import { showSuccessToast } from '@/lib/feedback/toasts';

/** Publishes a reply to `parentId`, or a post in the feed when `parentId` is null. */
export function usePublishPost(parentId: string | null): UseMutationResult<CreatedPost, Error, PostDraft> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useExclusiveMutation({
    meta: { showsErrorInline: true },
    mutationFn: (body) =>
      getData(parentId === null ? createPost({ body }) : createReply({ path: { id: parentId }, body })),
    onSuccess(post) {
      refetchCommunity(queryClient);
      if (post.responseType === 'reply') showSuccessToast(t(`community.${getPostKind(post)}.published`));
      else showHelpSheet(post.responseType);
    },
    // A failed request has no screening result, and the help card must not depend on the server.
    onError(_error, { text }) {
      const responseType = getResponseType(screenMessage(text));
      if (responseType !== 'reply') showHelpSheet(responseType);
    },
  });
}

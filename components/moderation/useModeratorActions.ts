import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { requestConfirmation } from '@/components/ui/sheets';
import type { ModerationAction } from '@/domain/community';
import type { Post } from '@/lib/api/generated';
import { getPostKind } from '@/lib/community/postText';
import { useModeratePost } from '@/lib/moderation/useModeration';

interface ModeratorActions {
  pendingAction: ModerationAction | null;
  getActionLabel: (action: ModerationAction) => string;
  /** Asks for confirmation before `remove`, which is final. */
  applyAction: (action: ModerationAction) => Promise<void>;
}

export const MODERATION_ICONS: Record<ModerationAction, IconName> = {
  hide: 'eye-off',
  restore: 'eye',
  remove: 'trash',
};

export function useModeratorActions(post: Post): ModeratorActions {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useModeratePost();

  function confirmRemoval(): Promise<boolean> {
    return requestConfirmation({
      title: t(`community.${getPostKind(post)}.removeTitle`),
      message: t('moderation.removeMessage'),
      confirmLabel: t('moderation.removeConfirm'),
      isDestructive: true,
    });
  }

  return {
    pendingAction: isPending && variables.postId === post.id ? variables.action : null,
    getActionLabel: (action) =>
      t(`moderation.${post.hidden ? 'hiddenPostActions' : 'visiblePostActions'}.${action}`),
    async applyAction(action) {
      if (action !== 'remove' || (await confirmRemoval())) mutate({ postId: post.id, action });
    },
  };
}

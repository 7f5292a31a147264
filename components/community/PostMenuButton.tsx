import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestReportReason } from '@/components/moderation/requestReportReason';
import { MODERATION_ICONS, useModeratorActions } from '@/components/moderation/useModeratorActions';
import { IconButton } from '@/components/ui/IconButton';
import { requestChoice, type SheetOption } from '@/components/ui/sheets';
import type { ModerationAction } from '@/domain/community';
import type { Post } from '@/lib/api/generated';
import { getPostKind } from '@/lib/community/postText';
import { useBlockMember } from '@/lib/community/useBlocks';
import { useDeletePost } from '@/lib/community/usePosts';
import { useReportPost } from '@/lib/moderation/useModeration';
import { useUser } from '@/lib/session/useSession';
import { confirmBlock, confirmDeletion } from './confirmations';

type MenuAction = 'delete' | 'report' | 'block' | ModerationAction;

export function PostMenuButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { isModerator } = useUser();
  const deleteMutation = useDeletePost();
  const reportMutation = useReportPost();
  const blockMutation = useBlockMember();
  const { getActionLabel, applyAction } = useModeratorActions(post);
  const kind = getPostKind(post);
  const { alias } = post.author;

  function listOptions(): SheetOption<MenuAction>[] {
    if (post.isOwn) {
      return [{ value: 'delete', label: t(`community.${kind}.delete`), icon: 'trash', isDestructive: true }];
    }

    const options: SheetOption<MenuAction>[] = [];
    if (!post.isReportedByViewer && !post.hidden) {
      options.push({ value: 'report', label: t(`community.${kind}.report`), icon: 'flag' });
    }
    options.push({ value: 'block', label: t('community.blocks.blockMember', { alias }), icon: 'ban' });
    if (isModerator) {
      for (const value of [post.hidden ? 'restore' : 'hide', 'remove'] as const) {
        options.push({
          value,
          label: getActionLabel(value),
          icon: MODERATION_ICONS[value],
          isDestructive: value === 'remove',
        });
      }
    }
    return options;
  }

  async function openMenu(): Promise<void> {
    const action = await requestChoice({ title: t(`community.${kind}.menuTitle`, { alias }) }, listOptions());
    switch (action) {
      case undefined:
        return;
      case 'delete':
        if (await confirmDeletion(post, t)) deleteMutation.mutate(post);
        return;
      case 'block':
        if (await confirmBlock(alias, t)) blockMutation.mutate(post.author);
        return;
      case 'report': {
        const reason = await requestReportReason(t);
        if (reason) reportMutation.mutate({ postId: post.id, reason });
        return;
      }
      default:
        await applyAction(action);
    }
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      color="textSecondary"
      label={t(`community.${kind}.menu`, { alias })}
      onPress={() => void openMenu()}
    />
  );
}

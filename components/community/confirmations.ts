import type { TFunction } from 'i18next';
import { requestConfirmation } from '@/components/ui/sheets';
import type { Post } from '@/lib/api/generated';
import { getPostKind } from '@/lib/community/postText';

export function confirmDeletion(post: Pick<Post, 'parentId'>, t: TFunction): Promise<boolean> {
  const kind = getPostKind(post);
  return requestConfirmation({
    title: t(`community.${kind}.deleteTitle`),
    message: t(`community.${kind}.deleteMessage`),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
}

export function confirmBlock(alias: string, t: TFunction): Promise<boolean> {
  return requestConfirmation({
    title: t('community.blocks.confirmTitle', { alias }),
    message: t('community.blocks.confirmMessage'),
    confirmLabel: t('community.blocks.block'),
    isDestructive: true,
  });
}

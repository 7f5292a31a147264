import { router } from 'expo-router';
import type { Post } from '@/lib/api/generated';

/** A reply has no screen of its own, so it opens its parent. */
export function openPost({ id, parentId }: Post): void {
  router.push(`/community/posts/${parentId ?? id}`);
}

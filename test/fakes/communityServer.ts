import type { CommunityMembership, Post } from '@/lib/api/generated';
import { buildMembership } from '@/test/factories/community';
import { fakeApi } from './api';

export function serveMembership(overrides: Partial<CommunityMembership> = {}): void {
  let membership = buildMembership(overrides);
  fakeApi.setHandler('GET /community/membership', () => membership);
  fakeApi.setHandler('PATCH /community/membership', ({ body }) => {
    membership = Object.assign({}, membership, body);
    return membership;
  });
}

/** Serves the feed and each post's thread. `posts` may include replies. */
export function servePosts(...posts: Post[]): void {
  const buildPage = (parentId: string | null) => ({
    items: posts.filter((post) => post.parentId === parentId),
    nextCursor: null,
  });
  fakeApi.setResponse('GET /posts', buildPage(null));
  for (const post of posts) {
    fakeApi.setResponse(`GET /posts/${post.id}`, { ...post, replies: buildPage(post.id) });
  }
}

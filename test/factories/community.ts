import { randomUUID } from 'node:crypto';
import { REACTION_KINDS } from '@/domain/community';
import type { CommunityMembership, Post } from '@/lib/api/generated';

export function buildMembership(overrides: Partial<CommunityMembership> = {}): CommunityMembership {
  return { alias: 'steady_heron', hasAcceptedGuidelines: true, notices: [], ...overrides };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: randomUUID(),
    parentId: null,
    author: { id: randomUUID(), alias: 'nightowl', selfDeclaredSpecialty: null },
    topic: null,
    text: 'Three nights of alarms.',
    hidden: false,
    isOwn: false,
    isReportedByViewer: false,
    replyCount: 0,
    reactions: REACTION_KINDS.map((kind) => ({ kind, count: 2, isSelected: false })),
    createdAt: '2027-01-08T13:35:00.000Z',
    ...overrides,
  };
}

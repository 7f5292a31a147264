import { createPost } from '../../factories/community';
import {
  ANY_USER,
  expectForSignedIn,
  type AuthorizationCases,
  type CaseInput,
  type Scenario,
} from '../authorizationCase';

async function arrangePost({ patient }: Scenario): Promise<CaseInput> {
  const { id } = await createPost(patient);
  return { params: { id, kind: 'heart' }, body: { text: 'Well done' } };
}

async function arrangeMember({ patient }: Scenario): Promise<CaseInput> {
  const { author } = await createPost(patient);
  return { params: { id: author.id } };
}

export const cases: AuthorizationCases = {
  getCommunityMembership: { expected: ANY_USER },
  updateCommunityMembership: {
    expected: ANY_USER,
    arrange: () => ({ body: { hasAcceptedGuidelines: true } }),
  },
  listBlockedMembers: { expected: ANY_USER },
  blockMember: { expected: ANY_USER, arrange: arrangeMember },
  unblockMember: { expected: ANY_USER, arrange: arrangeMember },
  listPosts: { expected: ANY_USER },
  createPost: { expected: ANY_USER, arrange: () => ({ body: { text: 'Hello' } }) },
  getPost: { expected: ANY_USER, arrange: arrangePost },
  deletePost: { expected: expectForSignedIn('forbidden'), arrange: arrangePost },
  createReply: { expected: ANY_USER, arrange: arrangePost },
  addReaction: { expected: ANY_USER, arrange: arrangePost },
  removeReaction: { expected: ANY_USER, arrange: arrangePost },
};

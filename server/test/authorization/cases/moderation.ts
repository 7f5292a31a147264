import { createPost } from '../../factories/community';
import { ANY_USER, expectForSignedIn, type AuthorizationCases } from '../authorizationCase';

const MODERATORS_ONLY = expectForSignedIn('forbidden');

export const cases: AuthorizationCases = {
  reportPost: {
    expected: ANY_USER,
    arrange: async ({ patient }) => ({ params: { id: (await createPost(patient)).id } }),
  },
  listModerationQueue: { expected: MODERATORS_ONLY },
  moderatePost: {
    expected: MODERATORS_ONLY,
    arrange: async ({ patient }) => ({ body: { postId: (await createPost(patient)).id, action: 'hide' } }),
  },
  listModerationActions: { expected: MODERATORS_ONLY },
};

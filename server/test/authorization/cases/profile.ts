import { ANY_USER, expectForSignedIn, type AuthorizationCases } from '../authorizationCase';

export const cases: AuthorizationCases = {
  getCurrentUser: { expected: ANY_USER },
  completeOnboarding: {
    expected: expectForSignedIn('already_onboarded'),
    arrange: () => ({
      body: { role: 'clinician', displayName: 'Alex', timezone: 'UTC', specialty: 'other', organization: '' },
    }),
  },
  updateProfile: { expected: ANY_USER, arrange: () => ({ body: { displayName: 'Alex' } }) },
};

import { ANY_PATIENT, ANY_USER, type AuthorizationCases } from '../authorizationCase';

export const cases: AuthorizationCases = {
  parseVoice: { expected: ANY_PATIENT, arrange: () => ({ body: { text: 'glucose 120' } }) },
  getAiCapabilities: { expected: ANY_USER },
};

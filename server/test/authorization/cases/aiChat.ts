import { ANY_PATIENT, type AuthorizationCases } from '../authorizationCase';

export const cases: AuthorizationCases = {
  getAiChat: { expected: ANY_PATIENT },
  sendAiChatMessage: {
    expected: ANY_PATIENT,
    arrange: () => ({ body: { text: 'How many units should I take?' } }),
  },
  clearAiChat: { expected: ANY_PATIENT },
  setAiChatAgreement: { expected: ANY_PATIENT, arrange: () => ({ body: { hasAgreed: true } }) },
};

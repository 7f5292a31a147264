import { openThread } from '../../../src/modules/messages/threads';
import { buildMessageRequest } from '../../factories/messages';
import { context } from '../../support/testServer';
import {
  ANY_USER,
  expectForSignedIn,
  type AuthorizationCases,
  type ExpectedOutcomes,
  type Scenario,
} from '../authorizationCase';

const LINKED_MEMBER: ExpectedOutcomes = {
  ...expectForSignedIn('not_found'),
  clinicianWithoutConsent: 'allowed',
  removedClinician: 'care_link_required',
};

async function createThreadId({ patient, clinician }: Scenario): Promise<string> {
  return (await openThread(context, { id: patient.id, role: 'patient' }, clinician.id)).id;
}

export const cases: AuthorizationCases = {
  listThreads: { expected: ANY_USER },
  getUnreadMessageCount: { expected: ANY_USER },
  openThread: {
    expected: { ...expectForSignedIn('care_link_required'), clinicianWithoutConsent: 'allowed' },
    arrange: ({ patient }) => ({ body: { participantId: patient.id } }),
  },
  listMessages: {
    expected: { ...LINKED_MEMBER, removedClinician: 'allowed' },
    arrange: async (scenario) => ({ params: { id: await createThreadId(scenario) } }),
  },
  'message:send': {
    expected: LINKED_MEMBER,
    arrange: async (scenario) => ({ body: buildMessageRequest(await createThreadId(scenario)) }),
  },
  'message:read': {
    expected: LINKED_MEMBER,
    arrange: async (scenario) => ({
      body: { threadId: await createThreadId(scenario), throughSequenceNumber: 1 },
    }),
  },
};

import { randomUUID } from 'node:crypto';
import { createAppointment } from '../../factories/appointments';
import {
  ANY_USER,
  expectForSignedIn,
  type AuthorizationCases,
  type CaseInput,
  type Scenario,
} from '../authorizationCase';

const NOT_A_PARTY = { otherPatient: 'not_found', unlinkedClinician: 'not_found' } as const;
const NOT_JOINED = expectForSignedIn('call_not_joined');

/** Returns a payload that is valid for every call event. */
async function arrangeCall(scenario: Scenario): Promise<CaseInput> {
  const { callId } = (await createAppointment(scenario, 0)).appointment;
  return { body: { callId, negotiationId: randomUUID(), sdp: 'v=0', candidate: { candidate: '' } } };
}

export const cases: AuthorizationCases = {
  'call:join': {
    expected: { ...ANY_USER, ...NOT_A_PARTY, removedClinician: 'care_link_required' },
    arrange: arrangeCall,
  },
  'call:media': { expected: { ...NOT_JOINED, ...NOT_A_PARTY }, arrange: arrangeCall },
  'call:end': { expected: { ...NOT_JOINED, ...NOT_A_PARTY }, arrange: arrangeCall },
  'call:offer': { expected: NOT_JOINED, arrange: arrangeCall },
  'call:answer': { expected: NOT_JOINED, arrange: arrangeCall },
  'call:ice': { expected: NOT_JOINED, arrange: arrangeCall },
};

import { createInvitation } from '../../factories/careLinks';
import { createEmailAddress } from '../../factories/users';
import {
  ANY_CLINICIAN,
  ANY_PATIENT,
  expectForSignedIn,
  type AuthorizationCase,
  type AuthorizationCases,
} from '../authorizationCase';

const otherAddressInvitationCase: AuthorizationCase = {
  expected: { ...expectForSignedIn('not_found'), otherPatient: 'forbidden' },
  arrange: async ({ patient }) => ({ params: await createInvitation(patient, createEmailAddress()) }),
};

export const cases: AuthorizationCases = {
  listCareTeam: { expected: ANY_PATIENT },
  inviteClinician: {
    expected: ANY_PATIENT,
    arrange: () => ({ body: { inviteEmail: createEmailAddress() } }),
  },
  setReportConsent: {
    expected: { ...expectForSignedIn('forbidden'), otherPatient: 'not_found' },
    arrange: ({ careLink }) => ({ params: careLink, body: { reportConsent: true } }),
  },
  endCareLink: {
    expected: {
      ...expectForSignedIn('not_found'),
      clinicianWithoutConsent: 'allowed',
      removedClinician: 'allowed',
    },
    arrange: ({ careLink }) => ({ params: careLink }),
  },
  listCareInvitations: { expected: ANY_CLINICIAN },
  acceptCareInvitation: otherAddressInvitationCase,
  declineCareInvitation: otherAddressInvitationCase,
  listConsentEvents: { expected: ANY_PATIENT },
  listAccessEvents: { expected: ANY_PATIENT },
};

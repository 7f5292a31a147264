import { expectForSignedIn, type AuthorizationCases } from '../authorizationCase';

export const cases: AuthorizationCases = {
  getPatientReport: {
    expected: { ...expectForSignedIn('access_not_granted'), otherPatient: 'forbidden' },
    arrange: ({ patient }) => ({ params: { patientId: patient.id }, query: { dayCount: 7 } }),
  },
};

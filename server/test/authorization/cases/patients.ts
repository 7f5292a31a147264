import {
  ANY_CLINICIAN,
  expectForSignedIn,
  type AuthorizationCase,
  type AuthorizationCases,
} from '../authorizationCase';

const consentRequiredCase: AuthorizationCase = {
  expected: { ...expectForSignedIn('access_not_granted'), otherPatient: 'forbidden' },
  arrange: ({ patient }) => ({ params: { patientId: patient.id } }),
};

export const cases: AuthorizationCases = {
  listPatients: { expected: ANY_CLINICIAN },
  getPatient: consentRequiredCase,
  getPatientLogbook: consentRequiredCase,
};

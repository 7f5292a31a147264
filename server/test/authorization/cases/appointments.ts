import { buildSlot, createAppointment, createSlot } from '../../factories/appointments';
import {
  ANY_CLINICIAN,
  ANY_USER,
  expectForSignedIn,
  type AuthorizationCase,
  type AuthorizationCases,
  type ExpectedOutcomes,
} from '../authorizationCase';

const LINKED_PATIENT: ExpectedOutcomes = {
  ...expectForSignedIn('forbidden'),
  otherPatient: 'care_link_required',
};

const appointmentCase: AuthorizationCase = {
  expected: { ...ANY_USER, otherPatient: 'not_found', unlinkedClinician: 'not_found' },
  arrange: async (scenario) => ({ params: { id: (await createAppointment(scenario)).appointment.id } }),
};

export const cases: AuthorizationCases = {
  createSlots: { expected: ANY_CLINICIAN, arrange: () => ({ body: { slots: [buildSlot()] } }) },
  listSlots: { expected: ANY_CLINICIAN },
  deleteSlot: {
    expected: { ...ANY_CLINICIAN, unlinkedClinician: 'not_found' },
    arrange: async ({ clinician }) => ({ params: { id: (await createSlot(clinician)).id } }),
  },
  getAvailability: {
    expected: LINKED_PATIENT,
    arrange: ({ clinician }) => ({ params: { clinicianId: clinician.id } }),
  },
  bookAppointment: {
    expected: LINKED_PATIENT,
    arrange: async ({ clinician }) => ({ body: { slotId: (await createSlot(clinician)).id } }),
  },
  listAppointments: { expected: ANY_USER },
  getAppointment: appointmentCase,
  cancelAppointment: appointmentCase,
};

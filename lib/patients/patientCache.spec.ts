import { QueryClient } from '@tanstack/react-query';
import { buildPatientListItem } from '@/test/factories/careLinks';
import { clearPatientData, getPatientQueryKey, PATIENT_LIST_QUERY_KEY } from './patientCache';

const queryClient = new QueryClient();
const patients = [
  buildPatientListItem({ patientId: 'revoked' }),
  buildPatientListItem({ patientId: 'other' }),
];

beforeEach(() => {
  queryClient.setQueryData(PATIENT_LIST_QUERY_KEY, patients);
  for (const { patientId } of patients) {
    queryClient.setQueryData(getPatientQueryKey(patientId, 'report', 14), {});
    queryClient.setQueryData(getPatientQueryKey(patientId, 'logbook'), {});
  }
});

afterEach(() => queryClient.clear());

function countQueries(patientId: string) {
  return queryClient.getQueryCache().findAll({ queryKey: getPatientQueryKey(patientId) }).length;
}

describe('clearPatientData', () => {
  it("removes the patient's queries", () => {
    clearPatientData(queryClient, 'revoked');

    expect(countQueries('revoked')).toBe(0);
  });

  it("keeps other patients' queries", () => {
    clearPatientData(queryClient, 'revoked');

    expect(countQueries('other')).toBe(2);
  });

  it("removes only that patient's figures from the list", () => {
    clearPatientData(queryClient, 'revoked');

    expect(queryClient.getQueryData(PATIENT_LIST_QUERY_KEY)).toMatchObject([
      { reviewStatus: 'notSharing', glucose: null },
      patients[1],
    ]);
  });

  it('discards a list response that was in flight', async () => {
    const pendingFetch = queryClient.query({
      queryKey: PATIENT_LIST_QUERY_KEY,
      queryFn: () => Promise.resolve(patients),
    });

    clearPatientData(queryClient, 'revoked');
    await pendingFetch;

    expect(queryClient.getQueryData(PATIENT_LIST_QUERY_KEY)).toMatchObject([{ glucose: null }, patients[1]]);
  });
});

import { patientReportSchema, type PatientReport } from '../../src/modules/report/schemas';
import { sendRequest, type Caller, type TestResponse } from '../support/requests';

export function requestReport(
  caller: Caller,
  patientId: string,
  query = 'dayCount=7',
): Promise<TestResponse> {
  return sendRequest(caller, 'get', `/patients/${patientId}/report?${query}`);
}

export async function getReport(caller: Caller, patientId: string, query?: string): Promise<PatientReport> {
  return patientReportSchema.parse((await requestReport(caller, patientId, query)).body);
}

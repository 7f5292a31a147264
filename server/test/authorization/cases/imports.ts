import { buildClarityFile, createImport } from '../../factories/imports';
import { ANY_PATIENT, type AuthorizationCases } from '../authorizationCase';

export const cases: AuthorizationCases = {
  importFile: {
    expected: ANY_PATIENT,
    arrange: () => ({ file: { fileName: 'export.csv', content: Buffer.from(buildClarityFile([])) } }),
  },
  listImports: { expected: ANY_PATIENT },
  undoImport: {
    expected: { ...ANY_PATIENT, otherPatient: 'not_found' },
    arrange: async ({ patient }) => ({ params: await createImport(patient) }),
  },
  exportLogbook: { expected: ANY_PATIENT },
};

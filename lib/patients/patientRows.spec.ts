import { REVIEW_STATUSES } from '@/domain/patientReview';
import { buildPatientListItem } from '@/test/factories/careLinks';
import { buildPatientRows, searchPatients } from './patientRows';

describe('searchPatients', () => {
  const patients = ['José Álvarez', "Pat O'Neil", '李伟'].map((displayName) =>
    buildPatientListItem({ displayName }),
  );

  it.each([
    ['jose', ['José Álvarez']],
    [' ALV  jo ', ['José Álvarez']],
    ['o’neil', ["Pat O'Neil"]],
    ['李', ['李伟']],
    ['.*', []],
    ['', ['José Álvarez', "Pat O'Neil", '李伟']],
  ])('matches %j to %j', (searchText, expectedNames) => {
    expect(searchPatients(patients, searchText).map(({ displayName }) => displayName)).toEqual(expectedNames);
  });
});

describe('buildPatientRows', () => {
  it('puts the six flags in one group before the other three', () => {
    const rows = buildPatientRows(
      REVIEW_STATUSES.map((reviewStatus) => buildPatientListItem({ reviewStatus })),
    );

    expect(rows.filter((row) => row.kind === 'groupHeader')).toMatchObject([
      { key: 'reviewFirst', patientCount: 6 },
      { key: 'meetingTargets', patientCount: 1 },
      { key: 'tooFewReadings', patientCount: 1 },
      { key: 'notSharing', patientCount: 1 },
    ]);
  });

  it('omits the header of an empty group', () => {
    const rows = buildPatientRows([buildPatientListItem({ patientId: 'patient-1' })]);

    expect(rows.map((row) => row.key)).toEqual(['meetingTargets', 'patient-1']);
  });
});

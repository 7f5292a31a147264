import { buildEntry, buildTestReport } from './test/factories';

function buildDose(time: string, medicationName: string, value: number) {
  return buildEntry(time, 'medication', value, { medicationName });
}

describe('medications', () => {
  it('groups the doses of a name without regard to case', () => {
    const entries = [
      buildDose('2027-01-06T08:00', 'metformin', 500),
      buildDose('2027-01-07T08:00', 'Metformin', 500),
      buildDose('2027-01-07T19:00', 'Metformin', 500),
    ];

    expect(buildTestReport({ entries }).medications).toEqual([
      {
        medicationName: 'Metformin',
        value: 500,
        unit: 'mg',
        doseCount: 3,
        dayCount: 2,
        lastDate: '2027-01-07',
      },
    ]);
  });

  it('lists each dose of a medication apart, the most frequent first', () => {
    const entries = [
      buildDose('2027-01-06T08:00', 'Metformin', 500),
      buildDose('2027-01-07T08:00', 'Metformin', 850),
      buildDose('2027-01-08T08:00', 'Metformin', 850),
    ];

    expect(buildTestReport({ entries }).medications.map(({ value }) => value)).toEqual([850, 500]);
  });
});

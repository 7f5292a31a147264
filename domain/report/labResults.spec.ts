import { buildEntry, buildTestReport } from './test/factories';

describe('latest lab A1c', () => {
  it('is the latest result, even from before the period', () => {
    const entries = [
      buildEntry('2026-09-15T10:00', 'a1c', 7.4),
      buildEntry('2026-12-15T10:00', 'a1c', 53, { unit: 'mmolmol' }),
    ];

    expect(buildTestReport({ entries }).latestLabA1c).toEqual({
      date: '2026-12-15',
      value: 53,
      unit: 'mmolmol',
    });
  });

  it('ignores a result from after the period', () => {
    const entries = [buildEntry('2027-01-09T00:00', 'a1c', 6.9)];

    expect(buildTestReport({ entries }).latestLabA1c).toBeNull();
  });
});

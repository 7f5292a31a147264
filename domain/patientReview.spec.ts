import { DAY_MS } from './calendar';
import { compareForReview, getReviewStatus, type GlucoseSummary } from './patientReview';
import type { BandCounts } from './timeInRange';

const NOW = new Date('2027-01-08T14:00:00Z');
const NO_READINGS: BandCounts = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };

function buildSummary(counts: Partial<BandCounts>, previousCounts: Partial<BandCounts> = {}): GlucoseSummary {
  return {
    bandCounts: { ...NO_READINGS, ...counts },
    previousBandCounts: { ...NO_READINGS, ...previousCounts },
    lastReadingAt: NOW,
  };
}

function buildPatient(displayName: string, counts: Partial<BandCounts> | null) {
  const glucose = counts && buildSummary(counts);
  return { displayName, glucose, reviewStatus: getReviewStatus(glucose, NOW) };
}

function getSortedNames(patients: ReturnType<typeof buildPatient>[]) {
  return [...patients].sort(compareForReview).map((patient) => patient.displayName);
}

describe('getReviewStatus', () => {
  it.each([
    [{ veryLow: 10, inRange: 990 }, 'veryLow'],
    [{ veryLow: 9, inRange: 991 }, 'meetingTargets'],
    [{ veryLow: 9, low: 31, inRange: 960 }, 'belowRange'],
    [{ low: 39, inRange: 961 }, 'meetingTargets'],
    [{ veryHigh: 50, inRange: 950 }, 'veryHigh'],
    [{ veryHigh: 49, inRange: 951 }, 'meetingTargets'],
    [{ veryHigh: 49, high: 201, inRange: 750 }, 'aboveRange'],
    [{ high: 249, inRange: 751 }, 'meetingTargets'],
  ])('classifies %j as %s', (counts, expectedStatus) => {
    expect(getReviewStatus(buildSummary(counts), NOW)).toBe(expectedStatus);
  });

  it.each([
    [{ veryLow: 1, inRange: 2 }, 'veryLow'],
    [{ low: 9 }, 'tooFewReadings'],
    [{ veryHigh: 9 }, 'tooFewReadings'],
    [{ inRange: 9 }, 'tooFewReadings'],
    [{ inRange: 10 }, 'meetingTargets'],
  ])('applies the 10-reading minimum: %j is %s', (counts, expectedStatus) => {
    expect(getReviewStatus(buildSummary(counts), NOW)).toBe(expectedStatus);
  });

  it('returns the first flag when several match', () => {
    expect(getReviewStatus(buildSummary({ low: 4, veryHigh: 96 }, { inRange: 100 }), NOW)).toBe('belowRange');
  });

  it.each([
    [{ inRange: 95, high: 5 }, 'timeInRangeDrop'],
    [{ inRange: 94, high: 6 }, 'meetingTargets'],
    [{ inRange: 9 }, 'meetingTargets'],
  ])('classifies 80 percent in range after %j as %s', (previousCounts, expectedStatus) => {
    expect(getReviewStatus(buildSummary({ inRange: 80, high: 20 }, previousCounts), NOW)).toBe(
      expectedStatus,
    );
  });

  it.each([
    [7 * DAY_MS, 'noRecentReading'],
    [7 * DAY_MS - 1, 'meetingTargets'],
  ])('classifies a last reading %d ms ago as %s', (ageMs, expectedStatus) => {
    const summary = { ...buildSummary({ inRange: 10 }), lastReadingAt: new Date(NOW.getTime() - ageMs) };

    expect(getReviewStatus(summary, NOW)).toBe(expectedStatus);
  });

  it('does not flag a patient who has never logged a reading', () => {
    expect(getReviewStatus({ ...buildSummary({}), lastReadingAt: null }, NOW)).toBe('tooFewReadings');
  });
});

describe('compareForReview', () => {
  it('sorts flags first, then meeting targets, too few readings and not sharing', () => {
    const patients = [
      buildPatient('Ana', null),
      buildPatient('Ben', { inRange: 3 }),
      buildPatient('Cai', { inRange: 10 }),
      buildPatient('Dee', { high: 10 }),
      buildPatient('Eli', { veryLow: 1, inRange: 9 }),
    ];

    expect(getSortedNames(patients)).toEqual(['Eli', 'Dee', 'Cai', 'Ben', 'Ana']);
  });

  it('sorts the larger share first within one flag', () => {
    const patients = [
      buildPatient('Ana', { low: 1, inRange: 9 }),
      buildPatient('Ben', { low: 2, inRange: 8 }),
    ];

    expect(getSortedNames(patients)).toEqual(['Ben', 'Ana']);
  });

  it('sorts otherwise equal patients by name', () => {
    expect(getSortedNames([buildPatient('Zoe', null), buildPatient('Álex', null)])).toEqual(['Álex', 'Zoe']);
  });
});

import { DAY_MS } from './calendar';
import type { GlucoseBand } from './glucose';
import { calculateSum } from './numbers';
import { MIN_REPORT_READING_COUNT } from './report/statistics';
import { calculateDisplayPercentages, getReadingCount, type BandCounts } from './timeInRange';

export const REVIEW_DAY_COUNT = 14;

/** In order of priority. A patient gets the first flag that matches. */
const REVIEW_FLAGS = [
  'veryLow',
  'belowRange',
  'veryHigh',
  'aboveRange',
  'timeInRangeDrop',
  'noRecentReading',
] as const;
type ReviewFlag = (typeof REVIEW_FLAGS)[number];

/** In the order of the clinician's list. */
export const REVIEW_STATUSES = [...REVIEW_FLAGS, 'meetingTargets', 'tooFewReadings', 'notSharing'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

const MIN_TIME_IN_RANGE_DROP_POINTS = 15;
const MAX_READING_AGE_MS = 7 * DAY_MS;

/** A flag matches when its `bands` hold at least `percent` of the readings, before rounding. */
const BAND_LIMITS = {
  veryLow: { bands: ['veryLow'], percent: 1 },
  belowRange: { bands: ['veryLow', 'low'], percent: 4 },
  veryHigh: { bands: ['veryHigh'], percent: 5 },
  aboveRange: { bands: ['veryHigh', 'high'], percent: 25 },
} as const;
type BandFlag = keyof typeof BAND_LIMITS;

export interface GlucoseSummary {
  /** Of the last REVIEW_DAY_COUNT days, including today. */
  bandCounts: BandCounts;
  /** Of the REVIEW_DAY_COUNT days before those. */
  previousBandCounts: BandCounts;
  lastReadingAt: Date | null;
}

interface ReviewedPatient {
  displayName: string;
  reviewStatus: ReviewStatus;
  glucose: { bandCounts: BandCounts } | null;
}

function isBandFlag(status: ReviewStatus): status is BandFlag {
  return status in BAND_LIMITS;
}

export function hasEnoughReadings(bandCounts: BandCounts): boolean {
  return getReadingCount(bandCounts) >= MIN_REPORT_READING_COUNT;
}

function calculateBandPercent(bandCounts: BandCounts, bands: readonly GlucoseBand[]): number {
  const count = calculateSum(bands.map((band) => bandCounts[band]));
  return count === 0 ? 0 : (count * 100) / getReadingCount(bandCounts);
}

/** The change in the displayed time in range, or null when either period has too few readings. */
export function calculateInRangeChangePoints({
  bandCounts,
  previousBandCounts,
}: GlucoseSummary): number | null {
  if (!hasEnoughReadings(bandCounts) || !hasEnoughReadings(previousBandCounts)) return null;
  return (
    calculateDisplayPercentages(bandCounts).inRange.value -
    calculateDisplayPercentages(previousBandCounts).inRange.value
  );
}

function matchesFlag(flag: ReviewFlag, summary: GlucoseSummary, now: Date): boolean {
  const { bandCounts, lastReadingAt } = summary;
  if (flag === 'noRecentReading') {
    return lastReadingAt !== null && now.getTime() - lastReadingAt.getTime() >= MAX_READING_AGE_MS;
  }
  if (flag === 'timeInRangeDrop') {
    return (calculateInRangeChangePoints(summary) ?? 0) <= -MIN_TIME_IN_RANGE_DROP_POINTS;
  }

  // A reading under 54 mg/dL needs review however few readings there are.
  if (flag !== 'veryLow' && !hasEnoughReadings(bandCounts)) return false;
  return calculateBandPercent(bandCounts, BAND_LIMITS[flag].bands) >= BAND_LIMITS[flag].percent;
}

/** `summary` is null for a patient who has not granted consent. */
export function getReviewStatus(summary: GlucoseSummary | null, now: Date): ReviewStatus {
  if (!summary) return 'notSharing';
  const matchingFlag = REVIEW_FLAGS.find((flag) => matchesFlag(flag, summary, now));
  return matchingFlag ?? (hasEnoughReadings(summary.bandCounts) ? 'meetingTargets' : 'tooFewReadings');
}

function getFlaggedPercent({ reviewStatus, glucose }: ReviewedPatient): number {
  return glucose && isBandFlag(reviewStatus)
    ? calculateBandPercent(glucose.bandCounts, BAND_LIMITS[reviewStatus].bands)
    : 0;
}

/** Sorts by status, then by the share of flagged readings in descending order, then by name. */
export function compareForReview(left: ReviewedPatient, right: ReviewedPatient): number {
  return (
    REVIEW_STATUSES.indexOf(left.reviewStatus) - REVIEW_STATUSES.indexOf(right.reviewStatus) ||
    getFlaggedPercent(right) - getFlaggedPercent(left) ||
    left.displayName.localeCompare(right.displayName)
  );
}

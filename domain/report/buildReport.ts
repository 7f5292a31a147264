import type { TargetRange } from '../glucose';
import { calculateContextAverages, countMoods, type ContextAverage, type MoodCount } from './breakdowns';
import { buildDailyPattern, type DailyPattern } from './dailyPattern';
import { calculateDailyAverages, summarizeDay, type DailyTotals, type DaySummary } from './dailySummaries';
import { listFindings, type Finding } from './findings/listFindings';
import type { ReportInput } from './input';
import { findLatestLabA1c, type LabResult } from './labResults';
import { groupByLocalDay, type LocalReading } from './localDays';
import { summarizeMedications, type MedicationSummary } from './medications';
import type { ReportPeriod } from './period';
import {
  buildHistogram,
  calculateGlucoseChange,
  calculateGlucoseStatistics,
  type GlucoseChange,
  type GlucoseStatistics,
} from './statistics';

export interface Report {
  period: ReportPeriod;
  targetRange: TargetRange;
  readingCount: number;
  /** The number of days that have a reading. */
  readingDayCount: number;
  /** Null for fewer than MIN_REPORT_READING_COUNT readings. */
  glucose: GlucoseStatistics | null;
  /** Null unless both this period and the previous one have enough readings. */
  change: GlucoseChange | null;
  dailyPattern: DailyPattern;
  /** Empty when `glucose` is null. */
  contextAverages: ContextAverage[];
  /** Empty when `glucose` is null. */
  findings: Finding[];
  /** Every day of the period, oldest first. */
  days: DaySummary[];
  dailyAverages: DailyTotals;
  moodCounts: MoodCount[];
  medications: MedicationSummary[];
  latestLabA1c: LabResult | null;
}

/** The result is JSON and does not depend on the order of the records, so the phone and the server agree. */
export function buildReport(input: ReportInput): Report {
  const { period, targetRange } = input;
  const localDays = groupByLocalDay(input);
  // concat copies whole arrays, which is much faster than flatMap for thousands of readings.
  const readings = new Array<LocalReading>().concat(...localDays.map((day) => day.readings));
  const days = localDays.map(summarizeDay);
  const glucose = calculateGlucoseStatistics(buildHistogram(readings), targetRange);
  const previousGlucose = calculateGlucoseStatistics(input.previousHistogram, targetRange);
  return {
    period,
    targetRange: { rangeLow: targetRange.rangeLow, rangeHigh: targetRange.rangeHigh },
    readingCount: readings.length,
    readingDayCount: days.filter((day) => day.readingCount > 0).length,
    glucose,
    change: glucose && previousGlucose ? calculateGlucoseChange(glucose, previousGlucose) : null,
    dailyPattern: buildDailyPattern(localDays),
    contextAverages: glucose ? calculateContextAverages(readings) : [],
    findings: glucose ? listFindings(localDays, days, targetRange) : [],
    days,
    dailyAverages: calculateDailyAverages(days),
    moodCounts: countMoods(localDays),
    medications: summarizeMedications(localDays),
    latestLabA1c: findLatestLabA1c(input.entries, period),
  };
}

import type { EntryType, EntryUnit, GlucoseContext, InsulinActionClass } from '../entries';
import type { TargetRange } from '../glucose';
import type { MoodScore } from '../moods';
import type { ReportPeriod } from './period';

export interface ReportReading {
  occurredAtMs: number;
  /** A whole number, as stored. */
  valueMgdl: number;
  glucoseContext: GlucoseContext | null;
}

export interface ReportEntry {
  occurredAtMs: number;
  type: EntryType;
  value: number;
  unit: EntryUnit;
  insulinActionClass: InsulinActionClass | null;
  medicationName: string | null;
}

export interface ReportMoodLog {
  occurredAtMs: number;
  score: MoodScore;
}

/** A row of `GROUP BY value`. A histogram may list the same value in several bins. */
export interface HistogramBin {
  valueMgdl: number;
  readingCount: number;
}

/** Lists may be in any order. Records outside the period are ignored, except earlier lab results. */
export interface ReportRecords {
  readings: readonly ReportReading[];
  /** The period's entries other than glucose, and every `a1c` entry. */
  entries: readonly ReportEntry[];
  moodLogs: readonly ReportMoodLog[];
  /** The readings of `getPreviousPeriod(period)`, whose times the report does not need. */
  previousHistogram: readonly HistogramBin[];
}

export interface ReportInput extends ReportRecords {
  period: ReportPeriod;
  targetRange: TargetRange;
}

import { and, count, eq, gt, lt, max, sql, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { getLocalDate, type TimeWindow } from '@domain/calendar';
import { VERY_HIGH_THRESHOLD_MGDL, VERY_LOW_THRESHOLD_MGDL, type TargetRange } from '@domain/glucose';
import { REVIEW_DAY_COUNT } from '@domain/patientReview';
import { createReportPeriod, getPeriodWindow, getPreviousPeriod } from '@domain/report/period';
import type { BandCounts } from '@domain/timeInRange';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { matchWindow, selectEpochMicroseconds } from '../../database/expressions';
import { glucoseSummaries } from '../../database/schema/careLinks';
import { consentedPatientProfiles } from '../../database/schema/consentViews';
import { entries } from '../../database/schema/records';

/** Patients calculated concurrently. Less than the pool size, so that other requests still get a connection. */
const CALCULATION_CONCURRENCY = 8;
const SAVE_BATCH_SIZE = 200;

type Summary = typeof glucoseSummaries.$inferSelect;

interface SummaryInputs extends TargetRange {
  patientId: string;
  timezone: string;
  syncRevision: number;
  startedAtMicroseconds: number;
}

/** Every write to a patient's entries increases `syncRevision`, so no writer has to invalidate the cache. */
function createCacheKey({ syncRevision, rangeLow, rangeHigh, timezone }: SummaryInputs, now: Date): string {
  return [syncRevision, rangeLow, rangeHigh, timezone, getLocalDate(now.getTime(), timezone)].join(' ');
}

function matchReadings(patientId: string): SQL | undefined {
  return and(eq(entries.patientId, patientId), eq(entries.type, 'glucose'));
}

function countMatches(condition: SQL): SQL<number> {
  return count(sql`case when ${condition} then 1 end`);
}

/** The SQL equivalent of `countBands`, which avoids transferring thousands of readings per patient. */
async function selectBandCounts(
  database: Database,
  inputs: SummaryInputs,
  window: TimeWindow,
): Promise<BandCounts> {
  const [row] = await database
    .select({
      total: count(),
      veryLow: countMatches(lt(entries.value, VERY_LOW_THRESHOLD_MGDL)),
      below: countMatches(lt(entries.value, inputs.rangeLow)),
      above: countMatches(gt(entries.value, inputs.rangeHigh)),
      veryHigh: countMatches(gt(entries.value, VERY_HIGH_THRESHOLD_MGDL)),
    })
    .from(entries, { forceIndex: 'entries_report' })
    .where(and(matchReadings(inputs.patientId), matchWindow(entries.occurredAt, window)));
  const { total = 0, veryLow = 0, below = 0, above = 0, veryHigh = 0 } = row ?? {};
  return { veryLow, low: below - veryLow, inRange: total - below - above, high: above - veryHigh, veryHigh };
}

async function calculateSummary(database: Database, inputs: SummaryInputs, now: Date): Promise<Summary> {
  const { patientId, timezone, startedAtMicroseconds } = inputs;
  const period = createReportPeriod(getLocalDate(now.getTime(), timezone), REVIEW_DAY_COUNT, timezone);
  const window = getPeriodWindow(period);
  const [lastReading] = await database
    .select({ occurredAt: max(entries.occurredAt) })
    .from(entries)
    .where(and(matchReadings(patientId), lt(entries.occurredAt, new Date(window.endMs).toISOString())));
  return {
    patientId,
    cacheKey: createCacheKey(inputs, now),
    bandCounts: await selectBandCounts(database, inputs, window),
    previousBandCounts: await selectBandCounts(database, inputs, getPeriodWindow(getPreviousPeriod(period))),
    lastReadingAt: lastReading?.occurredAt ? new Date(lastReading.occurredAt) : null,
    startedAtMicroseconds,
  };
}

/** Returns the summaries in the order of `patients`. */
async function calculateSummaries(
  database: Database,
  patients: SummaryInputs[],
  now: Date,
): Promise<Summary[]> {
  const summaries: Summary[] = [];
  // The workers share one iterator, so each takes the next patient as soon as it is free.
  const queue = patients.entries();
  async function runWorker(): Promise<void> {
    for (const [index, patient] of queue) summaries[index] = await calculateSummary(database, patient, now);
  }
  await Promise.all(Array.from({ length: CALCULATION_CONCURRENCY }, runWorker));
  return summaries;
}

/** Keeps a slow calculation from overwriting a later one, which a list request may be about to read. */
function selectLaterValue(column: MySqlColumn): SQL {
  const startedAt = glucoseSummaries.startedAtMicroseconds;
  return sql`if(values(${startedAt}) >= ${startedAt}, values(${column}), ${column})`;
}

export async function saveSummaries(database: Database, summaries: Summary[]): Promise<void> {
  // IGNORE skips the row of a patient whose account was deleted during the calculation.
  await database
    .insert(glucoseSummaries)
    .ignore()
    .values(summaries)
    .onDuplicateKeyUpdate({
      set: {
        cacheKey: selectLaterValue(glucoseSummaries.cacheKey),
        bandCounts: selectLaterValue(glucoseSummaries.bandCounts),
        previousBandCounts: selectLaterValue(glucoseSummaries.previousBandCounts),
        lastReadingAt: selectLaterValue(glucoseSummaries.lastReadingAt),
        startedAtMicroseconds: selectLaterValue(glucoseSummaries.startedAtMicroseconds),
      },
    });
}

/**
 * Recalculates the stale summaries of the patients who share with `clinicianId`, or with anyone if it is omitted.
 * It returns no data: clinicians read the result through `consentedGlucoseSummaries`.
 */
export async function refreshGlucoseSummaries(
  { database, getNow }: AppContext,
  clinicianId?: string,
): Promise<void> {
  const now = getNow();
  const { patientId, timezone, rangeLow, rangeHigh, syncRevision } = consentedPatientProfiles;
  const patients = await database
    .selectDistinct({
      patientId,
      timezone,
      rangeLow,
      rangeHigh,
      syncRevision,
      cacheKey: glucoseSummaries.cacheKey,
      startedAtMicroseconds: selectEpochMicroseconds(sql`utc_timestamp(6)`),
    })
    .from(consentedPatientProfiles)
    .leftJoin(glucoseSummaries, eq(glucoseSummaries.patientId, patientId))
    .where(clinicianId ? eq(consentedPatientProfiles.clinicianId, clinicianId) : undefined)
    // Concurrent refreshes must lock rows in the same order.
    .orderBy(patientId);
  const stalePatients = patients.filter((patient) => patient.cacheKey !== createCacheKey(patient, now));

  for (let index = 0; index < stalePatients.length; index += SAVE_BATCH_SIZE) {
    const batch = stalePatients.slice(index, index + SAVE_BATCH_SIZE);
    await saveSummaries(database, await calculateSummaries(database, batch, now));
  }
}

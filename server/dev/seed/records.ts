import { eq } from 'drizzle-orm';
import { getLocalDate, listLocalDates, resolveLocalTime, type LocalDate } from '@domain/calendar';
import type { AppContext } from '../../src/context';
import { entries, moodLogs } from '../../src/database/schema/records';
import { SYNC_PAGE_SIZE, syncRecords } from '../../src/modules/sync/service';
import { createSeedId, type SeedAccount } from './accounts';
import { createRandomSource, type RandomSource } from './random';

/** The fields of an entry or mood log, with a local time in place of its ID and timestamps. */
export type DailyRecord = { minuteOfDay: number } & Record<string, unknown>;

export type DayGenerator = (getRandom: RandomSource, date: LocalDate) => DailyRecord[];

/** Generates the last `dayCount` days and syncs the records that are in the past and not yet stored. */
export async function seedDailyRecords(
  context: AppContext,
  { id: patientId, profile: { timezone } }: SeedAccount,
  collection: 'entries' | 'moodLogs',
  dayCount: number,
  generateDay: DayGenerator,
): Promise<void> {
  const now = context.getNow();
  const table = { entries, moodLogs }[collection];
  const storedRows = await context.database
    .select({ id: table.id })
    .from(table)
    .where(eq(table.patientId, patientId));
  const storedIds = new Set(storedRows.map((row) => row.id));

  const records = listLocalDates(getLocalDate(now.getTime(), timezone), dayCount)
    .flatMap((date) => {
      const seed = `${patientId}:${collection}:${date}`;
      return generateDay(createRandomSource(seed), date).map(({ minuteOfDay, ...fields }, index) => {
        const occurredAt = new Date(resolveLocalTime(date, Math.round(minuteOfDay), timezone)).toISOString();
        return {
          ...fields,
          id: createSeedId(`${seed}:${index}`),
          occurredAt,
          createdAt: occurredAt,
          updatedAt: occurredAt,
        };
      });
    })
    .filter((record) => !storedIds.has(record.id) && new Date(record.occurredAt) <= now);

  let cursor: number | null = null;
  for (let index = 0; index < records.length; index += SYNC_PAGE_SIZE) {
    const batch = { [collection]: records.slice(index, index + SYNC_PAGE_SIZE) };
    const result = await syncRecords(context, patientId, {
      cursor,
      entries: [],
      moodLogs: [],
      reminders: [],
      ...batch,
    });
    if (result.rejectedRecords.length > 0) {
      throw new Error(`Seed records were rejected: ${JSON.stringify(result.rejectedRecords[0])}`);
    }
    cursor = result.cursor;
  }
}

import initSqlJs from 'sql.js';
import type { SqlStatement } from '@/lib/device/sqlite';
import { createMemorySqlite } from '@/test/fakes/memorySqlite';
import { createMemoryStorage } from '@/test/fakes/memoryStorage';
import { listRecords, type RecordFilter } from './recordQueries';
import { openRecordStore } from './recordStore';

async function getQueryPlan(filter: RecordFilter) {
  const recordStore = await openRecordStore({
    userId: 'user-1',
    keyValueStorage: createMemoryStorage(),
    sqlite: createMemorySqlite(await initSqlJs()),
    postSync: jest.fn(),
    getNowMs: Date.now,
  });
  let steps: { detail: string }[] = [];
  async function explainQuery({ sql, params }: SqlStatement) {
    steps = await recordStore.selectRows({ sql: `EXPLAIN QUERY PLAN ${sql}`, params });
    return [];
  }
  await listRecords({ ...recordStore, selectRows: explainQuery }, 'entries', filter);
  return steps.find(({ detail }) => detail.includes('synced_records'))?.detail;
}

it.each<[RecordFilter, string]>([
  [{ id: 'entry-1' }, '(collection=? AND id=?)'],
  [{ endMs: 2, limit: 400 }, '(collection=? AND occurred_at<?)'],
  [{ startMs: 1, endMs: 2 }, '(collection=? AND occurred_at>? AND occurred_at<?)'],
  [{ type: 'insulin', endMs: 2, limit: 1 }, '(collection=? AND type=? AND occurred_at<?)'],
  [{ type: 'carbs', startMs: 1, endMs: 2 }, '(collection=? AND type=? AND occurred_at>? AND occurred_at<?)'],
])('searches an index for every condition of %j', async (filter, expectedConditions) => {
  expect(await getQueryPlan(filter)).toContain(expectedConditions);
});

import { expect, it } from 'vitest';
import { SYNC_PAGE_SIZE } from '../../src/modules/sync/service';
import { buildEntry, postSync } from '../factories/records';
import { createPatient } from '../factories/users';

it('adds only the recent entries of later pages for includeRecentEntries', async () => {
  const patient = await createPatient();
  const oldEntries = Array.from({ length: SYNC_PAGE_SIZE + 1 }, () =>
    buildEntry({ occurredAt: '2025-01-01T00:00:00.000Z' }),
  );
  const recentEntry = buildEntry();
  await postSync(patient, { entries: oldEntries });
  await postSync(patient, { entries: [recentEntry] });

  const { entries } = await postSync(patient, { includeRecentEntries: true });

  expect(entries.slice(SYNC_PAGE_SIZE)).toMatchObject([recentEntry]);
});

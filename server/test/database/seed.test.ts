import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '@domain/calendar';
import { seedDatabase } from '../../dev/seed';
import { messages } from '../../src/database/schema/messages';
import { entries } from '../../src/database/schema/records';
import { users } from '../../src/database/schema/users';
import { createTemporaryDatabase } from '../support/temporaryDatabase';
import { context } from '../support/testServer';

describe('seedDatabase', { timeout: 3 * MINUTE_MS }, () => {
  it('leaves a database with other users unchanged', async () => {
    const database = await createTemporaryDatabase();
    await database
      .insert(users)
      .values({ id: randomUUID(), email: 'owner@example.test', createdAt: context.getNow() });

    const isSeeded = await seedDatabase({ ...context, database });

    expect({ isSeeded, userCount: await database.$count(users) }).toEqual({ isSeeded: false, userCount: 1 });
  });

  it('runs again on a database that it seeded, without adding duplicates', async () => {
    const database = await createTemporaryDatabase();
    const countRows = () => Promise.all([users, entries, messages].map((table) => database.$count(table)));
    await seedDatabase({ ...context, database });
    const rowCounts = await countRows();

    const isSeeded = await seedDatabase({ ...context, database });

    expect(rowCounts).not.toContain(0);
    expect({ isSeeded, rowCounts: await countRows() }).toEqual({ isSeeded: true, rowCounts });
  });
});

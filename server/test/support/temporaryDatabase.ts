import { onTestFinished } from 'vitest';
import { createMigratedDatabase, createTemporaryDatabaseUrl, dropDatabase } from '../../dev/databases';
import { connectDatabase, type Database } from '../../src/database/client';

/** Creates an empty, migrated database, which is dropped after the test. */
export async function createTemporaryDatabase(migrationsDirectory?: string): Promise<Database> {
  const databaseUrl = createTemporaryDatabaseUrl('test');
  onTestFinished(() => dropDatabase(databaseUrl));
  await createMigratedDatabase(databaseUrl, migrationsDirectory);
  const database = await connectDatabase(databaseUrl);
  onTestFinished(() => database.$client.end());
  return database;
}

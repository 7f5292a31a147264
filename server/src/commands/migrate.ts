import { parseDatabaseUrl } from '../config';
import { connectDatabase, migrateDatabase } from '../database/client';
import { exitOnStartupError } from '../startupError';

async function runMigrations(): Promise<void> {
  const database = await connectDatabase(parseDatabaseUrl(process.env));
  await migrateDatabase(database);
  await database.$client.end();
}

await runMigrations().catch(exitOnStartupError);

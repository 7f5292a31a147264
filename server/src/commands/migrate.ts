import { StartupError } from '../config';
import { connectDatabase, migrateDatabase } from '../database/client';
import { exitOnStartupError } from '../lifecycle';

async function runMigrations(): Promise<void> {
  if (!process.env.DATABASE_URL) throw new StartupError('DATABASE_URL is required');
  const database = await connectDatabase(process.env.DATABASE_URL);
  await migrateDatabase(database);
  await database.$client.end();
}

await runMigrations().catch(exitOnStartupError);

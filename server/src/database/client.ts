import type { MySqlTransactionConfig } from 'drizzle-orm/mysql-core';
import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import { createPool, type Pool } from 'mysql2/promise';
import { StartupError } from '../startupError';
import { getDatabaseErrorCode } from './errors';

export type Database = MySql2Database & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

/** Takes no gap locks, and a read that follows a row lock sees what the lock's previous holder committed. */
export const READ_COMMITTED: MySqlTransactionConfig = { isolationLevel: 'read committed' };

export const COLUMN_CASING = 'snake_case';

const POOL_SIZE = 20;
const SESSION_VARIABLES = [
  // The default is 1 KB, and the report selects its readings with group_concat.
  'group_concat_max_len = 64 * 1024 * 1024',
  // Otherwise a long IN list is estimated from index statistics, which the many NULL import keys distort.
  // MySQL would then scan all of the patient's entries for each batch of an import.
  'eq_range_index_dive_limit = 0',
];
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const { host, hostname } = new URL(databaseUrl);
  const pool = createPool({
    uri: databaseUrl,
    connectionLimit: POOL_SIZE,
    timezone: 'Z',
    // Capturing a stack trace for every query is a measurable share of a small request.
    trace: false,
    // MySQL 8.4 password logins without TLS need the server's public key. Retrieval is safe on loopback only.
    allowPublicKeyRetrieval: LOOPBACK_HOSTNAMES.includes(hostname),
  });
  pool.pool.on('connection', (connection) => {
    // This fails only when the connection is lost, which the query queued behind it reports.
    connection.query(`set ${SESSION_VARIABLES.join(', ')}`, () => undefined);
  });
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new StartupError(
      `Cannot connect to MySQL at ${host} (${String(getDatabaseErrorCode(error))}). Start it, or set DATABASE_URL.`,
    );
  }
  return drizzle({ client: pool, casing: COLUMN_CASING });
}

/** The migrations directory is resolved against the working directory, which npm sets to server/. */
export async function migrateDatabase(database: Database, migrationsDirectory = 'migrations'): Promise<void> {
  await migrate(database, { migrationsFolder: migrationsDirectory });
}

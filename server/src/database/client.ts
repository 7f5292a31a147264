import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import { createPool, type Pool } from 'mysql2/promise';
import { StartupError } from '../config';

export type Database = MySql2Database & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

const POOL_SIZE = 20;
const CONNECTION_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'ETIMEDOUT',
  'PROTOCOL_CONNECTION_LOST',
  'ER_SERVER_SHUTDOWN',
];
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the MySQL or socket error code, such as `ER_DUP_ENTRY`. Drizzle wraps driver errors in `cause`. */
export function getDatabaseErrorCode(error: unknown): string | null {
  if (!(error instanceof Error)) return null;
  return 'code' in error && typeof error.code === 'string' ? error.code : getDatabaseErrorCode(error.cause);
}

/** mysql2 sets `fatal` on an error that leaves no usable connection. Some of those have no code. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ('fatal' in error && error.fatal === true) return true;
  return CONNECTION_ERROR_CODES.includes(getDatabaseErrorCode(error) ?? '') || isConnectionError(error.cause);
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
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new StartupError(
      `Cannot connect to MySQL at ${host} (${String(getDatabaseErrorCode(error))}). Start it, or set DATABASE_URL.`,
    );
  }
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** The migrations directory is resolved against the working directory, which npm sets to server/. */
export async function migrateDatabase(database: Database, migrationsDirectory = 'migrations'): Promise<void> {
  await migrate(database, { migrationsFolder: migrationsDirectory });
}

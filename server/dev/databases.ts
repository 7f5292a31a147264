import { randomBytes } from 'node:crypto';
import { connectDatabase, getDatabaseName, migrateDatabase } from '../src/database/client';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/evenday_dev';

/** Runs `statement` without a default database; its `??` placeholder receives the name in `databaseUrl`. */
async function executeDatabaseStatement(databaseUrl: string, statement: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = '/';
  const { $client: pool } = await connectDatabase(serverUrl.href);
  try {
    await pool.query(statement, [getDatabaseName(databaseUrl)]);
  } finally {
    await pool.end();
  }
}

/** Throws a StartupError unless the development MySQL server accepts a connection. */
export function checkDatabaseServer(): Promise<void> {
  return executeDatabaseStatement(DEV_DATABASE_URL, 'select 1');
}

export async function createMigratedDatabase(
  databaseUrl: string,
  migrationsDirectory?: string,
): Promise<void> {
  await executeDatabaseStatement(databaseUrl, 'create database if not exists ?? character set utf8mb4');
  const database = await connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database, migrationsDirectory);
  } finally {
    await database.$client.end();
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeDatabaseStatement(databaseUrl, 'drop database if exists ??');
}

/** Returns the URL of a uniquely named database on the development MySQL server. */
export function createTemporaryDatabaseUrl(purpose: string): string {
  const databaseUrl = new URL(DEV_DATABASE_URL);
  databaseUrl.pathname = `/evenday_${purpose}_${randomBytes(4).toString('hex')}`;
  return databaseUrl.href;
}

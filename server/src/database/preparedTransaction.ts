import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import type { PoolConnection } from 'mysql2/promise';
import { COLUMN_CASING, type Database, type Transaction } from './client';

type PreparedTransaction<Statements> = <Result>(
  database: Database,
  run: (transaction: Transaction, statements: Statements) => Promise<Result>,
) => Promise<Result>;

interface ConnectionSession<Statements> {
  database: MySql2Database;
  statements: Statements;
}

/**
 * Returns a function like `database.transaction` that also passes prepared statements. A statement that is
 * prepared on the pool would run outside the transaction, so `prepareStatements` runs once for each connection.
 */
export function definePreparedTransaction<Statements>(
  prepareStatements: (database: MySql2Database) => Statements,
): PreparedTransaction<Statements> {
  // The key is the underlying connection, because the pool wraps it anew for each use.
  const sessionsByConnection = new WeakMap<object, ConnectionSession<Statements>>();

  function getSession(client: PoolConnection): ConnectionSession<Statements> {
    const cachedSession = sessionsByConnection.get(client.connection);
    if (cachedSession) return cachedSession;
    const database = drizzle({ client, casing: COLUMN_CASING });
    const session = { database, statements: prepareStatements(database) };
    sessionsByConnection.set(client.connection, session);
    return session;
  }

  return async ({ $client: pool }, run) => {
    const client = await pool.getConnection();
    try {
      const { database, statements } = getSession(client);
      return await database.transaction((transaction) => run(transaction, statements));
    } finally {
      client.release();
    }
  };
}

import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { sqlite } from './sqlite';

const mockExecutedSql: string[] = [];

jest.mock('expo-file-system', () => ({ Paths: { cache: { uri: 'file:///Library/Caches/' } } }));
jest.mock('expo-sqlite', () => {
  const executeSql = (sql: string) => Promise.resolve(mockExecutedSql.push(sql));
  const database = {
    runAsync: executeSql,
    getAllAsync: executeSql,
    withTransactionAsync: (runTask: () => Promise<void>) =>
      executeSql('BEGIN')
        .then(runTask)
        .then(() => executeSql('COMMIT')),
  };
  return { openDatabaseAsync: jest.fn(() => Promise.resolve(database)) };
});

it('opens the database in a directory that is not backed up', async () => {
  await sqlite.openDatabase('records.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'records.db',
    undefined,
    Platform.select({ ios: 'file:///Library/Caches/' }),
  );
});

it('does not run a query inside a concurrent transaction', async () => {
  const database = await sqlite.openDatabase('records.db');

  await Promise.all([
    database.runTransaction([{ sql: 'DELETE' }, { sql: 'INSERT' }]),
    database.selectRows({ sql: 'SELECT' }),
  ]);

  expect(mockExecutedSql).toEqual(['BEGIN', 'DELETE', 'INSERT', 'COMMIT', 'SELECT']);
});

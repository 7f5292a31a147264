import type { TestProject } from 'vitest/node';
import { checkDatabaseServer, createTemporaryDatabaseUrl, dropDatabase } from '../../dev/databases';
import { exitOnStartupError } from '../../src/startupError';

declare module 'vitest' {
  interface ProvidedContext {
    /** Indexed by worker, so that files running in parallel cannot see each other's rows or jobs. */
    databaseUrls: string[];
  }
}

export default async function provideDatabaseUrls(project: TestProject): Promise<() => Promise<void>> {
  await checkDatabaseServer().catch(exitOnStartupError);
  const databaseUrls = Array.from({ length: project.config.maxWorkers }, () =>
    createTemporaryDatabaseUrl('test'),
  );
  project.provide('databaseUrls', databaseUrls);
  return async () => {
    await Promise.all(databaseUrls.map(dropDatabase));
  };
}

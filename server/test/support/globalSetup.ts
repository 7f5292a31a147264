import type { TestProject } from 'vitest/node';
import { createTemporaryDatabaseUrl, dropDatabase } from '../../dev/databases';

declare module 'vitest' {
  interface ProvidedContext {
    /** Indexed by worker, so that files running in parallel cannot see each other's rows or jobs. */
    databaseUrls: string[];
  }
}

export default function provideDatabaseUrls(project: TestProject): () => Promise<void> {
  const databaseUrls = Array.from({ length: project.config.maxWorkers }, () =>
    createTemporaryDatabaseUrl('test'),
  );
  project.provide('databaseUrls', databaseUrls);
  return async () => {
    await Promise.all(databaseUrls.map(dropDatabase));
  };
}

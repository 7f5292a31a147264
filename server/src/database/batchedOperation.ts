import DataLoader from 'dataloader';
import type { Database } from './client';

/** Returns one result for each input, in the same order. */
type BatchFunction<Input, Result> = (inputs: readonly Input[]) => Promise<(Result | Promise<Result>)[]>;

const MAX_BATCH_SIZE = 100;

/**
 * Returns a function whose calls in one iteration of the event loop share one batch. A round trip to
 * MySQL costs more CPU time than the rest of a small request, so this raises throughput under load and adds no
 * delay without load. Nothing is cached. `createBatchFunction` runs once for each database.
 */
export function defineBatchedOperation<Input, Result>(
  createBatchFunction: (database: Database) => BatchFunction<Input, Result>,
): (database: Database, input: Input) => Promise<Result> {
  const loadersByDatabase = new WeakMap<Database, DataLoader<Input, Result | Promise<Result>>>();
  return async (database, input) => {
    const loader =
      loadersByDatabase.get(database) ??
      new DataLoader(createBatchFunction(database), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      });
    loadersByDatabase.set(database, loader);
    return loader.load(input);
  };
}

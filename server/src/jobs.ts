import type { AppContext } from './context';

/** Every instance runs every job, so `run` must be idempotent and safe under concurrency. */
export interface Job {
  name: string;
  intervalMs: number;
  run: (context: AppContext) => Promise<void>;
}

/** Runs `job` now and at its interval. Returns a function that stops it and waits for the current run. */
export function scheduleJob(context: AppContext, job: Job): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  const runUnlessRunning = (): void => {
    currentRun ??= job
      .run(context)
      .catch((error: unknown) => context.logger.error({ error, job: job.name }, 'Job failed'))
      .finally(() => (currentRun = null));
  };
  const timer = setInterval(runUnlessRunning, job.intervalMs);
  runUnlessRunning();
  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '@domain/calendar';
import { scheduleJob, type Job } from '../src/jobs';
import { purgeJob } from '../src/modules/account/purge';
import { context } from './support/testServer';

function scheduleEveryMinute(run: Job['run']) {
  return scheduleJob(context, { ...purgeJob, intervalMs: MINUTE_MS, run });
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());

describe('scheduleJob', () => {
  it('runs again after a failure', async () => {
    const run = vi.fn<Job['run']>().mockRejectedValue(new Error('Job failed'));
    scheduleEveryMinute(run);

    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(run).toHaveBeenCalledTimes(2);
  });

  it('starts no run while the previous one is pending', async () => {
    const run = vi.fn<Job['run']>().mockReturnValue(new Promise(() => undefined));
    scheduleEveryMinute(run);

    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(run).toHaveBeenCalledOnce();
  });

  it('starts no run after it is stopped', async () => {
    const run = vi.fn<Job['run']>().mockResolvedValue();
    const stopJob = scheduleEveryMinute(run);

    await stopJob();
    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(run).toHaveBeenCalledOnce();
  });
});

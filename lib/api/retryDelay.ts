import { SECOND_MS } from '@/domain/calendar';

export const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

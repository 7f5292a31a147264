import { MINUTE_MS, SECOND_MS } from '@/domain/calendar';

/** "04:12". `elapsedMs` is negative when the phone's clock is behind the server's, which shows as "00:00". */
export function formatCallDuration(elapsedMs: number): string {
  const durationMs = Math.max(0, elapsedMs);
  return [durationMs / MINUTE_MS, (durationMs % MINUTE_MS) / SECOND_MS]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

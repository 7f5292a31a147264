import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '@/domain/calendar';

const CLOCK_INTERVAL_MS = 30 * SECOND_MS;

/**
 * The current time in epoch milliseconds, updated every `intervalMs` and when the app returns to the foreground.
 * Without `intervalMs` it updates at each half minute of the clock, so a new day starts without delay.
 */
export function useNow(intervalMs?: number): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    const periodMs = intervalMs ?? CLOCK_INTERVAL_MS;
    const originMs = intervalMs ? Date.now() : 0;
    const getDelayMs = (): number => periodMs - ((Date.now() - originMs) % periodMs);
    let timer = setTimeout(updateNow, getDelayMs());
    function updateNow(): void {
      setNowMs(Date.now());
      clearTimeout(timer);
      timer = setTimeout(updateNow, getDelayMs());
    }
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return nowMs;
}

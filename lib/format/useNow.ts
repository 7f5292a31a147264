import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '@/domain/calendar';

/** The current time in epoch milliseconds, updated every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return nowMs;
}

import { useEffect, useState } from 'react';

export const CONFIRM_DELAY_MS = 500;

/** True just after mounting. Confirm appears where Stop was, so a double tap would otherwise save unseen values. */
export function useConfirmDelay(): boolean {
  const [isDelayed, setIsDelayed] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(false), CONFIRM_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDelayed;
}

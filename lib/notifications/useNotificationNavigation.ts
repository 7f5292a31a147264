import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/lib/runtime/appRuntime';
import { useUser } from '@/lib/session/useSession';

/** Opens the screen of a pressed notification, unless it belongs to another account. */
export function useNotificationNavigation(): void {
  const { openedNotification } = useRuntime();
  const notification = useStore(openedNotification);
  const userId = useUser().id;
  const pathname = usePathname();

  useEffect(() => {
    // On a cold start, the redirect of the index route would replace the opened screen.
    if (!notification || pathname === '/') return;
    openedNotification.setState(null, true);
    if (notification.userId === userId && notification.path !== pathname) router.push(notification.path);
  }, [notification, openedNotification, pathname, userId]);
}

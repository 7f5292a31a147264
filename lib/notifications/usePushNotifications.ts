import { focusManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { PushPayload } from '@/lib/api/generated';
import { useSocketEvent } from '@/lib/api/useSocket';
import { showErrorToast } from '@/lib/feedback/toasts';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { useUser } from '@/lib/session/useSession';
import type { LocalNotification } from './notificationService';
import { useNotificationRestrictions } from './useNotificationPermission';

function getPushTarget({ type, resourceId }: PushPayload): Pick<LocalNotification, 'channelId' | 'path'> {
  switch (type) {
    case 'message':
      return { channelId: 'messages', path: `/messages/${resourceId}` };
    case 'care_invitation':
      return { channelId: 'messages', path: '/clinician' };
    case 'appointment_booked':
    case 'appointment_cancelled':
      return { channelId: 'visits', path: `/appointments/${resourceId}` };
    case 'community_reply':
      return { channelId: 'messages', path: `/community/posts/${resourceId}` };
    case 'community_hidden':
      return { channelId: 'messages', path: '/community' };
  }
}

/** Shows each push as a local notification whose ID is its path, so that opening that screen dismisses it. */
export function usePushNotifications(): void {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const isDenied = useNotificationRestrictions()?.includes('permission');
  const userId = useUser().id;
  const pathname = usePathname();

  useSocketEvent('push:new', (payload) => {
    const target = getPushTarget(payload);
    if (isDenied || (target.path === pathname && focusManager.isFocused())) return;
    notifications
      .displayNotification({
        ...target,
        id: target.path,
        userId,
        title: t(`notifications.push.${payload.type}.title`),
        body: t(`notifications.push.${payload.type}.body`),
        actions: [],
      })
      .catch(showErrorToast);
  });

  useEffect(() => {
    notifications.dismissNotification(pathname).catch(showErrorToast);
  }, [notifications, pathname]);
}

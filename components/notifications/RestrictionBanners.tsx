import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { showErrorToast } from '@/lib/feedback/toasts';
import type { NotificationRestriction } from '@/lib/notifications/notificationService';
import { useNotificationRestrictions } from '@/lib/notifications/useNotificationPermission';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import type { Tone } from '@/lib/theme/tokens';

const BANNER_STYLES: Record<NotificationRestriction, { icon: IconName; tone: Tone }> = {
  permission: { icon: 'notifications-off', tone: 'warning' },
  reminderChannel: { icon: 'notifications-off', tone: 'warning' },
  exactAlarms: { icon: 'alarm', tone: 'warning' },
  // Battery optimization is Android's default, so this is a hint rather than a warning.
  battery: { icon: 'battery-half', tone: 'neutral' },
};

/** One banner for each system setting that blocks or delays reminders. Pressing it opens that setting. */
export function RestrictionBanners({ omit }: { omit?: NotificationRestriction }): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const restrictions = useNotificationRestrictions() ?? [];
  return restrictions
    .filter((restriction) => restriction !== omit)
    .map((restriction) => (
      <Banner
        key={restriction}
        {...BANNER_STYLES[restriction]}
        message={t(`notifications.restrictions.${restriction}.message`)}
        action={{
          label: t(`notifications.restrictions.${restriction}.action`),
          onPress: () => void notifications.openSettings(restriction).catch(showErrorToast),
        }}
      />
    ));
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { showErrorToast } from '@/lib/feedback/toasts';
import {
  useNotificationRestrictions,
  usePermissionPrompt,
} from '@/lib/notifications/useNotificationPermission';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { RestrictionBanners } from './RestrictionBanners';

/** The notification permission, in Settings. */
export function NotificationSection(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const restrictions = useNotificationRestrictions();
  const showPermissionPrompt = usePermissionPrompt();
  const isDenied = restrictions?.includes('permission');

  async function changePermission(): Promise<void> {
    if (!(await showPermissionPrompt())) await notifications.openSettings('permission');
  }

  return (
    <>
      <ListSection title={t('notifications.sectionTitle')}>
        <ListItem
          icon={isDenied ? 'notifications-off' : 'notifications'}
          title={t('notifications.title')}
          subtitle={t('notifications.subtitle')}
          badge={
            restrictions && (
              <Badge
                tone={isDenied ? 'warning' : 'success'}
                label={t(isDenied ? 'notifications.denied' : 'notifications.allowed')}
              />
            )
          }
          onPress={() => void changePermission().catch(showErrorToast)}
        />
      </ListSection>
      <RestrictionBanners omit="permission" />
    </>
  );
}

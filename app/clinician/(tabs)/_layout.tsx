import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabNavigator } from '@/components/navigation/TabNavigator';
import { useUnreadMessageCount } from '@/lib/messages/useThreads';

export default function ClinicianTabsLayout(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  return (
    <TabNavigator
      tabs={[
        { name: 'index', title: t('patients.title'), icon: 'people-outline', activeIcon: 'people' },
        { name: 'schedule', title: t('slots.schedule'), icon: 'calendar-outline', activeIcon: 'calendar' },
        {
          name: 'messages',
          title: t('messages.title'),
          icon: 'chatbubbles-outline',
          activeIcon: 'chatbubbles',
          badgeCount: unreadCount,
        },
        {
          name: 'more',
          title: t('common.more'),
          icon: 'ellipsis-horizontal-outline',
          activeIcon: 'ellipsis-horizontal',
        },
      ]}
    />
  );
}

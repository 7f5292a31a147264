import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabNavigator } from '@/components/navigation/TabNavigator';
import { useUnreadMessageCount } from '@/lib/messages/useThreads';

export default function PatientTabsLayout(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  return (
    <TabNavigator
      tabs={[
        { name: 'index', title: t('home.title'), icon: 'home-outline', activeIcon: 'home' },
        { name: 'logbook', title: t('logbook.title'), icon: 'list-outline', activeIcon: 'list' },
        { name: 'report', title: t('report.title'), icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
        {
          name: 'care',
          title: t('careLinks.title'),
          icon: 'people-outline',
          activeIcon: 'people',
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

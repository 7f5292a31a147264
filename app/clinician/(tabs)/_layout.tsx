import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabNavigator } from '@/components/navigation/TabNavigator';

export default function ClinicianTabsLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabNavigator
      tabs={[
        { name: 'index', title: t('patients.title'), icon: 'people-outline', activeIcon: 'people' },
        { name: 'schedule', title: t('slots.schedule'), icon: 'calendar-outline', activeIcon: 'calendar' },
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

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommunityCard } from '@/components/community/CommunityCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { TabScreen } from '@/components/ui/TabScreen';
import { useUser } from '@/lib/session/useSession';
import { WellbeingCard } from './WellbeingCard';

/** The last tab of both roles. */
export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const isPatient = useUser().role === 'patient';
  return (
    <TabScreen title={t('common.more')}>
      {isPatient && <WellbeingCard />}
      <CommunityCard />
      <ListCard>
        {isPatient && (
          <ListItem
            icon="alarm"
            title={t('reminders.title')}
            subtitle={t('reminders.subtitle')}
            onPress={() => router.push('/reminders')}
          />
        )}
        {isPatient && (
          <ListItem
            icon="swap-vertical"
            title={t('imports.title')}
            subtitle={t('imports.subtitle')}
            onPress={() => router.push('/imports')}
          />
        )}
        <ListItem
          icon="settings"
          title={t('settings.title')}
          subtitle={t('settings.subtitle')}
          onPress={() => router.push('/settings')}
        />
      </ListCard>
    </TabScreen>
  );
}

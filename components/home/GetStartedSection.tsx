import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';

const STEPS = [
  { name: 'reminder', icon: 'alarm', href: '/reminders' },
  { name: 'careTeam', icon: 'people', href: '/care-team/invite' },
  { name: 'import', icon: 'download', href: '/imports' },
] as const;

export function GetStartedSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection title={t('home.getStarted.title')}>
      {STEPS.map(({ name, icon, href }) => (
        <ListItem
          key={name}
          icon={icon}
          title={t(`home.getStarted.${name}.title`)}
          subtitle={t(`home.getStarted.${name}.description`)}
          onPress={() => router.push(href)}
        />
      ))}
    </ListSection>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrisisHelpButton } from '@/components/crisisHelp/CrisisHelpButton';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';

const GUIDELINES = [
  { name: 'respect', icon: 'heart', color: 'activity' },
  { name: 'advice', icon: 'chatbubbles', color: 'primary' },
  { name: 'privacy', icon: 'lock-closed', color: 'insulin' },
  { name: 'safety', icon: 'flag', color: 'carbs' },
] as const;

export function Guidelines(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListSection title={t('community.guidelines.title')}>
        {GUIDELINES.map(({ name, ...iconProps }) => (
          <ListItem
            key={name}
            {...iconProps}
            title={t(`community.guidelines.${name}.title`)}
            subtitle={t(`community.guidelines.${name}.description`)}
          />
        ))}
      </ListSection>
      <CrisisHelpButton />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { showHelpSheet } from './showHelpSheet';

export function CrisisHelpButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button label={t('crisisHelp.open')} icon="call" variant="plain" size="small" onPress={showHelpSheet} />
  );
}

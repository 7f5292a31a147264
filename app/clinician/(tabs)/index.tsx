import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/ui/TabScreen';

export default function PatientsRoute(): ReactNode {
  const { t } = useTranslation();
  return <TabScreen title={t('patients.title')} />;
}

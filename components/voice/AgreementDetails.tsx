import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/ui/Footnote';

export function AgreementDetails(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Footnote icon="trash-outline" text={t('voice.agreement.retention')} />
      <Footnote icon="phone-portrait-outline" text={t('voice.agreement.alternative')} />
      <Footnote icon="settings-outline" text={t('voice.agreement.withdrawal')} />
    </>
  );
}

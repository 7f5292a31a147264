import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { UploadAgreementItem } from '@/components/voice/UploadAgreementItem';

export function VoiceAndAiSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('voice.settingsSection')} />
      <ListCard>
        <UploadAgreementItem />
      </ListCard>
    </>
  );
}

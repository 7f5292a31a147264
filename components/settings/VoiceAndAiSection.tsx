import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AiChatAgreementItem } from '@/components/aiChat/AiChatAgreementItem';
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
        <AiChatAgreementItem />
      </ListCard>
    </>
  );
}

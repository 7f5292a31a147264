import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AiChatAgreementItem } from '@/components/aiChat/AiChatAgreementItem';
import { ListSection } from '@/components/ui/ListSection';
import { UploadAgreementItem } from '@/components/voice/UploadAgreementItem';

export function VoiceAndAiSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection title={t('voice.settingsSection')}>
      <UploadAgreementItem />
      <AiChatAgreementItem />
    </ListSection>
  );
}

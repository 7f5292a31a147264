import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToggleItem } from '@/components/ui/ToggleItem';
import { showErrorToast } from '@/lib/feedback/toasts';
import { useUploadAgreement } from './useUploadAgreement';

export function UploadAgreementItem(): ReactNode {
  const { t } = useTranslation();
  const { hasAgreed, request, withdraw } = useUploadAgreement();
  return (
    <ToggleItem
      icon="mic"
      title={t('voice.agreement.setting')}
      subtitle={t(hasAgreed ? 'voice.agreement.settingOn' : 'voice.agreement.settingOff')}
      isOn={hasAgreed}
      onChange={(isOn) => void (isOn ? request() : withdraw()).catch(showErrorToast)}
    />
  );
}

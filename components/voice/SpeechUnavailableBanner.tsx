import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { showErrorToast } from '@/lib/feedback/toasts';
import type { UnavailableReason } from '@/lib/voice/speechEngines';
import { useUploadAgreement } from './useUploadAgreement';

interface SpeechUnavailableBannerProps {
  reason: UnavailableReason;
  onAgree: () => void;
}

export function SpeechUnavailableBanner({ reason, onAgree }: SpeechUnavailableBannerProps): ReactNode {
  const { t } = useTranslation();
  const agreement = useUploadAgreement();
  const message = t(`voice.unavailable.${reason}`);

  async function requestAgreement(): Promise<void> {
    if (await agreement.request()) onAgree();
  }

  if (reason === 'microphoneDenied') {
    const action = { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
    return <Banner tone="warning" icon="mic-off" message={message} action={action} />;
  }
  if (reason === 'uploadDeclined') {
    const action = {
      label: t('voice.agreement.change'),
      onPress: () => void requestAgreement().catch(showErrorToast),
    };
    return <Banner icon="lock-closed" message={message} action={action} />;
  }
  return <Banner icon="cloud-offline" message={message} />;
}

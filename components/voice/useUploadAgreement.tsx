import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/ui/sheets';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { useUser } from '@/lib/session/useSession';
import { createStoredValue, getUserStorageKey } from '@/lib/storage/storedValue';
import type { UploadAgreement } from '@/lib/voice/speechEngines';
import { AgreementDetails } from './AgreementDetails';

interface UploadAgreementSetting extends UploadAgreement {
  hasAgreed: boolean;
  withdraw: () => Promise<void>;
}

/** Whether this user lets recordings leave this phone. */
export function useUploadAgreement(): UploadAgreementSetting {
  const { t } = useTranslation();
  const storageKey = getUserStorageKey(useUser().id, 'audioUploadAgreement');
  const { read, write } = createStoredValue<boolean>(useDeviceServices().keyValueStorage, storageKey);
  const { data, refetch } = useQuery({ queryKey: [storageKey], queryFn: read, networkMode: 'always' });

  async function saveDecision(hasAgreed: boolean): Promise<void> {
    await write(hasAgreed);
    await refetch();
  }

  return {
    hasAgreed: data ?? false,
    read,
    async request() {
      const hasAgreed = await requestConfirmation({
        title: t('voice.agreement.title'),
        message: t('voice.agreement.message'),
        details: <AgreementDetails />,
        confirmLabel: t('voice.agreement.accept'),
        cancelLabel: t('voice.agreement.decline'),
      });
      await saveDecision(hasAgreed);
      return hasAgreed;
    },
    withdraw: () => saveDecision(false),
  };
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SharingLogScreen } from '@/components/careLinks/SharingLogScreen';
import { Badge } from '@/components/ui/Badge';
import { useConsentLog } from '@/lib/careLinks/useSharingLogs';

export default function ConsentLogRoute(): ReactNode {
  const { t } = useTranslation();
  const logQuery = useConsentLog();
  return (
    <SharingLogScreen
      logName="consentLog"
      emptyIcon="shield-checkmark-outline"
      query={logQuery}
      renderBadge={({ action }) => (
        <Badge
          label={t(`careLinks.consentLog.actions.${action}`)}
          tone={action === 'grant' ? 'success' : 'neutral'}
        />
      )}
    />
  );
}

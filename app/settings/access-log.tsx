import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SharingLogScreen } from '@/components/careLinks/SharingLogScreen';
import { Badge } from '@/components/ui/Badge';
import { useAccessLog } from '@/lib/careLinks/useSharingLogs';

export default function AccessLogRoute(): ReactNode {
  const { t } = useTranslation();
  const logQuery = useAccessLog();
  return (
    <SharingLogScreen
      logName="accessLog"
      emptyIcon="eye-outline"
      query={logQuery}
      renderBadge={({ resource }) => <Badge label={t(`patients.sections.${resource}`)} tone="primary" />}
    />
  );
}

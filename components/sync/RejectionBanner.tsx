import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useSyncState } from '@/lib/sync/useRecords';

/** Explains, in a record's form, why the server refused it. It renders nothing for any other record. */
export function RejectionBanner({ recordId }: { recordId: string }): ReactNode {
  const { t } = useTranslation();
  const rejectionCode = useSyncState(({ queue }) => queue[recordId]?.rejectionCode);
  if (!rejectionCode) return null;
  return <Banner tone="danger" icon="alert-circle" message={t(`sync.rejections.${rejectionCode}`)} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditEntryForm } from '@/components/entries/EditEntryForm';
import { RecordLoader } from '@/components/sync/RecordLoader';

export default function EditEntryRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader collection="entries" id={id} title={t('entries.editTitle')}>
      {(entry) => <EditEntryForm entry={entry} />}
    </RecordLoader>
  );
}

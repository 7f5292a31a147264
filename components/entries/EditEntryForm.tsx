import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormExit } from '@/components/navigation/useFormExit';
import { RejectionBanner } from '@/components/sync/RejectionBanner';
import { SyncStatusBadge } from '@/components/sync/SyncStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { Entry } from '@/lib/api/generated';
import { createFormValues, validateEntryForm } from '@/lib/entries/entryForm';
import { useNow } from '@/lib/format/useNow';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { useDeleteRecord, useSyncStatus } from '@/lib/sync/useRecords';
import { EntryFieldset } from './EntryFieldset';
import { ENTRY_ICONS } from './entryIcons';
import { useSaveEntries } from './useSaveEntries';

export function EditEntryForm({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const nowMs = useNow();
  const [initialValues] = useState(() => createFormValues(entry, formatter));
  const [values, setValues] = useState(initialValues);
  const syncStatus = useSyncStatus(entry.id);
  const saveEntries = useSaveEntries('manual', entry);
  const deleteEntry = useDeleteRecord('entries', t('entries.deleted'));
  const { fields, errors } = validateEntryForm(values, nowMs, formatter, t);
  useFormExit({
    hasChanges: values !== initialValues,
    isFinished: saveEntries.isSuccess || deleteEntry.isSuccess,
  });

  return (
    <FormScreen
      title={t('entries.editTitle')}
      headerAction={
        <IconButton
          icon="trash-outline"
          color="lowText"
          label={t('entries.delete')}
          onPress={() => deleteEntry.mutate(entry)}
        />
      }
      submitLabel={t('common.save')}
      input={fields && [fields]}
      mutation={saveEntries}
    >
      {(showsErrors) => (
        <>
          <View style={layoutStyles.wrappingRow}>
            <Badge
              tone="primary"
              icon={ENTRY_ICONS[entry.type].icon}
              label={t(`entries.types.${entry.type}`)}
            />
            <Badge label={t(`entries.sources.${entry.source}`)} />
            <SyncStatusBadge status={syncStatus} />
          </View>
          <RejectionBanner recordId={entry.id} />
          <EntryFieldset
            values={values}
            errors={showsErrors ? errors : {}}
            onChange={(changes) => setValues({ ...values, ...changes })}
          />
        </>
      )}
    </FormScreen>
  );
}

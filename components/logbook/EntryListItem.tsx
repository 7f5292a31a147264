import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '@/components/entries/entryIcons';
import { GlucoseBandBadge } from '@/components/glucose/GlucoseBandBadge';
import { GLUCOSE_BAND_STYLES } from '@/components/glucose/glucoseBandStyles';
import { SyncStatusBadge } from '@/components/sync/SyncStatusBadge';
import { ListItem } from '@/components/ui/ListItem';
import { classifyGlucose } from '@/domain/glucose';
import type { Entry } from '@/lib/api/generated';
import { formatEntryDetails, formatEntryTitle } from '@/lib/entries/entryText';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import type { SyncStatus } from '@/lib/sync/useRecords';

interface EntryListItemProps {
  entry: Entry;
  syncStatus: SyncStatus;
  onPress?: (entry: Entry) => void;
}

export function EntryListItem({ entry, syncStatus, onPress }: EntryListItemProps): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const { icon, color } = ENTRY_ICONS[entry.type];
  const band = entry.type === 'glucose' ? classifyGlucose(entry.value, formatter.targetRange) : null;
  const details = formatEntryDetails(entry, formatter, t);
  const isSynced = syncStatus === 'synced';
  return (
    <ListItem
      icon={icon}
      color={band ? GLUCOSE_BAND_STYLES[band].markColor : color}
      title={formatEntryTitle(entry, formatter, t)}
      // The sync badge takes the position of the band badge, so the band moves into the text.
      subtitle={band && !isSynced ? `${t(`entries.bands.${band}`)} · ${details}` : details}
      subtitleLineCount={2}
      badge={
        isSynced ? (
          band && <GlucoseBandBadge band={band} hasIcon={band !== 'inRange'} />
        ) : (
          <SyncStatusBadge status={syncStatus} />
        )
      }
      trailing={null}
      onPress={onPress && (() => onPress(entry))}
    />
  );
}

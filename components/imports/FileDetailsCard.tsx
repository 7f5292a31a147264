import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { SelectItem } from '@/components/ui/SelectItem';
import { IMPORT_FORMAT_NAMES } from '@/domain/imports';
import type { ImportResult } from '@/lib/api/generated';
import { createFormatter } from '@/lib/format/formatter';
import { formatTimeZoneName } from '@/lib/format/timeZoneName';
import { useFormatOptions } from '@/lib/format/useFormatter';
import { formatDateSpan } from '@/lib/imports/importText';
import { useUser } from '@/lib/session/useSession';
import { IMPORT_FORMAT_ICONS } from './importFormatIcons';

interface FileDetailsCardProps {
  fileName: string;
  preview: ImportResult;
  onChangeTimeZone: (timeZone: string) => void;
}

/** The time zone is a choice when the phone's zone differs from the profile's. */
export function FileDetailsCard({ fileName, preview, onChangeTimeZone }: FileDetailsCardProps): ReactNode {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const profileTimeZone = useUser().timezone;
  const { format, timezone, firstOccurredAt, lastOccurredAt } = preview;
  const fileFormatter = createFormatter({ ...formatOptions, timeZone: timezone });
  return (
    <ListCard>
      <ListItem
        {...IMPORT_FORMAT_ICONS[format]}
        title={IMPORT_FORMAT_NAMES[format]}
        subtitle={fileName}
        subtitleLineCount={2}
      />
      {firstOccurredAt !== null && lastOccurredAt !== null && (
        <ListItem
          icon="calendar"
          title={t('imports.dates')}
          subtitle={formatDateSpan(firstOccurredAt, lastOccurredAt, fileFormatter)}
        />
      )}
      {profileTimeZone === formatOptions.timeZone ? (
        <ListItem icon="globe" title={t('imports.timeZone')} subtitle={formatTimeZoneName(timezone)} />
      ) : (
        <SelectItem
          icon="globe"
          label={t('imports.timeZone')}
          options={[profileTimeZone, formatOptions.timeZone]}
          getOptionLabel={formatTimeZoneName}
          value={timezone}
          onChange={onChangeTimeZone}
        />
      )}
    </ListCard>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '@/components/entries/entryIcons';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ToggleItem } from '@/components/ui/ToggleItem';
import { ENTRY_TYPES, UNITS_BY_ENTRY_TYPE, type EntryType } from '@/domain/entries';
import type { ImportResemblance, ImportResult } from '@/lib/api/generated';
import { formatEntryAmount } from '@/lib/entries/entryText';
import { getCountOptions } from '@/lib/format/countOptions';
import { useNow } from '@/lib/format/useNow';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';

interface EntryCountsSectionProps {
  preview: ImportResult;
  excludedTypes: EntryType[];
  onChange: (excludedTypes: EntryType[]) => void;
}

function ResemblanceBanner({ type, entryCount, example }: ImportResemblance): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const nowMs = useNow();
  const message = t('imports.resemblance', {
    ...getCountOptions(entryCount, formatter),
    type: t(`entries.types.${type}`),
    amount: formatEntryAmount({ value: example.value, unit: UNITS_BY_ENTRY_TYPE[type][0] }, formatter, t),
    time: formatter.formatDateTime(example.occurredAt, nowMs),
  });
  return <Banner tone="warning" icon="copy-outline" message={message} />;
}

/** The new entries by type, each with a switch that leaves the type out. */
export function EntryCountsSection({ preview, excludedTypes, onChange }: EntryCountsSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const { entryCounts, duplicateCount, resemblances } = preview;
  const types = ENTRY_TYPES.filter((type) => entryCounts[type] > 0);

  if (types.length === 0) {
    const message = t(duplicateCount > 0 ? 'imports.nothingNew' : 'imports.noEntries');
    return <Banner tone="primary" icon="information-circle-outline" message={message} />;
  }
  return (
    <>
      <SectionHeader title={t('imports.typesTitle')} />
      {resemblances
        .filter(({ type }) => !excludedTypes.includes(type))
        .map((resemblance) => (
          <ResemblanceBanner key={resemblance.type} {...resemblance} />
        ))}
      <ListCard>
        {types.map((type) => (
          <ToggleItem
            key={type}
            {...ENTRY_ICONS[type]}
            title={t(`entries.types.${type}`)}
            subtitle={t('imports.entryCount', getCountOptions(entryCounts[type], formatter))}
            isOn={!excludedTypes.includes(type)}
            onChange={(isOn) =>
              onChange(
                isOn ? excludedTypes.filter((otherType) => otherType !== type) : [...excludedTypes, type],
              )
            }
          />
        ))}
      </ListCard>
    </>
  );
}

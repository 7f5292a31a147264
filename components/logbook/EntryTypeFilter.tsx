import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ENTRY_TYPES, type EntryType } from '@/domain/entries';

interface EntryTypeFilterProps {
  /** Undefined means every type. */
  value: EntryType | undefined;
  onChange: (type: EntryType | undefined) => void;
}

const FILTER_OPTIONS = ['all', ...ENTRY_TYPES] as const;

export function EntryTypeFilter({ value, onChange }: EntryTypeFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup
      isScrollable
      label={t('logbook.filter')}
      options={FILTER_OPTIONS}
      getOptionLabel={(option) => (option === 'all' ? t('logbook.all') : t(`entries.types.${option}`))}
      value={value ?? 'all'}
      onChange={(option) => onChange(option === 'all' ? undefined : option)}
    />
  );
}

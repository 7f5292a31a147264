import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup, ChipLayout } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import { MAX_ENTRY_NAME_LENGTH } from '@/domain/entries';
import { useInsulinSearch, useRecentNames } from '@/lib/entries/useEntryNames';
import type { EntryFieldProps } from './entryFieldProps';

/** Suggestions sit above the input, where the keyboard cannot cover them. Any typed name is accepted. */
export function DrugNameField({
  type,
  values,
  errors,
  onChange,
}: EntryFieldProps & { type: 'insulin' | 'medication' }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const recentNames = useRecentNames(type);
  const searchResults = useInsulinSearch(type === 'insulin' ? searchText : '');

  function selectName(name: string, rxcui: string | null = null): void {
    setSearchText('');
    onChange({ name, rxcui });
  }

  return (
    <>
      {searchResults.length > 0 && (
        <ChipLayout isScrollable label={t('entries.searchResults')}>
          {searchResults.map(({ name, brandName, rxcui }) => (
            <Chip
              key={rxcui}
              label={brandName ?? name}
              onPress={() => selectName(brandName ?? name, rxcui)}
            />
          ))}
        </ChipLayout>
      )}
      {searchResults.length === 0 && recentNames.length > 0 && (
        <ChipGroup
          isScrollable
          label={t('entries.recentNames')}
          options={recentNames}
          getOptionLabel={String}
          value={values.name}
          onChange={selectName}
        />
      )}
      <TextField
        isLabelHidden
        label={t(`entries.nameLabels.${type}`)}
        placeholder={t(`entries.nameLabels.${type}`)}
        icon={type === 'insulin' ? 'search' : 'medkit-outline'}
        value={values.name}
        onChangeText={(name) => {
          setSearchText(name);
          onChange({ name, rxcui: null });
        }}
        error={errors.name}
        maxLength={MAX_ENTRY_NAME_LENGTH}
        autoCorrect={false}
      />
    </>
  );
}

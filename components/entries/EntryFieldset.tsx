import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ACTIVITY_KINDS, GLUCOSE_CONTEXTS, isActivityKind } from '@/domain/entries';
import { DrugNameField } from './DrugNameField';
import type { EntryFieldProps } from './entryFieldProps';
import { EntryValueCard } from './EntryValueCard';
import { TimeAndNoteFields } from './TimeAndNoteFields';

/** Every field of one entry. Context and activity kind are optional, so a second tap clears them. */
export function EntryFieldset(props: EntryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { values, onChange } = props;
  const { type, glucoseContext, activityKind } = values;
  return (
    <>
      <EntryValueCard {...props} />
      {type === 'glucose' && (
        <ChipGroup
          isScrollable
          label={t('entries.context')}
          options={GLUCOSE_CONTEXTS}
          getOptionLabel={(context) => t(`entries.contexts.${context}`)}
          value={glucoseContext}
          onChange={(context) => onChange({ glucoseContext: context === glucoseContext ? null : context })}
        />
      )}
      {type === 'activity' && (
        <ChipGroup
          isScrollable
          label={t('entries.activityKind')}
          options={ACTIVITY_KINDS}
          getOptionLabel={(kind) => t(`entries.activityKinds.${kind}`)}
          value={isActivityKind(activityKind) ? activityKind : null}
          onChange={(kind) => onChange({ activityKind: kind === activityKind ? null : kind })}
        />
      )}
      {(type === 'insulin' || type === 'medication') && <DrugNameField key={type} {...props} type={type} />}
      <TimeAndNoteFields {...props} />
    </>
  );
}

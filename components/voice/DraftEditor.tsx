import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EntryFieldProps } from '@/components/entries/entryFieldProps';
import { EntryFieldset } from '@/components/entries/EntryFieldset';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { VOICE_ENTRY_TYPES, type VoiceEntryType } from '@/domain/voice/types';
import { SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { isUnanswered, type EditableDraft } from '@/lib/voice/conversation';

interface DraftEditorProps extends Omit<EntryFieldProps, 'values'> {
  draft: EditableDraft;
  onChangeType: (type: VoiceEntryType) => void;
  onClose: () => void;
}

/** Replaces a draft's card with the fields of the manual form. Changes apply at once. */
export function DraftEditor({ draft, errors, onChange, onChangeType, onClose }: DraftEditorProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // "1" on the way to "120" is not an error yet. The card shows any error that remains after closing.
  const [showsErrors] = useState(!isUnanswered(draft) && Object.keys(errors).length > 0);

  return (
    <View style={[layoutStyles.column, styles.editor, { backgroundColor: colors.surfaceMuted }]}>
      <ChipGroup
        isScrollable
        label={t('entries.type')}
        options={VOICE_ENTRY_TYPES}
        getOptionLabel={(type) => t(`entries.types.${type}`)}
        value={draft.parsed.type}
        onChange={(type) => {
          if (type !== draft.parsed.type) onChangeType(type);
        }}
      />
      <EntryFieldset
        hasGlucoseUnitControl
        values={draft.values}
        errors={showsErrors ? errors : {}}
        onChange={onChange}
      />
      <Button size="small" label={t('common.done')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { marginHorizontal: -SPACING.page, paddingHorizontal: SPACING.page, paddingVertical: SPACING.card },
});

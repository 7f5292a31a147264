import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ENTRY_ICONS } from '@/components/entries/entryIcons';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { EntryFormValues } from '@/lib/entries/entryForm';
import { SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface DraftHeaderProps extends PropsWithChildren {
  values: EntryFormValues;
  onEdit?: () => void;
  onRemove: () => void;
}

export function DraftHeader({
  values: { type, valueText },
  onEdit,
  onRemove,
  children,
}: DraftHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const name = `${t(`entries.types.${type}`)} ${valueText}`.trim();
  const { icon, color } = ENTRY_ICONS[type];
  return (
    <View style={layoutStyles.row}>
      {/* The glucose colour means "in range", which a draft may not be. */}
      {!isCompact && <IconTile icon={icon} color={type === 'glucose' ? 'primary' : color} />}
      <View accessible style={layoutStyles.fill}>
        {children}
      </View>
      <View style={styles.buttons}>
        {onEdit && (
          <IconButton icon="create-outline" label={t('voice.editDraft', { name })} onPress={onEdit} />
        )}
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('voice.removeDraft', { name })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginHorizontal: -SPACING.gap },
});

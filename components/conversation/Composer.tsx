import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { TextField } from '@/components/ui/TextField';
import { ThemedText } from '@/components/ui/ThemedText';
import { CONTROL_HEIGHT, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface ComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Called with the trimmed text, which is neither empty nor longer than `maxLength`. */
  onSend: (text: string) => void;
  /** Longer text is kept and blocks sending, so that a paste is never truncated. */
  maxLength: number;
  placeholder?: string;
  isSending?: boolean;
  /** Blocks sending, while the text stays editable. */
  isSendDisabled?: boolean;
  /** The conversation accepts no more messages. The input stays only while it holds text, which can be copied. */
  isClosed?: boolean;
}

const COUNTER_THRESHOLD_CHARACTERS = 100;
/** Leaves room for the last message above the keyboard of a small phone. */
const MAX_INPUT_HEIGHT = 136;

/** Pass it as the `footer` of a `Screen` with `layout="fixed"`, which keeps it above the keyboard. */
export function Composer({
  value,
  onChangeText,
  onSend,
  maxLength,
  placeholder,
  isSending = false,
  isSendDisabled = false,
  isClosed = false,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = value.trim();
  const remainingCount = maxLength - text.length;
  const isTooLong = remainingCount < 0;

  if (isClosed && text === '') return null;

  return (
    <View style={styles.composer}>
      {isClosed && <ThemedText variant="caption">{t('conversation.closedDraft')}</ThemedText>}
      {isTooLong && <FieldError message={t('conversation.tooLong', { count: -remainingCount })} />}
      {!isTooLong && remainingCount <= COUNTER_THRESHOLD_CHARACTERS && (
        <ThemedText variant="caption">{t('conversation.remaining', { count: remainingCount })}</ThemedText>
      )}
      <View style={styles.controls}>
        <View style={layoutStyles.fill}>
          <TextField
            label={t('conversation.inputLabel')}
            isLabelHidden
            placeholder={placeholder ?? t('conversation.placeholder')}
            multiline
            maxHeight={MAX_INPUT_HEIGHT}
            value={value}
            onChangeText={onChangeText}
          />
        </View>
        {isSending ? (
          <ActivityIndicator
            aria-label={t('conversation.sending')}
            color={colors.primary}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            label={t('conversation.send')}
            variant="primary"
            size={CONTROL_HEIGHT.primary}
            isDisabled={isSendDisabled || isClosed || isTooLong || text === ''}
            onPress={() => onSend(text)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.xs },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  spinner: { width: CONTROL_HEIGHT.primary, height: CONTROL_HEIGHT.primary },
});

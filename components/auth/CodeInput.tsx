import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { SIGN_IN_CODE_LENGTH } from '@/domain/profile';
import { FONT_FAMILIES, RADIUS, SPACING, TEXT_VARIANTS } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

export function CodeInput({ onChange }: { onChange: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<OtpTextInput>(null);

  return (
    <OtpTextInput
      ref={inputRef}
      autoFocus
      aria-label={t('auth.codeDigit')}
      inputCount={SIGN_IN_CODE_LENGTH}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      selectTextOnFocus
      maxFontSizeMultiplier={TEXT_VARIANTS.title.maxScale}
      // Paste and autofill put the whole code in one cell, so a cell accepts it and setValue spreads it.
      maxLength={SIGN_IN_CODE_LENGTH}
      handleCellTextChange={(cellText) => {
        if (cellText.length > 1) inputRef.current?.setValue(cellText);
      }}
      handleTextChange={onChange}
      tintColor={colors.primary}
      offTintColor={colors.outline}
      containerStyle={styles.cells}
      textInputStyle={StyleSheet.flatten([
        styles.cell,
        { backgroundColor: colors.surface, color: colors.text },
      ])}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: SPACING.sm, marginVertical: SPACING.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 64,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: RADIUS.tile,
    fontFamily: FONT_FAMILIES.bold,
    fontWeight: 'normal',
    fontSize: TEXT_VARIANTS.title.fontSize,
  },
});

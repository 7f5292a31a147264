import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '@/lib/theme/tokens';
import { useTextStyle, useTheme } from '@/lib/theme/useTheme';
import { FormField, type FormFieldProps } from './FormField';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface TextFieldProps extends FormFieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  suffix?: string;
  /** The initial height of a multiline field. */
  lineCount?: number;
  /** The height in points at which a multiline field starts to scroll. */
  maxHeight?: number;
  ref?: Ref<TextInput>;
}

const VERTICAL_PADDING = 15;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  suffix,
  lineCount = 1,
  maxHeight = 260,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  // On iOS, lineHeight misaligns the text of an input.
  const { lineHeight, ...textStyle } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : colors.outline;
  const borderColor = error === undefined ? focusColor : colors.lowText;

  return (
    <FormField label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.frame,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          {...inputProps}
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            textStyle,
            fieldStyles.input,
            { color: colors.text, minHeight: lineCount * lineHeight + 2 * VERTICAL_PADDING, maxHeight },
          ]}
        />
        {suffix !== undefined && <ThemedText variant="caption">{suffix}</ThemedText>}
      </View>
    </FormField>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: CONTROL_HEIGHT.primary,
    paddingHorizontal: 16,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, paddingHorizontal: 0, paddingVertical: VERTICAL_PADDING },
});

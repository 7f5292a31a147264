import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '@/lib/theme/tokens';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

export interface FormFieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" color="lowText" size={18} />
      <ThemedText
        role="alert"
        variant="caption"
        weight="semibold"
        color="lowText"
        style={layoutStyles.shrink}
      >
        {message}
      </ThemedText>
    </View>
  );
}

/** A label above a control, and its error or hint below. */
export function FormField({ label, hint, error, children }: PropsWithChildren<FormFieldProps>): ReactNode {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <ThemedText weight="semibold" style={styles.label}>
          {label}
        </ThemedText>
      )}
      {children}
      {error === undefined ? (
        hint !== undefined && <ThemedText variant="caption">{hint}</ThemedText>
      ) : (
        <FieldError message={error} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { marginTop: SPACING.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});

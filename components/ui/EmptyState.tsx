import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/lib/theme/tokens';
import { Card } from './Card';
import { ThemedText } from './ThemedText';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** `children` are the actions that fill the empty screen. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      {illustration}
      <View style={styles.text}>
        <ThemedText role="heading" variant="subtitle" align="center">
          {title}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.section },
  text: { gap: 6, marginBottom: SPACING.xs },
});

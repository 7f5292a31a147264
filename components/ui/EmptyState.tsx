import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/lib/theme/tokens';
import { Card } from './Card';
import { Illustration, type IllustrationProps } from './Illustration';
import { ThemedText } from './ThemedText';

/** Either the standard illustration for an icon, or a drawing of the screen's own. */
type PictureProps = IllustrationProps | { illustration: ReactNode };

type EmptyStateProps = PropsWithChildren<{ title: string; message: string }> & PictureProps;

/** `children` are the actions that fill the empty screen. */
export function EmptyState({ title, message, children, ...pictureProps }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      {'icon' in pictureProps ? <Illustration {...pictureProps} /> : pictureProps.illustration}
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

import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/lib/theme/tokens';
import { ThemeContext, useResolvedTheme } from '@/lib/theme/useTheme';

/** Replaces the whole app after a render or start-up error, so it provides its own theme. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const theme = useResolvedTheme();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeContext value={theme}>
      <ScrollView style={{ backgroundColor: theme.colors.background }} contentContainerStyle={styles.content}>
        <EmptyState
          icon="construct-outline"
          title={t('common.recoveryTitle')}
          message={t('common.recoveryMessage')}
        >
          <Button label={t('common.retry')} icon="refresh" onPress={() => void retry()} />
        </EmptyState>
      </ScrollView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.page },
});

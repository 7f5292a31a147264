import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useTheme } from '@/lib/theme/useTheme';

interface ImportProgressStateProps {
  title: string;
  message: string;
  /** At 1, a spinner replaces the bar, because the server reports no progress of its own. */
  fraction: number;
}

export function ImportProgressState({ title, message, fraction }: ImportProgressStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <EmptyState icon="document-text-outline" title={title} message={message}>
      {fraction < 1 ? (
        <ProgressBar label={title} fraction={fraction} />
      ) : (
        <ActivityIndicator aria-label={title} color={colors.primary} />
      )}
    </EmptyState>
  );
}

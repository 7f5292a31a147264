import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/sheets';
import { useSignOut } from '@/lib/session/useSignOut';

export function SignOutButton({ variant = 'tonal' }: { variant?: ButtonVariant }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut((count) =>
    requestConfirmation({
      title: t('auth.unsyncedTitle', { count }),
      message: t('auth.unsyncedMessage'),
      confirmLabel: t('auth.discardEntries', { count }),
      cancelLabel: t('auth.staySignedIn'),
      isDestructive: true,
    }),
  );
  return (
    <Button
      label={t('auth.signOut')}
      icon="log-out-outline"
      variant={variant}
      isLoading={signOut.isPending}
      onPress={signOut.mutate}
    />
  );
}

import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { DeletionSummary } from '@/components/account/DeletionSummary';
import { ExportSection } from '@/components/exports/ExportSection';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { DELETION_CONFIRMATION } from '@/domain/account';
import { useDeleteAccount } from '@/lib/account/useDeleteAccount';
import { useIsExporting } from '@/lib/exports/useShareExport';
import { useUser } from '@/lib/session/useSession';

export default function DeleteAccountRoute(): ReactNode {
  const { t } = useTranslation();
  const { email, role } = useUser();
  const [confirmation, setConfirmation] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const mutation = useDeleteAccount();
  // A deletion would cut short an export that is still downloading.
  const isExporting = useIsExporting();
  const isConfirmed = confirmation.trim() === DELETION_CONFIRMATION;

  function submitDeletion(): void {
    setIsSubmitted(true);
    if (isConfirmed) mutation.mutate();
    else inputRef.current?.focus();
  }

  const footer = (
    <>
      <ErrorBanner error={mutation.error} onRetry={isExporting ? undefined : submitDeletion} />
      <Button
        label={t('account.deletion.submit')}
        variant="danger"
        isLoading={mutation.isPending}
        isDisabled={isExporting}
        onPress={submitDeletion}
      />
    </>
  );
  return (
    <Screen title={t('account.deletion.title')} footer={footer}>
      <Banner tone="warning" icon="warning" message={t('account.deletion.warning', { email })} />
      {role && <DeletionSummary userRole={role} />}
      <ExportSection title={t('account.deletion.exportFirst')} />
      <TextField
        ref={inputRef}
        label={t('account.deletion.confirmation', { word: DELETION_CONFIRMATION })}
        value={confirmation}
        onChangeText={setConfirmation}
        error={
          isSubmitted && !isConfirmed
            ? t('account.deletion.confirmationMissing', { word: DELETION_CONFIRMATION })
            : undefined
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Screen>
  );
}

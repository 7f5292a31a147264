import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionSummary } from '@/components/account/DeletionSummary';
import { ExportSection } from '@/components/exports/ExportSection';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { DELETION_CONFIRMATION } from '@/domain/account';
import { useDeleteAccount } from '@/lib/account/useDeleteAccount';
import { useUser } from '@/lib/session/useSession';

export default function DeleteAccountRoute(): ReactNode {
  const { t } = useTranslation();
  const { email, role } = useUser();
  const [confirmation, setConfirmation] = useState('');
  const deleteAccount = useDeleteAccount();
  const isConfirmed = confirmation.trim() === DELETION_CONFIRMATION;

  const footer = (
    <>
      {isConfirmed && <ErrorBanner error={deleteAccount.error} onRetry={deleteAccount.mutate} />}
      <Button
        label={t('account.deletion.submit')}
        icon="trash-outline"
        variant="danger"
        isDisabled={!isConfirmed}
        isLoading={deleteAccount.isPending}
        onPress={deleteAccount.mutate}
      />
    </>
  );
  return (
    <Screen title={t('account.deletion.title')} footer={footer}>
      <Banner tone="warning" icon="warning" message={t('account.deletion.warning', { email })} />
      {role && <DeletionSummary userRole={role} />}
      <ExportSection title={t('account.deletion.exportFirst')} />
      <TextField
        label={t('account.deletion.confirmation', { word: DELETION_CONFIRMATION })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Screen>
  );
}

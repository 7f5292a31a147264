import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '@/components/messages/MessageButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenBody } from '@/components/ui/Screen';
import type { PatientListItem } from '@/lib/api/generated';

/** `patient` is undefined when the clinician has no active link to them. */
export function AccessNotGrantedState({ patient }: { patient: PatientListItem | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title={t('errors.access_not_granted')}
        message={
          patient
            ? t('patients.notSharingMessage', { name: patient.displayName })
            : t('patients.notLinkedMessage')
        }
      >
        {patient ? (
          <MessageButton recipientId={patient.patientId} label={t('patients.sendMessage')} />
        ) : (
          <Button
            label={t('patients.openList')}
            variant="tonal"
            onPress={() => router.dismissTo('/clinician')}
          />
        )}
      </EmptyState>
    </ScreenBody>
  );
}

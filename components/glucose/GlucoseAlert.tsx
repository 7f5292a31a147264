import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhoneButton } from '@/components/crisisHelp/PhoneButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { ThemedText } from '@/components/ui/ThemedText';
import { usePatientProfile } from '@/lib/session/useSession';
import { useTheme } from '@/lib/theme/useTheme';
import { GLUCOSE_BAND_STYLES } from './glucoseBandStyles';

interface GlucoseAlertProps extends PropsWithChildren {
  level: 'low' | 'high';
  title: string;
  message: string;
  onClose: () => void;
}

/** Sheet content that shows the patient's own care plan and emergency contact. It never suggests a dose. */
export function GlucoseAlert({ level, title, message, onClose, children }: GlucoseAlertProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { carePlan, emergencyContactName, emergencyContactPhone } = usePatientProfile();

  function openCarePlanForm(): void {
    onClose();
    router.push('/settings/care-plan');
  }

  return (
    <>
      <Illustration {...GLUCOSE_BAND_STYLES[level]} />
      <ThemedText role="alert" variant="title" align="center">
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" align="center">
        {message}
      </ThemedText>
      {carePlan ? (
        <Card
          title={t('entries.alert.carePlan')}
          style={{ backgroundColor: colors.background, boxShadow: [] }}
        >
          <ThemedText>{carePlan}</ThemedText>
        </Card>
      ) : (
        <Button
          label={t('entries.alert.addCarePlan')}
          icon="create-outline"
          variant="tonal"
          onPress={openCarePlanForm}
        />
      )}
      {emergencyContactPhone !== null && (
        <PhoneButton
          label={t('entries.alert.call', { name: emergencyContactName ?? emergencyContactPhone })}
          icon="call"
          variant="tonal"
          scheme="tel"
          phoneNumber={emergencyContactPhone}
        />
      )}
      {children}
      <Button label={t('common.gotIt')} onPress={onClose} />
    </>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { confirmAction } from '@/components/ui/sheets';
import type { PatientListItem } from '@/lib/api/generated';
import { useLeaveCareTeam } from '@/lib/patients/usePatients';

export function PatientActions({ patient }: { patient: PatientListItem }): ReactNode {
  const { t } = useTranslation();
  const mutation = useLeaveCareTeam(patient, () => router.dismissTo('/clinician'));
  const name = patient.displayName;

  function confirmLeaving(): void {
    confirmAction({
      title: t('patients.leave.title', { name }),
      message: t('patients.leave.message'),
      confirmLabel: t('patients.leave.confirm'),
      isDestructive: true,
      onConfirm: () => mutation.mutate(),
    });
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon="chatbubble-outline"
        label={t('careLinks.messageMember', { name })}
        onPress={() => router.push(`/messages/with/${patient.patientId}`)}
      />
      <IconButton
        icon="person-remove-outline"
        label={t('patients.leave.action')}
        isDisabled={mutation.isPending}
        onPress={confirmLeaving}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});

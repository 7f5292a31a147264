import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessNotGrantedState } from '@/components/patients/AccessNotGrantedState';
import { PatientActions } from '@/components/patients/PatientActions';
import { PatientSections } from '@/components/patients/PatientSections';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { usePatients } from '@/lib/patients/usePatients';

export default function PatientRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const patientsQuery = usePatients();
  const patient = patientsQuery.data?.find(({ patientId }) => patientId === id);

  return (
    <Screen
      layout="fixed"
      title={patient?.displayName ?? t('patients.patient')}
      headerAction={patient && <PatientActions patient={patient} />}
    >
      <QueryContent query={patientsQuery} isFullScreen>
        {() =>
          patient?.glucose ? (
            <PatientSections key={id} patientId={id} />
          ) : (
            <AccessNotGrantedState patient={patient} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

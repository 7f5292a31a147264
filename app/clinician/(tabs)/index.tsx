import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceivedInvitations } from '@/components/careLinks/ReceivedInvitations';
import { PatientList } from '@/components/patients/PatientList';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabScreen } from '@/components/ui/TabScreen';
import { TextField } from '@/components/ui/TextField';
import { ThemedText } from '@/components/ui/ThemedText';
import { REVIEW_DAY_COUNT } from '@/domain/patientReview';
import { useCareInvitations } from '@/lib/careLinks/useCareInvitations';
import { usePatients } from '@/lib/patients/usePatients';

export default function PatientsRoute(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const patientsQuery = usePatients();
  const invitationsQuery = useCareInvitations();
  const patientCount = patientsQuery.data?.length ?? 0;

  return (
    <TabScreen
      layout="fixed"
      title={t('patients.title')}
      headerAction={
        <ThemedText variant="caption">{t('patients.period', { dayCount: REVIEW_DAY_COUNT })}</ThemedText>
      }
      header={
        (patientCount > 0 || searchText !== '') && (
          <>
            <TextField
              label={t('patients.search')}
              isLabelHidden
              icon="search"
              placeholder={t('patients.searchPlaceholder', { count: patientCount })}
              value={searchText}
              onChangeText={setSearchText}
              autoCorrect={false}
              clearButtonMode="always"
              enterKeyHint="search"
            />
            <ConnectionBanner />
          </>
        )
      }
    >
      <QueryContent query={patientsQuery} isFullScreen>
        {(patients) => (
          <PatientList
            patients={patients}
            searchText={searchText}
            header={searchText === '' ? <ReceivedInvitations query={invitationsQuery} /> : null}
            onRefresh={() => {
              void invitationsQuery.refetch();
              return patientsQuery.refetch();
            }}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}

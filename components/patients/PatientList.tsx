import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PasskeyOfferCard } from '@/components/passkeys/PasskeyOfferCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRefreshControl, type RefreshHandler } from '@/components/ui/useRefreshControl';
import type { PatientListItem } from '@/lib/api/generated';
import { useNow } from '@/lib/format/useNow';
import { buildPatientRows, searchPatients, type PatientRow } from '@/lib/patients/patientRows';
import { useUser } from '@/lib/session/useSession';
import { SPACING } from '@/lib/theme/tokens';
import { PatientCard } from './PatientCard';

interface PatientListProps {
  patients: PatientListItem[];
  searchText: string;
  header: ReactElement | null;
  onRefresh: RefreshHandler;
}

function NoPatientsState({ isSearching }: { isSearching: boolean }): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  return isSearching ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('patients.noMatchTitle')}
      message={t('patients.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('patients.emptyTitle')}
      message={t('patients.emptyMessage', { email })}
    >
      <Button
        label={t('patients.addSlots')}
        icon="calendar-outline"
        variant="tonal"
        onPress={() => router.push('/slots/new')}
      />
    </EmptyState>
  );
}

export function PatientList({ patients, searchText, header, onRefresh }: PatientListProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const refreshControl = useRefreshControl(onRefresh);
  const rows = useMemo(() => buildPatientRows(searchPatients(patients, searchText)), [patients, searchText]);

  function renderRow({ item: row }: { item: PatientRow }): ReactElement {
    return (
      <View style={styles.row}>
        {row.kind === 'patient' ? (
          <PatientCard patient={row.patient} nowMs={nowMs} />
        ) : (
          <SectionHeader title={t(`patients.groups.${row.key}`)} detail={String(row.patientCount)} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      // A new search starts at the top of its results.
      key={searchText}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={layoutStyles.listContent}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoPatientsState isSearching={patients.length > 0} />}
      ListFooterComponent={searchText === '' ? PasskeyOfferCard : null}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.gap },
  row: { paddingBottom: SPACING.gap },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import {
  APPOINTMENT_PERIODS,
  useAppointments,
  type AppointmentPeriod,
} from '@/lib/appointments/useAppointments';
import { SPACING } from '@/lib/theme/tokens';
import { AppointmentCard } from './AppointmentCard';

interface AppointmentListProps {
  /** Shown while there is no upcoming visit. */
  emptyMessage: string;
  emptyAction: ReactNode;
}

export function AppointmentList({ emptyMessage, emptyAction }: AppointmentListProps): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<AppointmentPeriod>('upcoming');
  const query = useAppointments(period);
  return (
    <>
      <View style={styles.filter}>
        <ChipGroup
          label={t('slots.sections.visits')}
          options={APPOINTMENT_PERIODS}
          getOptionLabel={(option) => t(`appointments.periods.${option}`)}
          value={period}
          onChange={setPeriod}
          isScrollable
        />
      </View>
      <PagedList
        key={period}
        variant="cards"
        query={query}
        renderItem={(appointment) => <AppointmentCard appointment={appointment} />}
        emptyState={
          <EmptyState
            icon="videocam-outline"
            title={t(`appointments.emptyTitles.${period}`)}
            message={period === 'upcoming' ? emptyMessage : t('appointments.emptyPast')}
          >
            {emptyAction}
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: {
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
